import { useScrollToTop } from "@react-navigation/native";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import type { TabScreenProps } from "@/app/navigation/routes";
import { EmptyHistory } from "@/components/history/EmptyHistory";
import { HistoryFilterBar } from "@/components/history/HistoryFilterBar";
import { HistoryRow } from "@/components/history/HistoryRow";
import { InsightsCardSkeleton } from "@/components/insights/InsightsCardSkeleton";
import { InsightsSummary } from "@/components/insights/InsightsSummary";
import { SessionListSkeleton } from "@/components/sessionList/SessionListSkeleton";
import { usePagedListProps } from "@/components/sessionList/usePagedListProps";
import { OfflineBanner } from "@/components/status/OfflineBanner";
import { QueryContent } from "@/components/status/QueryContent";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { type HistoryFilter, useHistory } from "@/hooks/useHistory";
import type { SessionSummary } from "@/services/api/generated/types.gen";

export function HistoryScreen({ navigation }: TabScreenProps<"History">): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<HistoryFilter>("all");
  const history = useHistory(filter);
  const { data: serverSessions, error, isPaused, refetch } = history.query;
  const listProps = usePagedListProps(history.query);
  const listRef = useRef<FlatList<SessionSummary>>(null);
  useScrollToTop(listRef);

  const skeleton = (
    <SessionListSkeleton>
      <InsightsCardSkeleton hasChart />
      <SkeletonBlock width="80%" height={32} />
    </SessionListSkeleton>
  );
  const listHeader = (
    <View style={styles.listHeader}>
      <InsightsSummary />
      <HistoryFilterBar value={filter} onChange={setFilter} />
    </View>
  );

  return (
    <Screen>
      <TabHeader title={t("common.tabs.History")}>
        <Button
          label={t("insights.title")}
          icon="stats-chart"
          variant="tinted"
          size="small"
          onPress={() => navigation.navigate("Insights")}
        />
      </TabHeader>
      <OfflineBanner />
      <QueryContent
        query={{ data: history.sessions, error, isPaused, refetch }}
        skeleton={skeleton}
      >
        {(sessions) => (
          <FlatList
            {...listProps}
            ref={listRef}
            data={sessions}
            renderItem={({ item }) => <HistoryRow session={item} />}
            ListHeaderComponent={sessions.length > 0 || filter !== "all" ? listHeader : null}
            ListEmptyComponent={serverSessions && <EmptyHistory filter={filter} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: 10 },
});

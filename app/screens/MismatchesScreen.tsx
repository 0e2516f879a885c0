import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { StackScreenProps } from "@/app/navigation/routes";
import { UndiscussedMismatchCard } from "@/components/insights/UndiscussedMismatchCard";
import { SessionListSkeleton } from "@/components/sessionList/SessionListSkeleton";
import { OfflineBanner } from "@/components/status/OfflineBanner";
import { QueryContent } from "@/components/status/QueryContent";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PullToRefresh } from "@/components/ui/PullToRefresh";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useInsights } from "@/hooks/useInsights";
import { useRefresh } from "@/hooks/useRefresh";
import type { Insights } from "@/services/api/generated/types.gen";

// The server returns only the newest mismatches, so the list needs no virtualisation.
function MismatchList({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation();
  const unlistedCount = insights.undiscussedCount - insights.undiscussedMismatches.length;
  return (
    <>
      <Text color="textSecondary">{t("insights.mismatches.introduction")}</Text>
      {insights.undiscussedMismatches.map((mismatch) => (
        <UndiscussedMismatchCard
          key={`${mismatch.sessionId}.${mismatch.questionId}`}
          mismatch={mismatch}
        />
      ))}
      {unlistedCount > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t("insights.mismatches.older", { count: unlistedCount })}
        </Text>
      )}
    </>
  );
}

export function MismatchesScreen({ navigation }: StackScreenProps<"Mismatches">): ReactNode {
  const { t } = useTranslation();
  const insightsQuery = useInsights();
  const refreshInsights = useRefresh("insights");

  const skeleton = (
    <SessionListSkeleton>
      <SkeletonBlock height={42} />
    </SessionListSkeleton>
  );
  return (
    <Screen>
      <ScreenHeader title={t("insights.mismatches.title")} onLeave={navigation.goBack} />
      <OfflineBanner />
      <QueryContent query={insightsQuery} skeleton={skeleton}>
        {(insights) => (
          <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refreshInsights} />}>
            {insights.undiscussedCount > 0 ? (
              <MismatchList insights={insights} />
            ) : (
              <EmptyState
                illustration="discussed"
                title={t("insights.mismatches.emptyTitle")}
                message={t("insights.mismatches.emptyMessage")}
              >
                <Button
                  label={t("history.empty.action")}
                  onPress={() => navigation.popTo("Tabs", { screen: "Home" })}
                />
              </EmptyState>
            )}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

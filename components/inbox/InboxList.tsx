import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { SectionList } from "react-native";

import { SessionListSkeleton } from "@/components/sessionList/SessionListSkeleton";
import { usePagedListProps } from "@/components/sessionList/usePagedListProps";
import { QueryContent } from "@/components/status/QueryContent";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { usePartnerName } from "@/hooks/useHome";
import { useInbox } from "@/hooks/useInbox";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { InboxEntry, InboxSection } from "@/services/quizSessions/inboxSections";

import { InboxRow } from "./InboxRow";

function EmptyInbox(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partnerName = usePartnerName();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      illustration="emptyInbox"
      title={t("inbox.empty.title")}
      message={t("inbox.empty.message", { name: partnerName })}
    >
      <Button
        label={t(isOnline ? "inbox.empty.action" : "inbox.empty.offlineAction")}
        onPress={() => navigation.navigate("Tabs", { screen: "Home" })}
      />
    </EmptyState>
  );
}

export function InboxList(): ReactNode {
  const { t } = useTranslation();
  const partnerName = usePartnerName();
  const inboxQuery = useInbox();
  const listProps = usePagedListProps(inboxQuery);
  const listRef = useRef<SectionList<InboxEntry, InboxSection>>(null);
  useScrollToTop(listRef);

  const skeleton = (
    <SessionListSkeleton>
      <SkeletonBlock width={110} height={21} />
    </SessionListSkeleton>
  );
  return (
    <QueryContent query={inboxQuery} skeleton={skeleton}>
      {(sections) => (
        <SectionList
          {...listProps}
          ref={listRef}
          sections={sections}
          stickySectionHeadersEnabled={false}
          renderSectionHeader={({ section }) => (
            <Text role="heading" variant="bodyStrong" color="textSecondary">
              {t(`inbox.groups.${section.key}`, { name: partnerName })}
            </Text>
          )}
          renderItem={({ item }) => <InboxRow entry={item} />}
          ListEmptyComponent={EmptyInbox}
        />
      )}
    </QueryContent>
  );
}

import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";
import { SCREEN_PADDING } from "@/constants/tokens";
import type { CoachThreadQuery } from "@/hooks/useCoachThread";
import type { CoachMessageResponse, CoachSendPayload } from "@/services/api/generated/types.gen";

import { ThreadMessage, UserBubble } from "./ThreadMessage";
import { TypingIndicator } from "./TypingIndicator";

const MESSAGE_GAP = 10;

function NextPageStatus({ query }: { query: CoachThreadQuery }): ReactNode {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <Spinner />;
  if (!query.isFetchNextPageError) return null;
  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t("coach.olderMessagesError")}
      </Text>
      <Button variant="text" size="small" label={t("common.retry")} onPress={query.fetchNextPage} />
    </>
  );
}

interface MessageListProps {
  query: CoachThreadQuery;
  /** Newest first. */
  messages: CoachMessageResponse[];
  pendingPayload: CoachSendPayload | undefined;
}

export function MessageList({ query, messages, pendingPayload }: MessageListProps): ReactNode {
  const listRef = useRef<FlatList<CoachMessageResponse>>(null);
  const listHeightRef = useRef(Infinity);
  // The stored copy of the pending message, and its reply, stay hidden until the typing ends.
  const pendingIndex = messages.findIndex(({ id }) => id === pendingPayload?.id);

  useEffect(() => {
    if (pendingPayload) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pendingPayload]);

  // An inverted list shows the end of a reply that is taller than the list.
  function scrollToMessageStart({ nativeEvent }: LayoutChangeEvent): void {
    const messageHeight = nativeEvent.layout.height;
    // The list's own layout event can follow this one in the same frame.
    requestAnimationFrame(() => {
      const offset = Math.max(0, messageHeight - listHeightRef.current);
      listRef.current?.scrollToOffset({ offset, animated: false });
    });
  }

  return (
    <FlatList
      ref={listRef}
      testID="coach-messages"
      inverted
      data={messages.slice(pendingIndex + 1)}
      renderItem={({ item, index }) => (
        <View onLayout={index === 0 ? scrollToMessageStart : undefined} style={styles.row}>
          <ThreadMessage message={item} />
        </View>
      )}
      ListHeaderComponent={
        pendingPayload && (
          <View style={styles.row}>
            <UserBubble text={pendingPayload.text} />
            <TypingIndicator />
          </View>
        )
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() =>
        query.hasNextPage &&
        !query.isFetchNextPageError &&
        query.fetchNextPage({ cancelRefetch: false })
      }
      onLayout={({ nativeEvent }) => {
        listHeightRef.current = nativeEvent.layout.height;
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: MESSAGE_GAP, paddingHorizontal: SCREEN_PADDING, paddingVertical: MESSAGE_GAP / 2 },
});

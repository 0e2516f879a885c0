import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { SPACING } from "@/constants/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useBottomInset } from "@/hooks/useBottomInset";
import type { CoachComposer, MismatchReference } from "@/hooks/useCoachComposer";
import type { CoachThread, CoachThreadQuery } from "@/hooks/useCoachThread";

import { EmptyThread } from "./EmptyThread";
import { MessageComposer } from "./MessageComposer";
import { MessageList } from "./MessageList";
import { MismatchSender } from "./MismatchSender";
import { QuickReplies } from "./QuickReplies";

interface ConversationProps {
  query: CoachThreadQuery;
  thread: CoachThread;
  composer: CoachComposer;
  /** A mismatch to ask about. `onMismatchSent` must clear it. */
  mismatch: MismatchReference | undefined;
  onMismatchSent: () => void;
}

export function Conversation({
  query,
  thread,
  composer,
  mismatch,
  onMismatchSent,
}: ConversationProps): ReactNode {
  const { messages, openers, quota } = thread;
  const bottomInset = useBottomInset();
  const { draft, pendingPayload, sendText } = composer;
  const [newestMessage, previousMessage] = messages;
  const isLimitReached = quota.remainingCount === 0;
  const isSafetyReply = newestMessage?.blocks.some((block) => block.type === "helplines");
  const canQuickReply = newestMessage && !pendingPayload && !isLimitReached && draft === "";
  const isReplyToSentMessage = previousMessage && previousMessage.id === composer.sentMessageId;
  useAnnouncement(isReplyToSentMessage ? newestMessage?.body : undefined);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the tab bar, so the space reserved for that is subtracted.
      keyboardVerticalOffset={SPACING.xs - bottomInset}
      style={styles.container}
    >
      {newestMessage || pendingPayload ? (
        <MessageList query={query} messages={messages} pendingPayload={pendingPayload} />
      ) : (
        <EmptyThread openers={isLimitReached ? [] : openers} onSelect={sendText} />
      )}
      <View style={{ paddingTop: SPACING.xs, paddingBottom: bottomInset }}>
        {canQuickReply && <QuickReplies replies={newestMessage.quickReplies} onSelect={sendText} />}
        <MessageComposer composer={composer} hasLimitNotice={isLimitReached && !isSafetyReply} />
      </View>
      {mismatch && !pendingPayload && (
        <MismatchSender
          {...mismatch}
          onSend={(text) => {
            onMismatchSent();
            sendText(text, mismatch);
          }}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

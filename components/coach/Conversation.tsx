import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { SPACING } from "@/constants/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useBottomInset } from "@/hooks/useBottomInset";
import { type MismatchReference, useCoachComposer } from "@/hooks/useCoachComposer";
import type { CoachThread, CoachThreadQuery } from "@/hooks/useCoachThread";

import { EmptyThread } from "./EmptyThread";
import { MessageComposer } from "./MessageComposer";
import { MessageList } from "./MessageList";
import { MismatchSender } from "./MismatchSender";
import { QuickReplies } from "./QuickReplies";

interface ConversationProps {
  query: CoachThreadQuery;
  thread: CoachThread;
  /** A mismatch to ask about. `onMismatchSent` must clear it. */
  mismatch: MismatchReference | undefined;
  onMismatchSent: () => void;
}

export function Conversation({
  query,
  thread,
  mismatch,
  onMismatchSent,
}: ConversationProps): ReactNode {
  const { messages, openers, quota } = thread;
  const bottomInset = useBottomInset();
  const composer = useCoachComposer(messages);
  const { draft, pendingPayload, sendText } = composer;
  const [newestMessage, previousMessage] = messages;
  const isLimitReached = quota.remainingCount === 0;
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
      <View style={{ paddingBottom: bottomInset }}>
        {canQuickReply && <QuickReplies replies={newestMessage.quickReplies} onSelect={sendText} />}
        <MessageComposer composer={composer} isLimitReached={isLimitReached} />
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

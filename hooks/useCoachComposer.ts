import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { hasErrorCode } from "@/services/api/ApiError";
import type { CoachMessageResponse, CoachSendPayload } from "@/services/api/generated/types.gen";
import { invalidateResources } from "@/services/api/invalidateResources";
import { sendCoachMessage } from "@/services/coach/sendCoachMessage";
import { isMessageCached } from "@/services/coach/threadCache";

import { useLanguage } from "./useLanguage";
import { useUserData } from "./useUserData";

// The server replies in milliseconds, which would make the typing indicator flicker.
const MIN_TYPING_DURATION_MS = 900;

export interface MismatchReference {
  sessionId: string;
  questionId: string;
}

export interface CoachComposer {
  draft: string;
  setDraft: (draft: string) => void;
  /** The message that awaits its reply. */
  pendingPayload: CoachSendPayload | undefined;
  /** The id of the latest message, once the server has answered it. */
  sentMessageId: string | undefined;
  /** Why the latest message was not sent. Its text is back in `draft`. */
  error: Error | undefined;
  sendDraft: () => void;
  /** Sends text that was not typed, such as a quick reply. */
  sendText: (text: string, mismatch?: MismatchReference) => void;
}

export function useCoachComposer(messages: CoachMessageResponse[]): CoachComposer {
  const { socket, queryClient } = useUserData();
  const language = useLanguage();
  const [draft, setDraft] = useState("");
  const [failure, setFailure] = useState<{ payload: CoachSendPayload; error: Error }>();

  const { mutate, isPending, isSuccess, variables } = useMutation({
    mutationFn: (payload: CoachSendPayload) =>
      Promise.all([
        sendCoachMessage(socket, payload),
        new Promise((resolve) => setTimeout(resolve, MIN_TYPING_DURATION_MS)),
      ]),
    onSuccess(_result, { id }) {
      // With several workers, `coach:reply` can be lost although the acknowledgement arrives.
      if (!isMessageCached(queryClient, id)) void invalidateResources(queryClient, ["coach"]);
    },
    onError(error, payload) {
      setFailure({ payload, error });
      setDraft((typedText) => (typedText ? `${payload.text}\n${typedText}` : payload.text));
      if (hasErrorCode(error, "premium_required", "coach_limit_reached"))
        void invalidateResources(queryClient, ["home", "coach"]);
    },
  });

  const hasLateReply = failure && messages.some(({ id }) => id === failure.payload.id);
  if (hasLateReply) {
    setFailure(undefined);
    if (draft === failure.payload.text) setDraft("");
  }

  function sendPayload(payload: CoachSendPayload): void {
    setFailure(undefined);
    mutate(payload);
  }

  function sendText(text: string, mismatch?: MismatchReference): void {
    sendPayload({ id: randomUUID(), text, language, ...mismatch });
  }

  function sendDraft(): void {
    const text = draft.trim();
    const isRetry =
      failure?.payload.text === text && !hasErrorCode(failure.error, "session_not_found");
    setDraft("");
    // A retry keeps its id, so that the server stores and counts the message once.
    if (isRetry) sendPayload(failure.payload);
    else sendText(text);
  }

  return {
    draft,
    setDraft,
    pendingPayload: isPending ? variables : undefined,
    sentMessageId: isSuccess ? variables.id : undefined,
    error: failure?.error,
    sendDraft,
    sendText,
  };
}

export const SESSION_EVENTS = [
  "inbox:new",
  "session:partnerFinished",
  "session:complete",
  "session:updated",
] as const;

export type SessionEvent = (typeof SESSION_EVENTS)[number];

export interface SessionEventPayload {
  sessionId: string;
  finisherId?: string;
  /** Sent only to the note's recipient. */
  noteId?: string;
  remindedUserId?: string;
}

type MessageKey = "quizReceived" | "partnerFinished" | "resultReady" | "noteReceived" | "reminder";

/** The notification text for `event`, or `null` if `userId` caused it or need not be told. */
export function getNotificationMessageKey(
  event: SessionEvent,
  payload: SessionEventPayload,
  userId: string,
): MessageKey | null {
  switch (event) {
    case "inbox:new":
      return "quizReceived";
    case "session:partnerFinished":
      return "partnerFinished";
    case "session:complete":
      return payload.finisherId === userId ? null : "resultReady";
    case "session:updated":
      if (payload.noteId) return "noteReceived";
      return payload.remindedUserId === userId ? "reminder" : null;
  }
}

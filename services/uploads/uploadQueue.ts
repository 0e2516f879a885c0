import type { FallbackFeedbackUpload } from "@/services/api/generated/types.gen";
import type { QuizSession } from "@/services/quizSessions/quizSession";
import type { PersistentMap } from "@/services/storage/PersistentMap";

/** A request that is kept on the device until the server answers it. Each is idempotent. */
export type Upload =
  | { kind: "answers"; sessionId: string; session: QuizSession }
  | { kind: "fallbackFeedback"; sessionId: string; feedback: FallbackFeedbackUpload }
  | { kind: "deletion"; sessionId: string };

export type UploadQueue = PersistentMap<Upload>;

/** The order in which the server must receive one session's uploads. */
export const UPLOAD_KINDS = ["answers", "fallbackFeedback", "deletion"] as const;

export function getUploadKey({ kind, sessionId }: Pick<Upload, "kind" | "sessionId">): string {
  return `${sessionId}.${kind}`;
}

export function findUpload<Kind extends Upload["kind"]>(
  uploads: Pick<UploadQueue, "get">,
  kind: Kind,
  sessionId: string,
): Extract<Upload, { kind: Kind }> | undefined {
  return uploads.get(getUploadKey({ kind, sessionId })) as
    Extract<Upload, { kind: Kind }> | undefined;
}

/** Adds `upload`, replacing a queued one of the same kind and session. */
export function enqueueUpload(queue: UploadQueue, upload: Upload): Promise<void> {
  return queue.set(getUploadKey(upload), upload);
}

export function discardSessionUploads(queue: UploadQueue, sessionId: string): Promise<void> {
  return queue.deleteWhere((upload) => upload.sessionId === sessionId);
}

/** The sessions whose answers are queued. */
export function listQueuedSessions(uploads: ReadonlyMap<string, Upload>): QuizSession[] {
  return Array.from(uploads.values()).flatMap((upload) =>
    upload.kind === "answers" ? [upload.session] : [],
  );
}

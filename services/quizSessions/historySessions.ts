import type { SessionSummary } from "@/services/api/generated/types.gen";
import { findUpload, listQueuedSessions, type Upload } from "@/services/uploads/uploadQueue";

export function getCompletionDate(session: SessionSummary): Date {
  return new Date(session.completedAt ?? session.createdAt);
}

/** Returns the history as it will be once `uploads` are sent, most recently completed first. */
export function applyUploadsToHistory(
  serverSessions: SessionSummary[],
  uploads: ReadonlyMap<string, Upload>,
): SessionSummary[] {
  const sessionsById = new Map(serverSessions.map((session) => [session.id, session]));
  for (const session of listQueuedSessions(uploads)) {
    if (session.state === "complete") sessionsById.set(session.id, session);
  }
  return Array.from(sessionsById.values())
    .filter((session) => !findUpload(uploads, "deletion", session.id))
    .sort(
      (first, second) => getCompletionDate(second).getTime() - getCompletionDate(first).getTime(),
    );
}

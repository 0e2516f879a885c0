import { getFeedbackKey, getQuizSessionKey } from "@/services/api/queryKeys";
import { discardSessionUploads, enqueueUpload, findUpload } from "@/services/uploads/uploadQueue";
import type { UserData } from "@/services/userData";

import type { QuizSession } from "./quizSession";

/** The session with the answers that are on this device, if it is queued or unfinished. */
export function findLocalSession(
  { uploadQueue, unfinishedSessions }: UserData,
  sessionId: string,
): QuizSession | undefined {
  return (
    findUpload(uploadQueue, "answers", sessionId)?.session ?? unfinishedSessions.get(sessionId)
  );
}

export function getNoteDraftKey(sessionId: string, questionId: string): string {
  return `${sessionId}.${questionId}`;
}

/** Stores the session's answers on the device and queues them. A solo session is queued once it is finished. */
export async function saveSessionProgress(userData: UserData, session: QuizSession): Promise<void> {
  const { uploadQueue, unfinishedSessions } = userData;
  const upload = { kind: "answers", sessionId: session.id, session } as const;
  if (session.hasFinished) {
    // In this order the answers are on disk at every moment at which the app can be killed.
    await enqueueUpload(uploadQueue, upload);
    await unfinishedSessions.delete(session.id);
  } else if (session.mode === "solo") {
    await unfinishedSessions.set(session.id, session);
  } else {
    await Promise.all([
      unfinishedSessions.set(session.id, session),
      enqueueUpload(uploadQueue, upload),
    ]);
  }
}

/** Removes the session's progress, queued uploads, note drafts and cached responses from the device. */
export async function discardLocalSession(userData: UserData, sessionId: string): Promise<void> {
  const { queryClient, unfinishedSessions, uploadQueue, noteDrafts } = userData;
  for (const queryKey of [getQuizSessionKey(sessionId), getFeedbackKey(sessionId)]) {
    queryClient.removeQueries({ queryKey });
  }
  await Promise.all([
    unfinishedSessions.delete(sessionId),
    discardSessionUploads(uploadQueue, sessionId),
    noteDrafts.deleteWhere((_draft, key) => key.startsWith(getNoteDraftKey(sessionId, ""))),
  ]);
}

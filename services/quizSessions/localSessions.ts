import { getFeedbackKey, getQuizSessionKey } from "@/services/api/queryKeys";
import { discardSessionUploads, enqueueUpload } from "@/services/uploads/uploadQueue";
import type { UserData } from "@/services/userData";

import type { QuizSession } from "./quizSession";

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

/** Removes the session's progress, queued uploads and cached responses from the device. */
export async function discardLocalSession(userData: UserData, sessionId: string): Promise<void> {
  for (const queryKey of [getQuizSessionKey(sessionId), getFeedbackKey(sessionId)]) {
    userData.queryClient.removeQueries({ queryKey });
  }
  await Promise.all([
    userData.unfinishedSessions.delete(sessionId),
    discardSessionUploads(userData.uploadQueue, sessionId),
  ]);
}

/** Discards the progress, uploads and note drafts of every session that was played with a partner. */
export async function discardSharedSessions(userData: UserData): Promise<void> {
  for (const key of userData.noteDrafts.getSnapshot().keys()) void userData.noteDrafts.delete(key);

  const sharedSessionIds = new Set<string>();
  for (const session of userData.unfinishedSessions.getSnapshot().values()) {
    if (session.mode !== "solo") sharedSessionIds.add(session.id);
  }
  for (const upload of userData.uploadQueue.getSnapshot().values()) {
    if (upload.kind === "answers" && upload.session.mode !== "solo")
      sharedSessionIds.add(upload.sessionId);
  }
  await Promise.all(
    Array.from(sharedSessionIds, (sessionId) => discardLocalSession(userData, sessionId)),
  );
}

import {
  startSession,
  submitAnswers,
  uploadFallbackFeedback,
} from "@/services/api/generated/sdk.gen";
import type { FallbackFeedbackUpload, FeedbackState } from "@/services/api/generated/types.gen";
import { invalidateResources, SESSION_RESOURCES } from "@/services/api/invalidateResources";
import { getFeedbackKey, getQuizSessionKey } from "@/services/api/queryKeys";
import { deleteServerSession } from "@/services/quizSessions/deleteServerSession";
import type { QuizSession } from "@/services/quizSessions/quizSession";
import type { UserData } from "@/services/userData";

import { findUpload, type Upload } from "./uploadQueue";

async function sendAnswers(
  { queryClient, unfinishedSessions, uploadQueue }: UserData,
  session: QuizSession,
  signal: AbortSignal,
): Promise<void> {
  const { id, mode, questionIds, createdAt } = session;
  if (mode === "solo")
    await startSession({
      body: { id, quizId: session.quiz.id, mode, questionIds, createdAt },
      signal,
    });
  const { data } = await submitAnswers({
    path: { session_id: id },
    body: { answers: session.myAnswers },
    signal,
  });
  if (!findUpload(uploadQueue, "answers", id)) return;

  const queryKey = getQuizSessionKey(id);
  // A fetch that started before this upload would bring back an answer that was undone.
  void queryClient.cancelQueries({ queryKey });
  // A refetch after the partner's last answer can return before this response does.
  queryClient.setQueryData<QuizSession>(queryKey, (cached) =>
    cached?.state === "complete" ? cached : data,
  );
  if (!data.hasFinished) return;
  await unfinishedSessions.delete(id);
  await invalidateResources(queryClient, SESSION_RESOURCES);
}

async function sendFallbackFeedback(
  { queryClient, uploadQueue }: UserData,
  sessionId: string,
  body: FallbackFeedbackUpload,
  signal: AbortSignal,
): Promise<void> {
  const { data } = await uploadFallbackFeedback({ path: { session_id: sessionId }, body, signal });
  if (!findUpload(uploadQueue, "fallbackFeedback", sessionId)) return;

  // A retry can return the server's feedback before this response does.
  queryClient.setQueryData<FeedbackState>(getFeedbackKey(sessionId), (cached) =>
    cached?.en?.source === "model" ? cached : data,
  );
}

/**
 * Sends `upload` and updates the query cache, unless a deletion or an unlink took the upload out of
 * the queue meanwhile. It resolves only after the update, so that screens never show older data
 * between the upload leaving the queue and the next refetch.
 */
export function sendUpload(userData: UserData, upload: Upload, signal: AbortSignal): Promise<void> {
  switch (upload.kind) {
    case "answers":
      return sendAnswers(userData, upload.session, signal);
    case "fallbackFeedback":
      return sendFallbackFeedback(userData, upload.sessionId, upload.feedback, signal);
    case "deletion":
      return deleteServerSession(userData, upload.sessionId, signal);
  }
}

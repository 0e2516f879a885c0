import {
  deleteSession,
  startSession,
  submitAnswers,
  uploadFallbackFeedback,
} from "@/services/api/generated/sdk.gen";
import { invalidateResources, SESSION_LIST_RESOURCES } from "@/services/api/invalidateResources";
import { getFeedbackKey, getQuizSessionKey } from "@/services/api/queryKeys";
import type { QuizSession } from "@/services/quizSessions/quizSession";
import type { UserData } from "@/services/userData";

import type { Upload } from "./uploadQueue";

async function sendAnswers(
  { queryClient, unfinishedSessions }: UserData,
  session: QuizSession,
): Promise<void> {
  const { id, mode, questionIds, createdAt } = session;
  if (mode === "solo")
    await startSession({ body: { id, quizId: session.quiz.id, mode, questionIds, createdAt } });
  const { data } = await submitAnswers({
    path: { session_id: id },
    body: { answers: session.myAnswers },
  });

  // A refetch after the partner's last answer can return before this response does.
  queryClient.setQueryData<QuizSession>(getQuizSessionKey(id), (cached) =>
    cached?.state === "complete" ? cached : data,
  );
  if (!data.hasFinished) return;
  await unfinishedSessions.delete(id);
  await invalidateResources(queryClient, [...SESSION_LIST_RESOURCES, "quizSession"]);
}

/**
 * Sends `upload` and updates the query cache. It resolves only after that, so that screens never
 * show older data between the upload leaving the queue and the next refetch.
 */
export async function sendUpload(userData: UserData, upload: Upload): Promise<void> {
  const path = { session_id: upload.sessionId };
  switch (upload.kind) {
    case "answers":
      return sendAnswers(userData, upload.session);
    case "fallbackFeedback": {
      const { data } = await uploadFallbackFeedback({ path, body: upload.feedback });
      userData.queryClient.setQueryData(getFeedbackKey(upload.sessionId), data);
      return;
    }
    case "deletion":
      await deleteSession({ path });
      return invalidateResources(userData.queryClient, SESSION_LIST_RESOURCES);
  }
}

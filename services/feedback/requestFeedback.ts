import { onlineManager } from "@tanstack/react-query";

import type { Language } from "@/constants/languages";
import { ApiError } from "@/services/api/ApiError";
import { getFeedback, unlockFeedback } from "@/services/api/generated/sdk.gen";
import type { FeedbackState } from "@/services/api/generated/types.gen";
import { findUpload, type UploadQueue } from "@/services/uploads/uploadQueue";

const FEEDBACK_TIMEOUT_MS = 15_000;

function waitUntilAnswersUploaded(queue: UploadQueue, sessionId: string): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = queue.subscribe(resolveIfUploaded);
    function resolveIfUploaded(): void {
      if (findUpload(queue, "answers", sessionId)) return;
      unsubscribe();
      resolve();
    }
    resolveIfUploaded();
  });
}

async function fetchFeedback(
  queue: UploadQueue,
  sessionId: string,
  language: Language,
): Promise<FeedbackState> {
  const path = { session_id: sessionId };
  await waitUntilAnswersUploaded(queue, sessionId);
  await unlockFeedback({ path, body: { language } });
  return (await getFeedback({ path })).data;
}

/** Unlocks the feedback and returns it in both languages. Rejects when offline or after the timeout. */
export async function requestFeedback(
  queue: UploadQueue,
  sessionId: string,
  language: Language,
): Promise<FeedbackState> {
  if (!onlineManager.isOnline()) throw new ApiError("unreachable", "The device is offline");

  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ApiError("timeout", `No feedback after ${FEEDBACK_TIMEOUT_MS} ms`)),
      FEEDBACK_TIMEOUT_MS,
    );
    void fetchFeedback(queue, sessionId, language)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

import { ApiError, hasErrorCode, isTransientError } from "@/services/api/ApiError";

import { getUploadKey, type Upload, UPLOAD_KINDS, type UploadQueue } from "./uploadQueue";

export interface UploadHandlers {
  /** `signal` aborts at sign-out, so that no request of `upload` carries the next user's token. */
  sendUpload(upload: Upload, signal: AbortSignal): Promise<void>;
  /** Called for an upload that the server will never accept, after it has left the queue. */
  onRejected(upload: Upload, error: ApiError): void;
}

function isPermanentRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !isTransientError(error) &&
    !hasErrorCode(error, "unauthenticated", "rate_limited", "conflict")
  );
}

async function flushSessionUploads(
  queue: UploadQueue,
  sessionId: string,
  handlers: UploadHandlers,
  signal: AbortSignal,
): Promise<boolean> {
  for (const kind of UPLOAD_KINDS) {
    const key = getUploadKey({ kind, sessionId });
    const upload = queue.get(key);
    if (!upload) continue;
    if (signal.aborted) return false;

    let rejection: ApiError | undefined;
    try {
      await handlers.sendUpload(upload, signal);
    } catch (error) {
      if (!isPermanentRejection(error)) return false;
      rejection = error;
    }
    // A newer upload took the key while this one was in flight; the next flush starts with it.
    if (queue.get(key) !== upload) return true;
    await queue.delete(key);
    if (rejection) handlers.onRejected(upload, rejection);
  }
  return true;
}

/**
 * Sends each queued upload once. A failure holds back only the later uploads of the same session.
 * Resolves to `false` if an upload failed and stays queued.
 */
export async function flushUploadQueue(
  queue: UploadQueue,
  handlers: UploadHandlers,
  signal: AbortSignal,
): Promise<boolean> {
  const sessionIds = new Set(
    Array.from(queue.getSnapshot().values(), (upload) => upload.sessionId),
  );
  let isSuccess = true;
  for (const sessionId of sessionIds) {
    if (!(await flushSessionUploads(queue, sessionId, handlers, signal))) isSuccess = false;
  }
  return isSuccess;
}

import { focusManager, onlineManager } from "@tanstack/react-query";

import { flushUploadQueue, type UploadHandlers } from "./flushUploadQueue";
import type { UploadQueue } from "./uploadQueue";

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Flushes `queue` at start, on each change, on reconnect and on foreground, one flush at a time,
 * and retries with backoff. Returns the function that stops it.
 */
export function startUploadWorker(queue: UploadQueue, handlers: UploadHandlers): () => void {
  const controller = new AbortController();
  let isFlushing = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function flushIfIdle(): Promise<void> {
    if (isFlushing || !onlineManager.isOnline() || queue.getSnapshot().size === 0) return;
    clearTimeout(retryTimer);
    isFlushing = true;
    const isSuccess = await flushUploadQueue(queue, handlers, controller.signal).finally(() => {
      isFlushing = false;
    });
    if (controller.signal.aborted) return;

    // After a success the next flush sends whatever was queued in the meantime.
    retryTimer = setTimeout(flushIfIdle, isSuccess ? 0 : retryDelayMs);
    retryDelayMs = isSuccess ? MIN_RETRY_DELAY_MS : Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  const unsubscribers = [queue, onlineManager, focusManager].map((source) =>
    source.subscribe(flushIfIdle),
  );
  void flushIfIdle();

  return () => {
    controller.abort();
    clearTimeout(retryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

import { PersistentMap } from "@/services/storage/PersistentMap";
import { UserStorage } from "@/services/storage/UserStorage";
import { discardSessionUploads, enqueueUpload } from "@/services/uploads/uploadQueue";
import { mockApi } from "@/test/mockApi";

import { requestFeedback } from "./requestFeedback";

jest.useFakeTimers();

async function createQueueWithAnswers() {
  const queue = await PersistentMap.load(new UserStorage("maya"), "uploads.");
  await enqueueUpload(queue, { kind: "answers", sessionId: "session" });
  return queue;
}

it("requests the feedback once the answers are uploaded", async () => {
  mockApi.onAny("/sessions/session/feedback").reply(200, { isUnlocked: true });
  const queue = await createQueueWithAnswers();
  const request = requestFeedback(queue, "session", "en");
  await jest.advanceTimersByTimeAsync(1000);
  expect(mockApi.history.post).toHaveLength(0);

  await discardSessionUploads(queue, "session");
  expect(await request).toEqual({ isUnlocked: true });
});

it("times out after 15 seconds", async () => {
  const onRejected = jest.fn();
  requestFeedback(await createQueueWithAnswers(), "session", "en").catch(onRejected);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }));
});

import { ApiError } from "@/services/api/ApiError";
import { PersistentMap } from "@/services/storage/PersistentMap";
import { UserStorage } from "@/services/storage/UserStorage";

import { flushUploadQueue } from "./flushUploadQueue";
import { enqueueUpload } from "./uploadQueue";

const FIRST_ANSWERS = { kind: "answers", sessionId: "first" };
const FIRST_FEEDBACK = { kind: "fallbackFeedback", sessionId: "first" };
const SECOND_ANSWERS = { kind: "answers", sessionId: "second" };

const loadQueue = () => PersistentMap.load(new UserStorage("maya"), "uploads.");
const listStoredUploads = async () => [...(await loadQueue()).getSnapshot().values()];

async function createQueue(...uploads) {
  const queue = await loadQueue();
  for (const upload of uploads) await enqueueUpload(queue, upload);
  return queue;
}

async function flushQueue(queue, sendUpload = jest.fn(), signal = new AbortController().signal) {
  const onRejected = jest.fn();
  await flushUploadQueue(queue, { sendUpload, onRejected }, signal);
  return { onRejected, sentUploads: sendUpload.mock.calls.map(([upload]) => upload) };
}

it("sends an upload once across restarts", async () => {
  await createQueue(FIRST_ANSWERS);
  expect((await flushQueue(await loadQueue())).sentUploads).toEqual([FIRST_ANSWERS]);
  expect((await flushQueue(await loadQueue())).sentUploads).toEqual([]);
});

it("sends a session's answers before its feedback", async () => {
  const { sentUploads } = await flushQueue(await createQueue(FIRST_FEEDBACK, FIRST_ANSWERS));
  expect(sentUploads).toEqual([FIRST_ANSWERS, FIRST_FEEDBACK]);
});

it.each([
  "unreachable",
  "timeout",
  "internal_error",
  "service_unavailable",
  "unauthenticated",
  "rate_limited",
])("keeps only that session's uploads after %s", async (code) => {
  const queue = await createQueue(FIRST_ANSWERS, FIRST_FEEDBACK, SECOND_ANSWERS);
  await flushQueue(queue, jest.fn().mockRejectedValueOnce(new ApiError(code, code)));
  expect(await listStoredUploads()).toEqual([FIRST_ANSWERS, FIRST_FEEDBACK]);
});

it("reports a permanently rejected upload and continues with the rest", async () => {
  const error = new ApiError("session_expired", "expired");
  const queue = await createQueue(FIRST_ANSWERS, SECOND_ANSWERS);
  const { onRejected } = await flushQueue(queue, jest.fn().mockRejectedValueOnce(error));
  expect(onRejected.mock.calls).toEqual([[FIRST_ANSWERS, error]]);
  expect(await listStoredUploads()).toEqual([]);
});

it("keeps an upload that replaced the one in flight", async () => {
  const queue = await createQueue(FIRST_ANSWERS);
  const newerUpload = { ...FIRST_ANSWERS, session: { hasFinished: true } };
  await flushQueue(
    queue,
    jest.fn(() => enqueueUpload(queue, newerUpload)),
  );
  expect(await listStoredUploads()).toEqual([newerUpload]);
});

it("sends nothing more after the signal aborts", async () => {
  const controller = new AbortController();
  const queue = await createQueue(FIRST_ANSWERS, SECOND_ANSWERS);
  const { sentUploads } = await flushQueue(
    queue,
    jest.fn(() => controller.abort()),
    controller.signal,
  );
  expect(sentUploads).toEqual([FIRST_ANSWERS]);
});

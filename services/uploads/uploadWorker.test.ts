import { onlineManager } from "@tanstack/react-query";

import { ApiError } from "@/services/api/ApiError";
import { PersistentMap } from "@/services/storage/PersistentMap";
import { UserStorage } from "@/services/storage/UserStorage";

import { enqueueUpload } from "./uploadQueue";
import { startUploadWorker } from "./uploadWorker";

jest.useFakeTimers();

let stopWorker;
afterEach(() => stopWorker());

async function startWorkerWithUpload(sendUpload) {
  const queue = await PersistentMap.load(new UserStorage("maya"), "uploads.");
  stopWorker = startUploadWorker(queue, { sendUpload, onRejected: jest.fn() });
  await enqueueUpload(queue, { kind: "deletion", sessionId: "first" });
  return queue;
}

it("retries after 1, 2 and 4 seconds", async () => {
  const sendUpload = jest.fn().mockRejectedValue(new ApiError("unreachable", "unreachable"));
  await startWorkerWithUpload(sendUpload);
  await jest.advanceTimersByTimeAsync(7000);
  expect(sendUpload).toHaveBeenCalledTimes(4);
});

it("waits for the network", async () => {
  onlineManager.setOnline(false);
  const sendUpload = jest.fn();
  await startWorkerWithUpload(sendUpload);
  expect(sendUpload).not.toHaveBeenCalled();
  onlineManager.setOnline(true);
  expect(sendUpload).toHaveBeenCalledTimes(1);
});

it("sends an upload that was queued during a flush", async () => {
  const sendUpload = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const queue = await startWorkerWithUpload(sendUpload);
  await enqueueUpload(queue, { kind: "deletion", sessionId: "second" });
  await jest.advanceTimersByTimeAsync(500);
  expect(sendUpload.mock.calls.map(([upload]) => upload.sessionId)).toEqual(["first", "second"]);
});

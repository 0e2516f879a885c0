import AsyncStorage from "@react-native-async-storage/async-storage";

import { buildCustomQuizValues } from "@/test/customQuizzes";
import { listStoredUserKeys, loadTestUserData } from "@/test/deviceStorage";
import { buildSession } from "@/test/factories";
import { buildErrorBody, createDeferredReply, mockApi } from "@/test/mockApi";

import { QUERY_KEYS } from "./api/queryKeys";
import { sendDraft } from "./customQuizzes/sendDraft";
import { saveSessionProgress } from "./quizSessions/localSessions";
import { persistQueryCache } from "./storage/queryCacheStorage";
import { clearUserData, loadUserData } from "./userData";

jest.useFakeTimers();

it("drops a throttled cache write that was pending at sign-out", async () => {
  const userData = await loadTestUserData();
  persistQueryCache(userData.queryClient, userData.storage);
  userData.queryClient.setQueryData(QUERY_KEYS.coach, "Private message");

  await clearUserData(userData);
  await jest.runAllTimersAsync();

  expect(await listStoredUserKeys()).toEqual([]);
});

it("drops the write of a request that was in flight at sign-out", async () => {
  const { reply, sendResponse } = createDeferredReply();
  mockApi.onPost("/custom-quizzes").reply(reply);
  const userData = await loadTestUserData();
  const outcome = sendDraft(userData.customQuizDrafts, "couple", buildCustomQuizValues());

  await clearUserData(userData);
  sendResponse(404, buildErrorBody("session_not_found"));
  await outcome;

  expect(await listStoredUserKeys()).toEqual([]);
});

it("does not load the uploads of another user", async () => {
  await saveSessionProgress(await loadTestUserData(), buildSession({}, "AAB"));
  const { uploadQueue } = await loadUserData("deniz", "http://127.0.0.1");
  expect(uploadQueue.getSnapshot().size).toBe(0);
});

it.each(["twosay.v1.user.maya.queryCache", "twosay.v1.questionBank"])(
  "loads the upload queue although %s is unreadable",
  async (key) => {
    // Outside production builds, TanStack Query logs a cache that it cannot restore.
    jest.spyOn(console, "error").mockImplementation(() => {});
    jest.spyOn(console, "warn").mockImplementation(() => {});
    await saveSessionProgress(await loadTestUserData(), buildSession({}, "AAB"));
    await AsyncStorage.setItem(key, '{"truncated');

    expect((await loadTestUserData()).uploadQueue.getSnapshot().size).toBe(1);
  },
);

it("drops the progress of an expired shared session, and keeps an equally old solo one", async () => {
  const { unfinishedSessions } = await loadTestUserData();
  for (const mode of ["solo", "couple"])
    await unfinishedSessions.set(mode, buildSession({ mode, expiresAt: "2020-01-01T00:00:00Z" }));
  await loadTestUserData();
  expect(await listStoredUserKeys()).toEqual(["unfinishedSessions.solo"]);
});

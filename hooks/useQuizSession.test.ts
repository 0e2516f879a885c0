import { getQuizSessionKey } from "@/services/api/queryKeys";
import { saveSessionProgress } from "@/services/quizSessions/localSessions";
import { discardSessionUploads } from "@/services/uploads/uploadQueue";
import { buildSession } from "@/test/factories";
import { renderAppHook } from "@/test/renderAppHook";

import { useQuizSession } from "./useQuizSession";

it.each([
  {
    source: "this device after a queued Undo",
    local: "A",
    isQueued: true,
    server: "AB",
    expected: "A",
  },
  {
    source: "this device after another's stale upload",
    local: "AB",
    isQueued: false,
    server: "B",
    expected: "AB",
  },
  {
    source: "a second device that has continued",
    local: "A",
    isQueued: false,
    server: "AB",
    expected: "AB",
  },
  {
    source: "a second device that has finished",
    local: "A",
    isQueued: true,
    server: "BBB",
    expected: "BBB",
  },
])("returns the answers of $source", async ({ local, isQueued, server, expected }) => {
  const { getResult } = await renderAppHook(() => useQuizSession("session"), {
    async prepareUserData(userData) {
      userData.queryClient.setQueryData(
        getQuizSessionKey("session"),
        buildSession({ mode: "couple" }, server),
      );
      await saveSessionProgress(userData, buildSession({ mode: "couple" }, local));
      if (!isQueued) await discardSessionUploads(userData.uploadQueue, "session");
    },
  });
  expect(getResult().data.myAnswers.map(({ choice }) => choice)).toEqual([...expected]);
});

import { getQuizSessionKey } from "@/services/api/queryKeys";
import { saveSessionProgress } from "@/services/quizSessions/localSessions";
import { buildSession } from "@/test/factories";
import { renderAppHook } from "@/test/renderAppHook";

import { useQuizSession } from "./useQuizSession";

it.each([
  { source: "this device after an Undo that is still queued", serverChoices: "AB", expected: "A" },
  { source: "a second device that has finished", serverChoices: "BBB", expected: "BBB" },
])("returns the answers of $source", async ({ serverChoices, expected }) => {
  const { getResult } = await renderAppHook(() => useQuizSession("session"), {
    prepareUserData(userData) {
      userData.queryClient.setQueryData(
        getQuizSessionKey("session"),
        buildSession({ mode: "couple" }, serverChoices),
      );
      return saveSessionProgress(userData, buildSession({ mode: "couple" }, "A"));
    },
  });
  expect(getResult().data.myAnswers.map(({ choice }) => choice)).toEqual([...expected]);
});

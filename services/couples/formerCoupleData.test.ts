import { getQuizSessionKey } from "@/services/api/queryKeys";
import { saveDraft } from "@/services/customQuizzes/customQuizDrafts";
import { saveSessionProgress } from "@/services/quizSessions/localSessions";
import { saveQueryCache } from "@/services/storage/queryCacheStorage";
import { buildCustomQuizValues } from "@/test/customQuizzes";
import { listStoredUserKeys, loadTestUserData } from "@/test/deviceStorage";
import { buildSession } from "@/test/factories";

import { discardFormerCoupleData } from "./formerCoupleData";

async function launchInCouple(coupleId) {
  const userData = await loadTestUserData();
  await discardFormerCoupleData(userData, coupleId);
  return userData;
}

beforeEach(async () => {
  const userData = await launchInCouple("couple");
  await saveDraft(userData.customQuizDrafts, "couple", buildCustomQuizValues());
  await userData.noteDrafts.set("guess.question-1", { body: "Tonight?" });
  for (const mode of ["solo", "guess"]) {
    const session = buildSession({ id: mode, mode }, "A");
    await saveSessionProgress(userData, session);
    userData.queryClient.setQueryData(getQuizSessionKey(mode), session);
  }
  await saveQueryCache(userData.queryClient, userData.storage);
});

it.each([null, "later-couple"])(
  "keeps only solo progress at a launch with coupleId=%s",
  async (coupleId) => {
    await launchInCouple(coupleId);
    expect(await listStoredUserKeys()).toEqual([
      "coupleId",
      "queryCache",
      "unfinishedSessions.solo",
    ]);
  },
);

it("removes shared sessions from the stored query cache without delay", async () => {
  await launchInCouple(null);
  const { queryClient } = await loadTestUserData();
  expect(queryClient.getQueriesData({}).map(([queryKey]) => queryKey)).toEqual([
    getQuizSessionKey("solo"),
  ]);
});

it("keeps everything while the couple is the same", async () => {
  const expectedKeys = await listStoredUserKeys();
  await launchInCouple("couple");
  expect(await listStoredUserKeys()).toEqual(expectedKeys);
});

import { listStoredUserKeys, loadTestUserData } from "@/test/deviceStorage";
import { buildSession } from "@/test/factories";

import { discardLocalSession, getNoteDraftKey, saveSessionProgress } from "./localSessions";

it("discards the progress, uploads and note drafts of one session only", async () => {
  const userData = await loadTestUserData();
  for (const id of ["discarded", "other"]) {
    await saveSessionProgress(userData, buildSession({ id, mode: "couple" }, "A"));
    await userData.noteDrafts.set(getNoteDraftKey(id, "question"), { body: "Tonight?" });
  }
  await discardLocalSession(userData, "discarded");
  expect(await listStoredUserKeys()).toEqual([
    "noteDrafts.other.question",
    "unfinishedSessions.other",
    "uploads.other.answers",
  ]);
});

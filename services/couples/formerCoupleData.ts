import type { Query } from "@tanstack/react-query";

import { isResourceQuery } from "@/services/api/queryKeys";
import type { QuizSession } from "@/services/quizSessions/quizSession";
import { saveQueryCache } from "@/services/storage/queryCacheStorage";
import { discardSessionUploads, listQueuedSessions } from "@/services/uploads/uploadQueue";
import type { UserData } from "@/services/userData";

/** Holds the id of the couple that the stored data belongs to, as JSON: `null` while unlinked. */
const COUPLE_ID_KEY = "coupleId";

function canHoldCoupleData(query: Query): boolean {
  if (isResourceQuery(query, "quizSession"))
    return (query.state.data as QuizSession | undefined)?.mode !== "solo";
  return !isResourceQuery(query, "home") && !isResourceQuery(query, "questionBank");
}

async function discardCoupleData(userData: UserData): Promise<void> {
  const { queryClient, storage, uploadQueue } = userData;
  const sharedSessions = listQueuedSessions(uploadQueue.getSnapshot()).filter(
    ({ mode }) => mode !== "solo",
  );
  void queryClient.resetQueries({ predicate: canHoldCoupleData });
  await Promise.all([
    saveQueryCache(queryClient, storage),
    userData.customQuizDrafts.deleteWhere(() => true),
    userData.noteDrafts.deleteWhere(() => true),
    userData.unfinishedSessions.deleteWhere(({ mode }) => mode !== "solo"),
    ...sharedSessions.map(({ id }) => discardSessionUploads(uploadQueue, id)),
  ]);
}

/**
 * Discards the device's couple data if it was stored for another couple than `coupleId`.
 * The new id is written last, so that the next launch repeats a run that was interrupted.
 */
export async function discardFormerCoupleData(
  userData: UserData,
  coupleId: string | null,
): Promise<void> {
  const storedJson = await userData.storage.getItem(COUPLE_ID_KEY);
  const currentJson = JSON.stringify(coupleId);
  if (storedJson === currentJson) return;
  if (storedJson !== null) await discardCoupleData(userData);
  await userData.storage.setItem(COUPLE_ID_KEY, currentJson);
}

import type { QueryClient } from "@tanstack/react-query";
import type { Socket } from "socket.io-client";

import type { NoteCreate, RecentSession } from "./api/generated/types.gen";
import { createQueryClient } from "./api/queryClient";
import { QUERY_KEYS } from "./api/queryKeys";
import type { StorePurchase } from "./billing/Billing";
import type { CustomQuizDraft, CustomQuizDrafts } from "./customQuizzes/customQuizDrafts";
import type { QuizSession } from "./quizSessions/quizSession";
import { createSocket } from "./realtime/socket";
import { PersistentMap } from "./storage/PersistentMap";
import { deleteStoredQueryCache, restoreQueryCache } from "./storage/queryCacheStorage";
import { readStoredQuestionBank } from "./storage/questionBankStorage";
import { UserStorage } from "./storage/UserStorage";
import type { Upload, UploadQueue } from "./uploads/uploadQueue";

type QuestionDraw = Omit<RecentSession, "id">;

/** The state that belongs to one signed-in user on this device. */
export interface UserData {
  userId: string;
  storage: UserStorage;
  queryClient: QueryClient;
  socket: Socket;
  uploadQueue: UploadQueue;
  customQuizDrafts: CustomQuizDrafts;
  /** Started sessions with unanswered cards, by session id. */
  unfinishedSessions: PersistentMap<QuizSession>;
  /** The latest draws made on this device, newest first, by quiz id. */
  recentDraws: PersistentMap<QuestionDraw[]>;
  /** Unsent notes, by session id and question id. */
  noteDrafts: PersistentMap<NoteCreate>;
  /** Paid purchases that the server has not verified yet, by store. */
  unconfirmedPurchases: PersistentMap<StorePurchase>;
  /** The couples that the user has ended on this device since launch. */
  locallyUnlinkedCoupleIds: Set<string>;
}

export async function loadUserData(userId: string, apiUrl: string): Promise<UserData> {
  const storage = new UserStorage(userId);
  const queryClient = createQueryClient();
  const [
    uploadQueue,
    customQuizDrafts,
    unfinishedSessions,
    recentDraws,
    noteDrafts,
    unconfirmedPurchases,
    questionBank,
  ] = await Promise.all([
    PersistentMap.load<Upload>(storage, "uploads."),
    PersistentMap.load<CustomQuizDraft>(storage, "customQuizDrafts."),
    PersistentMap.load<QuizSession>(storage, "unfinishedSessions."),
    PersistentMap.load<QuestionDraw[]>(storage, "recentDraws."),
    PersistentMap.load<NoteCreate>(storage, "noteDrafts."),
    PersistentMap.load<StorePurchase>(storage, "unconfirmedPurchases."),
    readStoredQuestionBank(),
    restoreQueryCache(queryClient, storage),
  ]);
  // Nothing else removes a shared session that the user abandoned and never opens again.
  void unfinishedSessions.deleteWhere(
    ({ mode, expiresAt }) => mode !== "solo" && Date.parse(expiresAt) < Date.now(),
  );
  // `updatedAt: 0` marks the stored bank as stale, so that its ETag is checked at each launch.
  if (questionBank)
    queryClient.setQueryData(QUERY_KEYS.questionBank, questionBank, { updatedAt: 0 });
  return {
    userId,
    storage,
    queryClient,
    socket: createSocket(apiUrl),
    uploadQueue,
    customQuizDrafts,
    unfinishedSessions,
    recentDraws,
    noteDrafts,
    unconfirmedPurchases,
    locallyUnlinkedCoupleIds: new Set(),
  };
}

/** Removes everything that the device holds for the user. */
export function clearUserData({ storage }: UserData): Promise<void> {
  storage.disableWrites();
  return storage.removeAllItems();
}

/** Removes the server's responses. Queued uploads and drafts stay for the user's next sign-in. */
export function clearCachedUserData({ storage }: UserData): Promise<void> {
  storage.disableWrites();
  return deleteStoredQueryCache(storage);
}

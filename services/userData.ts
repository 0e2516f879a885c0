import AsyncStorage from "@react-native-async-storage/async-storage";
import type { QueryClient } from "@tanstack/react-query";
import type { Socket } from "socket.io-client";

import type { NoteCreate, RecentSession } from "./api/generated/types.gen";
import { createQueryClient } from "./api/queryClient";
import { QUERY_KEYS } from "./api/queryKeys";
import type { StorePurchase } from "./billing/Billing";
import type { CustomQuizDraft, CustomQuizDrafts } from "./customQuizzes/customQuizDrafts";
import type { QuizSession } from "./quizSessions/quizSession";
import { createSocket } from "./realtime/socket";
import { listKeys } from "./storage/jsonStorage";
import { PersistentMap } from "./storage/PersistentMap";
import { restoreQueryCache } from "./storage/queryCacheStorage";
import { readStoredQuestionBank } from "./storage/questionBankStorage";
import { getUserKeyPrefix } from "./storage/storageKeys";
import type { Upload, UploadQueue } from "./uploads/uploadQueue";

type QuestionDraw = Omit<RecentSession, "id">;

/** The state that belongs to one signed-in user on this device. */
export interface UserData {
  userId: string;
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
  const keyPrefix = getUserKeyPrefix(userId);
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
    PersistentMap.load<Upload>(`${keyPrefix}uploads.`),
    PersistentMap.load<CustomQuizDraft>(`${keyPrefix}customQuizDrafts.`),
    PersistentMap.load<QuizSession>(`${keyPrefix}unfinishedSessions.`),
    PersistentMap.load<QuestionDraw[]>(`${keyPrefix}recentDraws.`),
    PersistentMap.load<NoteCreate>(`${keyPrefix}noteDrafts.`),
    PersistentMap.load<StorePurchase>(`${keyPrefix}unconfirmedPurchases.`),
    readStoredQuestionBank(),
    restoreQueryCache(queryClient, userId),
  ]);
  // `updatedAt: 0` marks the stored bank as stale, so that its ETag is checked at each launch.
  if (questionBank)
    queryClient.setQueryData(QUERY_KEYS.questionBank, questionBank, { updatedAt: 0 });
  return {
    userId,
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

/** Empties the query cache, and removes every stored value under the user's key prefix. */
export async function clearUserData({ userId, queryClient }: UserData): Promise<void> {
  queryClient.clear();
  await AsyncStorage.multiRemove(await listKeys(getUserKeyPrefix(userId)));
}

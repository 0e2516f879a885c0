import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { hasErrorCode } from "@/services/api/ApiError";
import { getSession } from "@/services/api/generated/sdk.gen";
import { getQuizSessionKey } from "@/services/api/queryKeys";
import type { QuizSession } from "@/services/quizSessions/quizSession";
import { findUpload } from "@/services/uploads/uploadQueue";

import { usePersistentMap } from "./usePersistentMap";
import { useUserData } from "./useUserData";

export interface QuizSessionQuery extends Pick<UseQueryResult, "error" | "isPaused" | "refetch"> {
  data: QuizSession | undefined;
  /** The session was declined, cancelled or deleted. */
  isDeleted: boolean;
}

/** A session with the device's answers, unless the server has closed it or another device has answered more cards. */
export function useQuizSession(sessionId: string): QuizSessionQuery {
  const { uploadQueue, unfinishedSessions } = useUserData();
  const queuedSession = findUpload(usePersistentMap(uploadQueue), "answers", sessionId)?.session;
  const unfinishedSession = usePersistentMap(unfinishedSessions).get(sessionId);
  const localSession = queuedSession ?? unfinishedSession;

  const {
    data: serverSession,
    error,
    isPaused,
    refetch,
  } = useQuery({
    queryKey: getQuizSessionKey(sessionId),
    queryFn: async () => (await getSession({ path: { session_id: sessionId } })).data,
    // The server learns of a solo session only when its upload is sent.
    enabled: localSession?.mode !== "solo",
  });

  const isDeleted = hasErrorCode(error, "session_not_found");
  const isClosed = isDeleted || serverSession?.hasFinished || serverSession?.state === "expired";
  const wasContinuedElsewhere =
    !queuedSession &&
    serverSession &&
    unfinishedSession &&
    serverSession.myAnswers.length > unfinishedSession.myAnswers.length;
  const isLocalSessionOutdated = isClosed || wasContinuedElsewhere;
  useEffect(() => {
    if (isLocalSessionOutdated) void unfinishedSessions.delete(sessionId);
  }, [isLocalSessionOutdated, sessionId, unfinishedSessions]);

  const session = isLocalSessionOutdated ? serverSession : (localSession ?? serverSession);
  return { data: isDeleted ? undefined : session, isDeleted, error, isPaused, refetch };
}

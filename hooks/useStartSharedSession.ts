import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { startDailySession, startSession } from "@/services/api/generated/sdk.gen";
import type { SessionDetails } from "@/services/api/generated/types.gen";
import { invalidateResources } from "@/services/api/invalidateResources";
import { getQuizSessionKey } from "@/services/api/queryKeys";

import { useErrorToast } from "./useErrorToast";

type SharedSessionRequest = { mode: "daily" } | { mode: "couple" | "guess"; quizId: string };

async function requestSharedSession(request: SharedSessionRequest): Promise<SessionDetails> {
  if (request.mode === "daily") return (await startDailySession()).data;
  return (await startSession({ body: { id: randomUUID(), ...request } })).data;
}

/** Starts a session with the partner. The server returns the equivalent open session if there is one. */
export function useStartSharedSession(): UseMutationResult<
  SessionDetails,
  Error,
  SharedSessionRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: requestSharedSession,
    onSuccess(session) {
      queryClient.setQueryData(getQuizSessionKey(session.id), session);
      void invalidateResources(queryClient, ["home", "inbox", "history", "recentSessions"]);
    },
    onError: useErrorToast(),
  });
}

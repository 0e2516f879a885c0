import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useEffect } from "react";

import { deleteCoachMessages, listCoachMessages } from "@/services/api/generated/sdk.gen";
import type {
  CoachMessagePage,
  CoachMessageResponse,
  CoachReplyPayload,
} from "@/services/api/generated/types.gen";
import { QUERY_KEYS } from "@/services/api/queryKeys";
import { cacheCoachReply } from "@/services/coach/threadCache";

import { useErrorToast } from "./useErrorToast";
import { useLanguage } from "./useLanguage";
import { useUserData } from "./useUserData";

const CLOCK_SKEW_MARGIN_MS = 5000;

export interface CoachThread extends Pick<CoachMessagePage, "quota" | "openers"> {
  /** Newest first. */
  messages: CoachMessageResponse[];
}

export type CoachThreadQuery = UseInfiniteQueryResult<CoachThread | undefined>;

function mergePages({ pages }: InfiniteData<CoachMessagePage>): CoachThread | undefined {
  const [firstPage] = pages;
  const messages = pages.flatMap((page) => page.items);
  return firstPage && { quota: firstPage.quota, openers: firstPage.openers, messages };
}

/** The loaded pages of the thread, kept current by `coach:reply`. */
export function useCoachThread(): CoachThreadQuery {
  const { socket, queryClient } = useUserData();
  const language = useLanguage();
  const query = useInfiniteQuery({
    // `language` is not in the key, so that the device holds one copy of the thread to erase.
    queryKey: QUERY_KEYS.coach,
    queryFn: async ({ pageParam: cursor }) =>
      (await listCoachMessages({ query: { language, cursor } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
  });
  const { refetch } = query;
  const resetsAt = query.data?.quota.resetsAt;

  // The openers are localised by the server.
  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [language, refetch]);

  useEffect(() => {
    if (resetsAt === undefined) return;
    const delayMs = Date.parse(resetsAt) - Date.now() + CLOCK_SKEW_MARGIN_MS;
    const timer = setTimeout(() => refetch(), delayMs);
    return () => clearTimeout(timer);
  }, [resetsAt, refetch]);

  useEffect(() => {
    const handleReply = (payload: CoachReplyPayload): void => cacheCoachReply(queryClient, payload);
    socket.on("coach:reply", handleReply);
    return () => void socket.off("coach:reply", handleReply);
  }, [socket, queryClient]);

  return query;
}

export function useDeleteCoachThread(): UseMutationResult<unknown, Error, void> {
  const { queryClient } = useUserData();
  return useMutation({
    mutationFn: () => deleteCoachMessages(),
    // Unlike invalidation, a reset erases the cached messages even if the refetch fails.
    onSuccess: () => void queryClient.resetQueries({ queryKey: QUERY_KEYS.coach }),
    onError: useErrorToast(),
  });
}

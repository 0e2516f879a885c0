import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import type { CoachMessagePage, CoachReplyPayload } from "@/services/api/generated/types.gen";
import { invalidateResources } from "@/services/api/invalidateResources";
import { QUERY_KEYS } from "@/services/api/queryKeys";

type ThreadPages = InfiniteData<CoachMessagePage>;

export function isMessageCached(queryClient: QueryClient, messageId: string): boolean {
  const pages = queryClient.getQueryData<ThreadPages>(QUERY_KEYS.coach)?.pages ?? [];
  return pages.some((page) => page.items.some((message) => message.id === messageId));
}

/** Prepends a message and its reply. A retry emits the same pair again, which is ignored. */
export function cacheCoachReply(
  queryClient: QueryClient,
  { message, reply, quota }: CoachReplyPayload,
): void {
  if (isMessageCached(queryClient, message.id)) return;
  queryClient.setQueryData<ThreadPages>(
    QUERY_KEYS.coach,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) =>
          index === 0 ? { ...page, quota, items: [reply, message, ...page.items] } : page,
        ),
      },
  );
  // A fetch that started before the reply would overwrite it.
  if (queryClient.isFetching({ queryKey: QUERY_KEYS.coach }) > 0)
    void invalidateResources(queryClient, ["coach"]);
}

import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { listInbox } from "@/services/api/generated/sdk.gen";
import { QUERY_KEYS } from "@/services/api/queryKeys";
import { groupInboxItems, type InboxSection } from "@/services/quizSessions/inboxSections";

import { usePersistentMap } from "./usePersistentMap";
import { useUserData } from "./useUserData";

export function useInbox(): UseInfiniteQueryResult<InboxSection[]> {
  const uploads = usePersistentMap(useUserData().uploadQueue);
  return useInfiniteQuery({
    queryKey: QUERY_KEYS.inbox,
    queryFn: async ({ pageParam }) => (await listInbox({ query: { cursor: pageParam } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) =>
      groupInboxItems(
        pages.flatMap((page) => page.items),
        uploads,
      ),
  });
}

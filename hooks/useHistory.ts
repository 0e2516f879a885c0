import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { listHistory } from "@/services/api/generated/sdk.gen";
import type { SessionMode, SessionSummary } from "@/services/api/generated/types.gen";
import { QUERY_KEYS } from "@/services/api/queryKeys";
import { applyUploadsToHistory } from "@/services/quizSessions/historySessions";

import { usePersistentMap } from "./usePersistentMap";
import { useUserData } from "./useUserData";

export type HistoryFilter = SessionMode | "all";

interface History {
  /** The sessions that match the filter; `undefined` while the device knows of no session list. */
  sessions: SessionSummary[] | undefined;
  query: UseInfiniteQueryResult<SessionSummary[]>;
}

function useHistoryQuery(filter: HistoryFilter): History["query"] {
  const mode = filter === "all" ? undefined : filter;
  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.history, filter],
    queryFn: async ({ pageParam }) =>
      (await listHistory({ query: { mode, cursor: pageParam } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // An unselected filter is not refetched, so its cached pages would still list deleted sessions.
    gcTime: mode ? 0 : Infinity,
  });
}

/** Until a filter's own first page loads, as when offline, it applies to the unfiltered pages. */
export function useHistory(filter: HistoryFilter): History {
  const uploads = usePersistentMap(useUserData().uploadQueue);
  const unfilteredQuery = useHistoryQuery("all");
  const query = useHistoryQuery(filter);

  const serverSessions = query.data ?? unfilteredQuery.data;
  const sessions = applyUploadsToHistory(serverSessions ?? [], uploads);
  if (!serverSessions && sessions.length === 0) return { sessions: undefined, query };
  return { sessions: sessions.filter(({ mode }) => filter === "all" || mode === filter), query };
}

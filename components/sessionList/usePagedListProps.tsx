import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { VirtualizedListProps } from "react-native";

import { PullToRefresh } from "@/components/ui/PullToRefresh";
import { useScreenContentStyle } from "@/components/ui/ScreenScrollView";
import { useRefresh } from "@/hooks/useRefresh";
import { SESSION_LIST_RESOURCES } from "@/services/api/invalidateResources";

import { PaginationFooter } from "./PaginationFooter";

type PagedListProps = Pick<
  VirtualizedListProps<unknown>,
  | "contentContainerStyle"
  | "showsVerticalScrollIndicator"
  | "refreshControl"
  | "onEndReached"
  | "ListFooterComponent"
>;

/** The layout, pull to refresh and pagination that the Inbox and History lists share. */
export function usePagedListProps(query: UseInfiniteQueryResult): PagedListProps {
  const refreshLists = useRefresh(...SESSION_LIST_RESOURCES);

  function loadNextPage(): void {
    if (query.hasNextPage && query.fetchStatus === "idle" && !query.error)
      void query.fetchNextPage();
  }

  return {
    contentContainerStyle: useScreenContentStyle(),
    showsVerticalScrollIndicator: false,
    refreshControl: <PullToRefresh onRefresh={refreshLists} />,
    onEndReached: loadNextPage,
    ListFooterComponent: <PaginationFooter query={query} />,
  };
}

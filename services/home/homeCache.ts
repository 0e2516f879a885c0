import type { QueryClient } from "@tanstack/react-query";

import type { Home } from "@/services/api/generated/types.gen";
import { invalidateResources } from "@/services/api/invalidateResources";
import { QUERY_KEYS } from "@/services/api/queryKeys";

/** Applies a mutation's outcome to the cached Home, so that it shows even if the refetch that follows fails. */
export function updateCachedHome(
  queryClient: QueryClient,
  getChanges: (home: Home) => Partial<Home>,
): void {
  queryClient.setQueryData<Home>(
    QUERY_KEYS.home,
    (home) => home && { ...home, ...getChanges(home) },
  );
  void invalidateResources(queryClient, ["home"]);
}

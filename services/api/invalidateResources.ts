import type { QueryClient } from "@tanstack/react-query";

import { QUERY_KEYS, type ResourceName } from "./queryKeys";

/** The resources that list or count quiz sessions. */
export const SESSION_LIST_RESOURCES = ["home", "inbox", "history", "insights"] as const;

/** The resources that a change to one quiz session affects. */
export const SESSION_RESOURCES = [...SESSION_LIST_RESOURCES, "quizSession"] as const;

/** Marks the resources stale, and resolves when those on screen have been fetched again. */
export async function invalidateResources(
  queryClient: QueryClient,
  names: readonly ResourceName[],
): Promise<void> {
  await Promise.all(
    names.map(async (name) => {
      const queryKey = QUERY_KEYS[name];
      // Invalidation alone would reuse a first load that is in flight, whose response may predate the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}

import { useQueryClient } from "@tanstack/react-query";

import { invalidateResources } from "@/services/api/invalidateResources";
import type { ResourceName } from "@/services/api/queryKeys";

/** Returns a function that refetches the named resources, for pull to refresh and after mutations. */
export function useRefresh(...names: ResourceName[]): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateResources(queryClient, names);
}

import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { updateMe } from "@/services/api/generated/sdk.gen";
import type { Home, Me, MeUpdate } from "@/services/api/generated/types.gen";
import { invalidateResources } from "@/services/api/invalidateResources";
import { QUERY_KEYS } from "@/services/api/queryKeys";

export function useUpdateMe(): UseMutationResult<Me, Error, MeUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations of one scope run in sequence, so an older response never replaces a newer one.
    scope: { id: "me" },
    mutationFn: async (body) => (await updateMe({ body })).data,
    onSuccess(me) {
      queryClient.setQueryData<Home>(QUERY_KEYS.home, (home) => home && { ...home, me });
      const isStaleFetchInFlight = queryClient.isFetching({ queryKey: QUERY_KEYS.home }) > 0;
      if (isStaleFetchInFlight) void invalidateResources(queryClient, ["home"]);
    },
  });
}

import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getEntitlement } from "@/services/api/generated/sdk.gen";
import type { Entitlement } from "@/services/api/generated/types.gen";
import { QUERY_KEYS } from "@/services/api/queryKeys";

export function useEntitlement(): UseQueryResult<Entitlement> {
  return useQuery({
    queryKey: QUERY_KEYS.entitlement,
    queryFn: async () => (await getEntitlement()).data,
  });
}

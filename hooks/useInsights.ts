import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getInsights } from "@/services/api/generated/sdk.gen";
import type { Insights } from "@/services/api/generated/types.gen";
import { QUERY_KEYS } from "@/services/api/queryKeys";

export function useInsights(): UseQueryResult<Insights> {
  return useQuery({
    queryKey: QUERY_KEYS.insights,
    queryFn: async () => (await getInsights()).data,
  });
}

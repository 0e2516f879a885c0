import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { QUERY_KEYS } from "@/services/api/queryKeys";
import type { PlanOffer } from "@/services/billing/Billing";

import { useServices } from "./useServices";

export function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: QUERY_KEYS.planOffers, queryFn: () => billing.getPlans() });
}

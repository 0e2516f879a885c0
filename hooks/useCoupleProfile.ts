import { useIsFocused } from "@react-navigation/native";
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getCoupleProfile, updateCoupleProfile } from "@/services/api/generated/sdk.gen";
import type { CoupleProfile } from "@/services/api/generated/types.gen";
import { QUERY_KEYS } from "@/services/api/queryKeys";

import { useErrorToast } from "./useErrorToast";
import { useRefresh } from "./useRefresh";

export function useCoupleProfile(): UseQueryResult<CoupleProfile> {
  return useQuery({
    queryKey: QUERY_KEYS.coupleProfile,
    queryFn: async () => (await getCoupleProfile()).data,
    // Refetches on each focus, because `daysTogether` changes at midnight without an event.
    enabled: useIsFocused(),
  });
}

/** The variable is a calendar date, "YYYY-MM-DD". */
export function useUpdateStartDate(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (startDate: string) => updateCoupleProfile({ body: { startDate } }),
    onSuccess: useRefresh("coupleProfile", "badges"),
    onError: useErrorToast(),
  });
}

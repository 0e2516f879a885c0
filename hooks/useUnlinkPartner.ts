import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { hasErrorCode } from "@/services/api/ApiError";
import { unlinkCouple } from "@/services/api/generated/sdk.gen";

import { useErrorToast } from "./useErrorToast";
import { useHome } from "./useHome";
import { useRefresh } from "./useRefresh";
import { useUserData } from "./useUserData";

/** Ends the couple, and records that this device asked, so that it shows no unlink notice. */
export function useUnlinkPartner(): UseMutationResult<void, Error, void> {
  const { locallyUnlinkedCoupleIds } = useUserData();
  const { couple } = useHome();
  const refreshHome = useRefresh("home");
  return useMutation({
    async mutationFn() {
      if (!couple) return;
      // `couple:unlinked` can arrive before the response.
      locallyUnlinkedCoupleIds.add(couple.id);
      await unlinkCouple().catch((error: unknown) => {
        if (hasErrorCode(error, "not_linked")) return;
        locallyUnlinkedCoupleIds.delete(couple.id);
        throw error;
      });
      await refreshHome();
    },
    onError: useErrorToast(),
  });
}

import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { hasErrorCode } from "@/services/api/ApiError";
import { unlinkCouple } from "@/services/api/generated/sdk.gen";
import type { Home } from "@/services/api/generated/types.gen";
import { updateCachedHome } from "@/services/home/homeCache";

import { useErrorToast } from "./useErrorToast";
import { useHome } from "./useHome";
import { useUserData } from "./useUserData";

const UNLINKED_HOME_FIELDS: Omit<Home, "me"> = {
  linkStatus: "notLinked",
  couple: null,
  invitation: null,
  yourTurnCount: 0,
  yourTurnSessions: [],
  daily: null,
  unseenBadges: [],
  hasCouplePhoto: false,
};

/** Ends the couple, and records that this device asked, so that it shows no unlink notice. */
export function useUnlinkPartner(): UseMutationResult<void, Error, void> {
  const { locallyUnlinkedCoupleIds, queryClient } = useUserData();
  const { couple } = useHome();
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
      updateCachedHome(queryClient, () => UNLINKED_HOME_FIELDS);
    },
    onError: useErrorToast(),
  });
}

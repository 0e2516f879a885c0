import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useConfirmation } from "./useConfirmation";
import { useCoupleChange } from "./useCoupleChange";
import { useIsAnyModalOpen } from "./useOpenModals";
import { useUserData } from "./useUserData";

/** Tells the user that the couple has ended, unless they unlinked on this device. */
export function useUnlinkNotice(): void {
  const { t } = useTranslation();
  const { locallyUnlinkedCoupleIds } = useUserData();
  const requestConfirmation = useConfirmation();
  const isAnyModalOpen = useIsAnyModalOpen();
  const pendingPartnerName = useRef<string | null>(null);

  useCoupleChange((_home, { couple: formerCouple }) => {
    if (formerCouple && !locallyUnlinkedCoupleIds.has(formerCouple.id))
      pendingPartnerName.current = formerCouple.partnerName;
  });

  useEffect(() => {
    const name = pendingPartnerName.current;
    // iOS cannot present a modal beside an open one.
    if (name === null || isAnyModalOpen) return;
    pendingPartnerName.current = null;
    void requestConfirmation({
      icon: "leaf",
      title: t("invitation.unlinked.title", { name }),
      message: t("invitation.unlinked.message"),
      confirmLabel: t("common.ok"),
      cancelLabel: null,
    });
  });
}

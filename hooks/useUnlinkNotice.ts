import { useTranslation } from "react-i18next";

import { useConfirmation } from "./useConfirmation";
import { useCoupleChange } from "./useCoupleChange";
import { useUserData } from "./useUserData";

/** Tells the user that the couple has ended, unless they unlinked on this device. */
export function useUnlinkNotice(): void {
  const { t } = useTranslation();
  const { locallyUnlinkedCoupleIds } = useUserData();
  const requestConfirmation = useConfirmation();

  useCoupleChange((_home, { couple: formerCouple }) => {
    if (!formerCouple || locallyUnlinkedCoupleIds.has(formerCouple.id)) return;
    void requestConfirmation({
      icon: "leaf",
      title: t("invitation.unlinked.title", { name: formerCouple.partnerName }),
      message: t("invitation.unlinked.message"),
      confirmLabel: t("common.ok"),
      cancelLabel: null,
    });
  });
}

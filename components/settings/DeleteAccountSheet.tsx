import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useEntitlement } from "@/hooks/useEntitlement";
import { useHome } from "@/hooks/useHome";
import { isBillingStore } from "@/services/billing/stores";

import { type DeletedItem, DeletionSheet } from "./DeletionSheet";
import { ManageSubscriptionButton } from "./ManageSubscriptionButton";

interface DeleteAccountSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteAccountSheet({ onConfirm, onClose }: DeleteAccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { couple } = useHome();
  const store = useEntitlement().data?.store ?? null;
  const deletedItems: DeletedItem[] = [
    { icon: "person-outline", label: t("settings.deletion.account") },
    { icon: "albums-outline", label: t("settings.deletion.answers") },
    { icon: "chatbubble-ellipses-outline", label: t("settings.deletion.coach") },
  ];
  if (couple) {
    const label = t("settings.deletion.couple", { name: couple.partnerName });
    deletedItems.push({ icon: "heart-outline", label });
  }
  return (
    <DeletionSheet
      title={t("settings.deletion.title")}
      message={t("settings.deletion.message")}
      deletedItems={deletedItems}
      confirmLabel={t("settings.deletion.confirm")}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {/* Unconditional, because the store may bill a purchase that the server has never seen. */}
      <Notice tone="warning" message={t("settings.deletion.billing")} />
      {isBillingStore(store) && <ManageSubscriptionButton store={store} />}
    </DeletionSheet>
  );
}

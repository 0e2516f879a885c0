import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import type { Checkout } from "@/hooks/useCheckout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePlanOffers } from "@/hooks/usePlanOffers";
import { useUnconfirmedPurchase } from "@/hooks/usePurchaseRecovery";

import { CheckoutStatusCard } from "./CheckoutStatusCard";
import { PlanPicker, PlanPickerSkeleton } from "./PlanPicker";

/** The plans and the Subscribe button, or the reason why nothing can be bought. */
export function CheckoutSection({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const offersQuery = usePlanOffers();
  const unconfirmedPurchase = useUnconfirmedPurchase();
  const { pendingAction } = checkout;
  const isFirstAttemptPending = pendingAction === "purchase" || pendingAction === "restore";

  if (unconfirmedPurchase && !isFirstAttemptPending) {
    return (
      <CheckoutStatusCard
        icon="shield-checkmark"
        title={t("premium.unconfirmed.title")}
        message={t("premium.unconfirmed.message")}
      >
        <Button
          icon="refresh"
          label={t("common.retry")}
          isLoading={pendingAction === "confirm"}
          onPress={() =>
            checkout.submitRequest({ action: "confirm", purchase: unconfirmedPurchase })
          }
        />
      </CheckoutStatusCard>
    );
  }
  if (!isOnline) {
    return (
      <CheckoutStatusCard
        icon="cloud-offline"
        title={t("common.offlineTitle")}
        message={t("premium.offlineMessage")}
      />
    );
  }
  if (offersQuery.isPending) return <PlanPickerSkeleton />;

  const [firstOffer, ...otherOffers] = offersQuery.isError ? [] : offersQuery.data;
  if (!firstOffer) {
    return (
      <CheckoutStatusCard
        icon="storefront"
        title={t("premium.unavailable.title")}
        message={t("premium.unavailable.message")}
      >
        {checkout.notice && <Notice {...checkout.notice} />}
        <Button
          variant="tinted"
          icon="refresh"
          label={t("common.retry")}
          isLoading={offersQuery.isFetching}
          onPress={offersQuery.refetch}
        />
      </CheckoutStatusCard>
    );
  }
  return <PlanPicker offers={[firstOffer, ...otherOffers]} checkout={checkout} />;
}

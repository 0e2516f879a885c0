import { useEffect, useEffectEvent } from "react";

import type { StorePurchase } from "@/services/billing/Billing";

import { useCheckout } from "./useCheckout";
import { useHome } from "./useHome";
import { useIsOnline } from "./useIsOnline";
import { usePersistentMap } from "./usePersistentMap";
import { useServices } from "./useServices";
import { useUserData } from "./useUserData";

const RETRY_INTERVAL_MS = 30_000;

export function useUnconfirmedPurchase(): StorePurchase | undefined {
  const [purchase] = usePersistentMap(useUserData().unconfirmedPurchases).values();
  return purchase;
}

/** Sends the server each purchase that it has not confirmed: at launch, on reconnect and at intervals. */
export function usePurchaseRecovery(): void {
  const { billing } = useServices();
  const { me } = useHome();
  const isOnline = useIsOnline();
  const unconfirmedPurchase = useUnconfirmedPurchase();
  const { submitRequest } = useCheckout();

  const retryConfirmation = useEffectEvent(() => {
    if (unconfirmedPurchase) submitRequest({ action: "confirm", purchase: unconfirmedPurchase });
  });
  useEffect(() => {
    if (!isOnline) return;
    retryConfirmation();
    const timer = setInterval(() => retryConfirmation(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline]);

  // Only the store knows of a checkout that completed after the app was killed.
  const confirmStoreEntitlement = useEffectEvent(async () => {
    if (me.isPremium || unconfirmedPurchase) return;
    const purchase = await billing.currentEntitlement().catch(() => null);
    if (purchase) submitRequest({ action: "confirm", purchase });
  });
  useEffect(() => void confirmStoreEntitlement(), []);
}

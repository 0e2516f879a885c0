import { hasErrorCode } from "@/services/api/ApiError";
import { createSubscription } from "@/services/api/generated/sdk.gen";
import type { Entitlement, Home } from "@/services/api/generated/types.gen";
import { invalidateResources } from "@/services/api/invalidateResources";
import { QUERY_KEYS } from "@/services/api/queryKeys";
import type { UserData } from "@/services/userData";

import type { StorePurchase } from "./Billing";

/**
 * Has the server verify `purchase`. The user has already paid, so it stays in
 * `unconfirmedPurchases` until the server accepts it or permanently rejects it.
 */
export async function confirmPurchase(
  { unconfirmedPurchases, queryClient }: UserData,
  purchase: StorePurchase,
): Promise<Entitlement> {
  await unconfirmedPurchases.set(purchase.store, purchase);
  try {
    const { data: entitlement } = await createSubscription({ body: purchase });
    queryClient.setQueryData(QUERY_KEYS.entitlement, entitlement);
    // The paywall must not offer a second purchase if the refetch of Home fails.
    queryClient.setQueryData<Home>(
      QUERY_KEYS.home,
      (home) => home && { ...home, me: { ...home.me, isPremium: entitlement.isPremium } },
    );
    void invalidateResources(queryClient, ["home", "entitlement"]);
    await unconfirmedPurchases.delete(purchase.store);
    return entitlement;
  } catch (error) {
    if (hasErrorCode(error, "purchase_invalid", "purchase_owned_by_another_account"))
      await unconfirmedPurchases.delete(purchase.store);
    throw error;
  }
}

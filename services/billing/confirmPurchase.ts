import { hasErrorCode } from "@/services/api/ApiError";
import { createSubscription } from "@/services/api/generated/sdk.gen";
import type { Entitlement } from "@/services/api/generated/types.gen";
import { invalidateResources } from "@/services/api/invalidateResources";
import { QUERY_KEYS } from "@/services/api/queryKeys";
import { updateCachedHome } from "@/services/home/homeCache";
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
    void invalidateResources(queryClient, ["entitlement"]);
    const { isPremium, periodEnd } = entitlement;
    updateCachedHome(queryClient, ({ me }) => ({
      me: { ...me, isPremium, premiumUntil: periodEnd },
    }));
    await unconfirmedPurchases.delete(purchase.store);
    return entitlement;
  } catch (error) {
    if (hasErrorCode(error, "purchase_invalid", "purchase_owned_by_another_account"))
      await unconfirmedPurchases.delete(purchase.store);
    throw error;
  }
}

import type { Store } from "@/services/api/generated/types.gen";

export type BillingStore = Exclude<Store, "operator">;

/** Each opens the store app's own subscription page. */
export const SUBSCRIPTION_MANAGEMENT_URLS: Record<BillingStore, string> = {
  app_store: "https://apps.apple.com/account/subscriptions",
  play_store: "https://play.google.com/store/account/subscriptions",
};

export function isBillingStore(store: Store | null): store is BillingStore {
  return store !== null && store !== "operator";
}

import type { Plan } from "@/services/api/generated/types.gen";
import {
  type Billing,
  type PlanOffer,
  type StorePurchase,
  StoreUnavailableError,
} from "@/services/billing/Billing";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import { createFakeSetting } from "./fakeSetting";

const OFFERS: PlanOffer[] = [
  { plan: "weekly", price: 2.99, displayPrice: "$2.99" },
  { plan: "monthly", price: 7.99, displayPrice: "$7.99" },
  { plan: "yearly", price: 39.99, displayPrice: "$39.99" },
];

export const billingSetting = createFakeSetting("Billing", [
  "success",
  "failure",
  "cancellation",
  "expired",
  "unavailable",
  "unresponsive",
]);

function throwForcedError(): void {
  if (billingSetting.value === "unavailable")
    throw new StoreUnavailableError("billingSetting is 'unavailable'");
  if (billingSetting.value === "failure") throw new Error("billingSetting is 'failure'");
}

/** The token's format is the one that server/dev/fake_purchases.py accepts. */
async function createPurchase(plan: Plan): Promise<StorePurchase | null> {
  throwForcedError();
  if (billingSetting.value === "cancellation") return null;
  const state = billingSetting.value === "expired" ? "expired" : "active";
  return {
    store: Platform.OS === "android" ? "play_store" : "app_store",
    purchaseToken: `fake:${plan}:${randomUUID()}:${state}`,
  };
}

/** Stateless: `billingSetting` alone decides each purchase and restore, so a lapse stays lapsed. */
export const fakeBilling: Billing = {
  async getPlans() {
    if (billingSetting.value === "unavailable") throwForcedError();
    if (billingSetting.value === "unresponsive") return new Promise<never>(() => undefined);
    return OFFERS;
  },
  purchase: createPurchase,
  restore: () => createPurchase("monthly"),
  currentEntitlement: async () => null,
};

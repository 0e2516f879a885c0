import type { Plan, PurchaseRequest } from "@/services/api/generated/types.gen";

export interface PlanOffer {
  plan: Plan;
  /** In the store's currency, for comparing plans. */
  price: number;
  /** As the store formats it, such as "$7.99". */
  displayPrice: string;
}

/** The store's proof of a purchase. It grants nothing until the server has verified it. */
export type StorePurchase = PurchaseRequest;

export class StoreUnavailableError extends Error {
  override readonly name = "StoreUnavailableError";
}

/** The app store's billing. A method that needs an absent store rejects with `StoreUnavailableError`. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  /**
   * Opens the store's checkout, and resolves to `null` if the user cancels it. `userId` must reach
   * the store as `appAccountToken` (Apple) or `obfuscatedAccountId` (Google).
   */
  purchase(plan: Plan, userId: string): Promise<StorePurchase | null>;
  /** The store account's latest purchase, expired or not. The store may ask the user to sign in. */
  restore(): Promise<StorePurchase | null>;
  /** The store account's running subscription. It never prompts the user. */
  currentEntitlement(): Promise<StorePurchase | null>;
}

import { type Billing, StoreUnavailableError } from "./Billing";

async function rejectAsUnavailable(): Promise<never> {
  throw new StoreUnavailableError("This build has no StoreKit or Play Billing implementation");
}

/** The billing of a build without a billing library. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  currentEntitlement: async () => null,
};

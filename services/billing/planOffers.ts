import type { PlanOffer } from "./Billing";

const MONTHS_PER_YEAR = 12;

/** What the yearly plan saves against twelve monthly payments, rounded down so that it is never overstated. */
export function calculateYearlySavingPercent(offers: PlanOffer[]): number {
  const monthlyOffer = offers.find(({ plan }) => plan === "monthly");
  const yearlyOffer = offers.find(({ plan }) => plan === "yearly");
  if (!monthlyOffer || !yearlyOffer) return 0;
  const pricePercent = (100 * yearlyOffer.price) / (MONTHS_PER_YEAR * monthlyOffer.price);
  return Math.max(0, Math.floor(100 - pricePercent));
}

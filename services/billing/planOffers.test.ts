import { calculateYearlySavingPercent } from "./planOffers";

it.each([
  [7.99, 39.99, 58],
  [10, 60.5, 49],
  [10, 130, 0],
])("rounds the saving down for monthly=%d and yearly=%d", (monthlyPrice, yearlyPrice, expected) => {
  const offers = [
    { plan: "monthly", price: monthlyPrice },
    { plan: "yearly", price: yearlyPrice },
  ];
  expect(calculateYearlySavingPercent(offers)).toBe(expected);
});

it("reports no saving without a monthly plan", () => {
  expect(calculateYearlySavingPercent([{ plan: "yearly", price: 39.99 }])).toBe(0);
});

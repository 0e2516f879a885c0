import { onlineManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";

import { unavailableBilling } from "@/services/billing/unavailableBilling";
import { buildHome, buildMe } from "@/test/factories";
import { getRequestBodies, mockApi } from "@/test/mockApi";
import { buildEntitlement } from "@/test/premiumFactories";
import { renderAppHook } from "@/test/renderAppHook";

import { usePurchaseRecovery } from "./usePurchaseRecovery";

const PURCHASE = { store: "play_store", purchaseToken: "paid" };
const billing = { ...unavailableBilling, currentEntitlement: async () => PURCHASE };

function storeUnconfirmedPurchase({ unconfirmedPurchases }) {
  return unconfirmedPurchases.set(PURCHASE.store, PURCHASE);
}

beforeEach(() => {
  mockApi.onPost("/subscriptions").reply(200, buildEntitlement());
});

it("confirms a stored purchase at launch", async () => {
  const { userData } = await renderAppHook(usePurchaseRecovery, {
    prepareUserData: storeUnconfirmedPurchase,
  });
  await screen.findByText("Welcome to Twosay Premium!");
  expect(userData.unconfirmedPurchases.getSnapshot().size).toBe(0);
});

it("confirms a stored purchase on reconnect", async () => {
  onlineManager.setOnline(false);
  await renderAppHook(usePurchaseRecovery, { prepareUserData: storeUnconfirmedPurchase });
  await act(() => onlineManager.setOnline(true));
  await screen.findByText("Welcome to Twosay Premium!");
  expect(getRequestBodies("post")).toEqual([PURCHASE]);
});

it("confirms a subscription that only the store knows of", async () => {
  await renderAppHook(usePurchaseRecovery, { services: { billing } });
  await screen.findByText("Welcome to Twosay Premium!");
  expect(getRequestBodies("post")).toEqual([PURCHASE]);
});

it("does not resend the store's subscription for a premium user", async () => {
  const home = buildHome({ me: buildMe({ isPremium: true }) });
  await renderAppHook(usePurchaseRecovery, { home, services: { billing } });
  expect(getRequestBodies("post")).toEqual([]);
});

import { onlineManager } from "@tanstack/react-query";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { unavailableBilling } from "@/services/billing/unavailableBilling";
import { buildHome, buildMe } from "@/test/factories";
import { buildErrorBody, getRequestBodies, mockApi } from "@/test/mockApi";
import { buildEntitlement } from "@/test/premiumFactories";
import { pressButton } from "@/test/pressButton";
import { renderScreen } from "@/test/renderScreen";

import { PaywallScreen } from "./PaywallScreen";

const EXPIRED_ENTITLEMENT = buildEntitlement({ isPremium: false, status: "expired" });

function mockVerifiedPurchase() {
  mockApi.onPost("/subscriptions").reply(200, buildEntitlement());
  mockApi.onGet("/home").reply(200, buildHome({ me: buildMe({ isPremium: true }) }));
}

it("preselects the yearly plan with its saving", async () => {
  await renderScreen(PaywallScreen);
  expect(
    await screen.findByRole("radio", { name: "Yearly, $39.99 a year, Save 58%" }),
  ).toBeChecked();
});

it("buys the selected plan for the signed-in user", async () => {
  const { services } = await renderScreen(PaywallScreen);
  mockVerifiedPurchase();
  await fireEvent.press(await screen.findByRole("radio", { name: /^Weekly/ }));
  await pressButton("Subscribe for $2.99 a week");
  expect(services.billing.purchase).toHaveBeenCalledWith("weekly", "maya");
});

it("goes back once after the server verifies the purchase", async () => {
  const { onNavigate } = await renderScreen(PaywallScreen);
  mockVerifiedPurchase();
  await pressButton(/^Subscribe/);
  await waitFor(() => expect(onNavigate.mock.calls).toEqual([["GO_BACK"]]));
});

it("applies the tapped theme after a purchase", async () => {
  const { store } = await renderScreen(PaywallScreen, { params: { themeId: "ocean" } });
  mockVerifiedPurchase();
  await pressButton(/^Subscribe/);
  await waitFor(() => expect(store.getState().preferences.theme.themeId).toBe("ocean"));
});

it("opens the colour picker after a purchase for the custom theme", async () => {
  const { onNavigate } = await renderScreen(PaywallScreen, { params: { themeId: "custom" } });
  mockVerifiedPurchase();
  await pressButton(/^Subscribe/);
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("CustomColor"));
});

it("says that a cancelled purchase was not charged", async () => {
  const { services } = await renderScreen(PaywallScreen);
  services.billing.purchase.mockResolvedValue(null);
  await pressButton(/^Subscribe/);
  expect(
    await screen.findByText("Purchase cancelled. You haven’t been charged."),
  ).toBeOnTheScreen();
});

it("reports a store failure", async () => {
  const { services } = await renderScreen(PaywallScreen);
  services.billing.purchase.mockRejectedValue(new Error("card declined"));
  await pressButton(/^Subscribe/);
  expect(await screen.findByRole("alert")).toHaveTextContent(/store couldn’t complete/);
});

it("reports that a restored subscription has expired", async () => {
  mockApi.onPost("/subscriptions").reply(200, EXPIRED_ENTITLEMENT);
  const { services } = await renderScreen(PaywallScreen);
  services.billing.restore.mockResolvedValue({ store: "play_store", purchaseToken: "expired" });
  await pressButton("Restore purchases");
  expect(await screen.findByText(/That subscription has ended/)).toBeOnTheScreen();
});

it("reports that there is nothing to restore", async () => {
  await renderScreen(PaywallScreen);
  await pressButton("Restore purchases");
  expect(await screen.findByText(/We found no Twosay subscription/)).toBeOnTheScreen();
});

it("names the end date of a lapsed subscription", async () => {
  mockApi.onGet("/subscriptions/current").reply(200, EXPIRED_ENTITLEMENT);
  await renderScreen(PaywallScreen);
  expect(await screen.findByText(/Your Premium ended on 14 March 2027/)).toBeOnTheScreen();
});

it("shows the store as unavailable with the production billing", async () => {
  await renderScreen(PaywallScreen, { services: { billing: unavailableBilling } });
  expect(
    await screen.findByRole("heading", { name: "The store isn’t available" }),
  ).toBeOnTheScreen();
});

it("replaces the plans with an explanation when offline", async () => {
  onlineManager.setOnline(false);
  await renderScreen(PaywallScreen);
  expect(screen.getByText("Plans and prices appear once you’re connected.")).toBeOnTheScreen();
});

it("offers no second purchase while one is unconfirmed", async () => {
  mockApi.onPost("/subscriptions").networkError();
  await renderScreen(PaywallScreen);
  await pressButton(/^Subscribe/);
  await screen.findByRole("heading", { name: "Your purchase is safe" });
  expect(screen.queryByRole("button", { name: /^Subscribe/ })).toBeNull();
});

it("resends the unconfirmed purchase on Retry without a new checkout", async () => {
  mockApi.onPost("/subscriptions").reply(503, buildErrorBody("store_unavailable"));
  const { services } = await renderScreen(PaywallScreen);
  await pressButton(/^Subscribe/);
  mockVerifiedPurchase();
  await pressButton("Retry");
  await screen.findByText("Welcome to Twosay Premium!");
  const purchase = { store: "app_store", purchaseToken: "purchase-token" };
  expect(getRequestBodies("post")).toEqual([purchase, purchase]);
  expect(services.billing.purchase).toHaveBeenCalledTimes(1);
});

it("discards a purchase that belongs to another account", async () => {
  mockApi.onPost("/subscriptions").reply(409, buildErrorBody("purchase_owned_by_another_account"));
  const { userData } = await renderScreen(PaywallScreen);
  await pressButton(/^Subscribe/);
  await screen.findByText("That purchase belongs to another Twosay account.");
  expect(userData.unconfirmedPurchases.getSnapshot().size).toBe(0);
});

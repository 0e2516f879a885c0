import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildLinkedHome } from "@/test/factories";
import { mockApi } from "@/test/mockApi";
import { buildEntitlement } from "@/test/premiumFactories";
import { renderScreen } from "@/test/renderScreen";

import { SubscriptionScreen } from "./SubscriptionScreen";

const NO_SUBSCRIPTION = { store: null, plan: null, status: null };

function renderWithEntitlement(overrides) {
  mockApi.onGet("/subscriptions/current").reply(200, buildEntitlement(overrides));
  return renderScreen(SubscriptionScreen, { home: buildLinkedHome() });
}

it.each([
  [{}, /^Renews on 14 March 2027/],
  [{ status: "canceled" }, /You keep Premium until 14 March 2027/],
  [{ status: "past_due" }, /Your last payment failed/],
  [{ status: "expired", isPremium: false }, /ended on 14 March 2027/],
  [{ store: "operator", plan: null }, /with nothing to pay/],
  [{ ...NO_SUBSCRIPTION, isPaidByPartner: true }, /^Deniz has Premium/],
])("describes the entitlement %j", async (overrides, expectedText) => {
  await renderWithEntitlement(overrides);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("manages the subscription in the store that sold it", async () => {
  jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderWithEntitlement({ store: "play_store" });
  await fireEvent.press(await screen.findByRole("button", { name: "Manage subscription" }));
  expect(Linking.openURL).toHaveBeenCalledWith(
    "https://play.google.com/store/account/subscriptions",
  );
});

it("has nothing to manage for an operator's grant", async () => {
  await renderWithEntitlement({ store: "operator", plan: null });
  await screen.findByRole("heading", { name: "Twosay Premium" });
  expect(screen.queryByRole("button", { name: "Manage subscription" })).toBeNull();
});

it("opens the paywall for a free user", async () => {
  const { onNavigate } = await renderWithEntitlement({
    ...NO_SUBSCRIPTION,
    isPremium: false,
    periodEnd: null,
  });
  await fireEvent.press(await screen.findByRole("button", { name: "See plans" }));
  expect(onNavigate).toHaveBeenCalledWith("Paywall");
});

import { fireEvent, screen } from "@testing-library/react-native";
import { useLocales } from "expo-localization";
import { Linking } from "react-native";

import { renderScreen } from "@/test/renderScreen";

import { SupportResourcesScreen } from "./SupportResourcesScreen";

jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  useLocales: jest.fn(),
}));

function renderInRegion(regionCode, options) {
  useLocales.mockReturnValue([{ regionCode }]);
  return renderScreen(SupportResourcesScreen, options);
}

beforeEach(() => {
  jest.spyOn(Linking, "openURL").mockReset().mockResolvedValue(true);
});

it.each([
  ["TR", "Domestic abuse support: call 0212 656 96 96", "tel:02126569696"],
  ["US", "Domestic abuse support: call 800-799-7233", "tel:8007997233"],
  ["GB", "Crisis and suicide support: call 116 123", "tel:116123"],
  ["AU", "Emergency: call 000", "tel:000"],
  ["CA", "Domestic abuse support: open sheltersafe.ca", "https://sheltersafe.ca"],
  ["DE", "Helplines worldwide: open findahelpline.com", "https://findahelpline.com"],
])("opens a helpline of region %s", async (regionCode, name, expectedUrl) => {
  await renderInRegion(regionCode);
  await fireEvent.press(screen.getByRole("link", { name }));
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it("selects helplines by region, not by language", async () => {
  await renderInRegion("GB", { language: "tr" });
  expect(screen.getByRole("link", { name: "Acil durum: 999 numarasını ara" })).toBeOnTheScreen();
});

it("points to the local emergency number when the region is unknown", async () => {
  await renderInRegion(null);
  expect(screen.getByText(/call your local emergency number/)).toBeOnTheScreen();
});

it("says what to dial when the device cannot call", async () => {
  Linking.openURL.mockRejectedValue(new Error("no handler for tel:"));
  await renderInRegion("US");
  await fireEvent.press(screen.getByRole("link", { name: "Emergency: call 911" }));
  expect(await screen.findByText(/Dial 911 from a phone/)).toBeOnTheScreen();
});

it("shows the disclaimer", async () => {
  await renderInRegion("US");
  expect(screen.getByText(/isn’t therapy, counselling or medical care/)).toBeOnTheScreen();
});

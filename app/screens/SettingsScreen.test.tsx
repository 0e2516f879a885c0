import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import { getAccessToken, setAccessToken } from "@/services/api/apiClient";
import { createTestServices } from "@/test/createTestServices";
import { buildHome, buildLinkedHome, buildMe } from "@/test/factories";
import { mockApi } from "@/test/mockApi";
import { pressButton } from "@/test/pressButton";
import { flushUpdates, renderScreen } from "@/test/renderScreen";

import { SettingsScreen } from "./SettingsScreen";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => {}) }));

it("opens the paywall for a locked theme", async () => {
  const { onNavigate } = await renderScreen(SettingsScreen);
  await fireEvent.press(screen.getByRole("radio", { name: "Midnight, needs Premium" }));
  expect(onNavigate).toHaveBeenCalledWith("Paywall", { themeId: "midnight" });
});

it("keeps the custom colour when a premium user selects a preset", async () => {
  const me = buildMe({ isPremium: true, themeId: "custom", customColor: "#7445D6" });
  const { store } = await renderScreen(SettingsScreen, { home: buildHome({ me }) });
  await fireEvent.press(screen.getByRole("radio", { name: "Forest" }));
  expect(store.getState().preferences.theme).toEqual({ themeId: "forest", customColor: "#7445D6" });
});

it("shows Rose Garden as selected after a lapse", async () => {
  await renderScreen(SettingsScreen, { home: buildHome({ me: buildMe({ themeId: "ocean" }) }) });
  expect(screen.getByRole("radio", { name: "Rose Garden" })).toBeChecked();
});

it("keeps a lapsed user's stored theme when Rose Garden is tapped", async () => {
  const home = buildHome({ me: buildMe({ themeId: "ocean" }) });
  const { store } = await renderScreen(SettingsScreen, { home });
  await fireEvent.press(screen.getByRole("radio", { name: "Rose Garden" }));
  expect(store.getState().preferences.theme).toBeNull();
});

it("switches the language", async () => {
  await renderScreen(SettingsScreen);
  await fireEvent.press(screen.getByRole("radio", { name: "Türkçe" }));
  expect(await screen.findByRole("heading", { name: "Ayarlar" })).toBeOnTheScreen();
});

it("opens the system settings when notifications are denied", async () => {
  const { push } = createTestServices();
  push.getPermissionStatus.mockResolvedValue("denied");
  await renderScreen(SettingsScreen, { services: { push } });
  await fireEvent.press(await screen.findByRole("button", { name: "Notifications: Off" }));
  await flushUpdates();
  expect(push.openSystemSettings).toHaveBeenCalled();
});

it("opens the privacy policy in the user's language", async () => {
  await renderScreen(SettingsScreen, { language: "tr" });
  await fireEvent.press(screen.getByRole("button", { name: "Gizlilik Politikası" }));
  expect(openBrowserAsync).toHaveBeenCalledWith("/privacy?language=tr");
});

it("shares the export as a JSON file", async () => {
  const accountExport = { account: { displayName: "Maya" } };
  mockApi.onGet("/me/export").reply(200, accountExport);
  const { services } = await renderScreen(SettingsScreen);
  await fireEvent.press(screen.getByRole("button", { name: "Export my data" }));
  await waitFor(() =>
    expect(services.sharing.shareJsonFile).toHaveBeenCalledWith(
      "twosay-data.json",
      JSON.stringify(accountExport, null, 2),
    ),
  );
});

it("shares no export that arrives after a sign-out", async () => {
  setAccessToken("token");
  mockApi.onGet("/me/export").reply(() => {
    setAccessToken(null);
    return [200, {}];
  });
  const { services } = await renderScreen(SettingsScreen);
  await pressButton("Export my data");
  expect(getAccessToken()).toBeNull();
  expect(services.sharing.shareJsonFile).not.toHaveBeenCalled();
});

it("reports a failed export", async () => {
  mockApi.onGet("/me/export").networkError();
  await renderScreen(SettingsScreen);
  await fireEvent.press(screen.getByRole("button", { name: "Export my data" }));
  expect(await screen.findByText(/We can’t reach Twosay/)).toBeOnTheScreen();
});

it("lets a free user remove the couple photo", async () => {
  mockApi.onDelete("/couple/photo").reply(204);
  await renderScreen(SettingsScreen, { home: buildLinkedHome({ hasCouplePhoto: true }) });
  await fireEvent.press(screen.getByRole("button", { name: "Remove couple photo" }));
  await fireEvent.press(await screen.findByRole("button", { name: /^Remove( photo)?$/ }));
  expect(await screen.findByText("Photo removed.")).toBeOnTheScreen();
});

it("has no photo or unlink row without a couple", async () => {
  await renderScreen(SettingsScreen);
  expect(screen.queryByRole("button", { name: /couple photo|^Unlink/ })).toBeNull();
});

import { fireEvent, screen } from "@testing-library/react-native";

import { buildMe } from "@/test/factories";
import { getRequestBodies, mockApi } from "@/test/mockApi";
import { flushUpdates, renderScreen } from "@/test/renderScreen";

import { DisclaimerScreen } from "./DisclaimerScreen";

it("disables acceptance until the age is confirmed", async () => {
  await renderScreen(DisclaimerScreen);
  expect(screen.getByRole("button", { name: "I understand" })).toBeDisabled();
});

it("stores the acceptance", async () => {
  mockApi.onPatch("/me").reply(200, buildMe());
  await renderScreen(DisclaimerScreen);
  await fireEvent.press(screen.getByRole("checkbox"));
  await fireEvent.press(screen.getByRole("button", { name: "I understand" }));
  await flushUpdates();
  expect(getRequestBodies("patch")).toEqual([{ hasAcceptedDisclaimer: true }]);
});

it("opens the helplines before acceptance", async () => {
  const { onNavigate } = await renderScreen(DisclaimerScreen);
  await fireEvent.press(screen.getByRole("button", { name: "Get help" }));
  expect(onNavigate).toHaveBeenCalledWith("SupportResources");
});

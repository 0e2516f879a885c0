import { fireEvent, screen } from "@testing-library/react-native";

import { buildMe } from "@/test/factories";
import { mockApi } from "@/test/mockApi";
import { renderScreen } from "@/test/renderScreen";

import { EditDisplayNameScreen } from "./EditDisplayNameScreen";

async function submitDisplayName(displayName) {
  await fireEvent.changeText(screen.getByDisplayValue("Maya"), displayName);
  await fireEvent.press(screen.getByRole("button", { name: "Save" }));
}

it("goes back after saving", async () => {
  mockApi.onPatch("/me", { displayName: "Mia" }).reply(200, buildMe({ displayName: "Mia" }));
  const { onNavigate } = await renderScreen(EditDisplayNameScreen);
  await submitDisplayName("Mia");
  await screen.findByText("Name saved.");
  expect(onNavigate).toHaveBeenCalledWith("GO_BACK");
});

it("keeps the typed name when saving fails", async () => {
  mockApi.onPatch("/me").networkError();
  await renderScreen(EditDisplayNameScreen);
  await submitDisplayName("Mia");
  await screen.findByRole("alert");
  expect(screen.getByDisplayValue("Mia")).toBeOnTheScreen();
});

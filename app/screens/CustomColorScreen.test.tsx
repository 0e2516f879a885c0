import { fireEvent, screen } from "@testing-library/react-native";

import { buildHome, buildMe } from "@/test/factories";
import { renderScreen } from "@/test/renderScreen";

import { CustomColorScreen } from "./CustomColorScreen";

const home = buildHome({ me: buildMe({ isPremium: true, customColor: "#FF0000" }) });

it("previews a colour without applying it", async () => {
  const { store } = await renderScreen(CustomColorScreen, { home });
  await fireEvent.press(screen.getByRole("radio", { name: "Teal" }));
  expect(screen.getByRole("img", { name: "Preview of the colour #0B7A75" })).toBeOnTheScreen();
  expect(store.getState().preferences.theme).toBeNull();
});

it("applies the picked colour", async () => {
  const { store } = await renderScreen(CustomColorScreen, { home });
  await fireEvent.press(screen.getByRole("radio", { name: "Teal" }));
  await fireEvent.press(screen.getByRole("button", { name: "Use this colour" }));
  expect(store.getState().preferences.theme).toEqual({ themeId: "custom", customColor: "#0B7A75" });
});

it("lets a screen reader adjust the stored colour", async () => {
  await renderScreen(CustomColorScreen, { home });
  await fireEvent(screen.getByLabelText("Brightness"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  expect(
    await screen.findByRole("img", { name: "Preview of the colour #E60000" }),
  ).toBeOnTheScreen();
});

import { screen, userEvent } from "@testing-library/react-native";

import { flushUpdates } from "./renderScreen";

/** Waits for the button, presses it, and lets the resulting requests resolve. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
  await flushUpdates();
}

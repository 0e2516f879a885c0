import { fireEvent, screen } from "@testing-library/react-native";

import { buildMe } from "@/test/factories";
import { getRequestBodies, mockApi } from "@/test/mockApi";
import { flushUpdates, renderScreen } from "@/test/renderScreen";

import { DisplayNameScreen } from "./DisplayNameScreen";

async function submitName(name) {
  await renderScreen(DisplayNameScreen);
  await fireEvent.changeText(screen.getByLabelText("Your name"), name);
  await fireEvent.press(screen.getByRole("button", { name: "Continue" }));
  await flushUpdates();
}

it("stores the name", async () => {
  mockApi.onPatch("/me").reply(200, buildMe());
  await submitName("İpek");
  expect(getRequestBodies("patch")).toEqual([{ displayName: "İpek" }]);
});

it.each([
  ["   ", "This can’t be empty or only spaces."],
  ["x".repeat(31), "Use at most 30 characters."],
])("refuses %j with its cause", async (name, expectedMessage) => {
  await submitName(name);
  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

it("keeps the name after a failed save", async () => {
  mockApi.onPatch("/me").networkError();
  await submitName("İpek");
  expect(await screen.findByRole("alert")).toHaveTextContent(/can’t reach Twosay/);
  expect(screen.getByDisplayValue("İpek")).toBeOnTheScreen();
});

import { fireEvent, render, screen } from "@testing-library/react-native";
import { Keyboard, Platform } from "react-native";

import "@/services/i18n";

import { Dialog } from "./Dialog";

async function renderDialog() {
  const onClose = jest.fn();
  await render(
    <Dialog
      icon="trash"
      title="Delete?"
      message="It is permanent."
      confirmLabel="Delete"
      onClose={onClose}
    />,
  );
  return onClose;
}

it("closes the keyboard, which would cover its buttons", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await renderDialog();
  expect(dismissKeyboard).toHaveBeenCalled();
});

it("cancels on Android's back button and VoiceOver's escape gesture", async () => {
  const onClose = await renderDialog();
  const handlerName = Platform.OS === "ios" ? "onAccessibilityEscape" : "onRequestClose";
  const [element] = screen.container.queryAll(({ props }) => handlerName in props);
  await fireEvent(element, handlerName);
  expect(onClose).toHaveBeenCalledWith(false);
});

it("presents no native modal on iOS", async () => {
  await renderDialog();
  expect(screen.root.type).toBe(Platform.OS === "ios" ? "RNSFullWindowOverlay" : "Modal");
});

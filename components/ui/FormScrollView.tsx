import type { ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useScreenContentStyle } from "./ScreenScrollView";

// Room for a two-line error and the submit button between the focused field and the keyboard.
const KEYBOARD_OFFSET = 150;

/** A screen's scroll view that keeps the focused field and the button under it above the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={useScreenContentStyle()}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

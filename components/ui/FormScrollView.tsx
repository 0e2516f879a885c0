import type { ReactNode, Ref } from "react";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { useScreenContentStyle } from "./ScreenScrollView";

// Room for a two-line error and the submit button between the focused field and the keyboard.
const KEYBOARD_OFFSET = 150;

interface FormScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen's scroll view that keeps the focused field and the button under it above the keyboard. */
export function FormScrollView({ ref, children }: FormScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={useScreenContentStyle()}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

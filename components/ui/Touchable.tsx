import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

const PRESSED_OPACITY = 0.7;

export interface TouchableProps extends Omit<PressableProps, "style"> {
  "aria-label": string;
  style?: StyleProp<ViewStyle>;
}

/** A pressable area that requires a label and shows that it was pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...props}
    />
  );
}

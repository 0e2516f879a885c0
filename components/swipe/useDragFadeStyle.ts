import { useWindowDimensions, type ViewStyle } from "react-native";
import {
  type AnimatedStyle,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import { COMMIT_WIDTH_FRACTION } from "@/lib/swipe";
import type { Choice } from "@/services/api/generated/types.gen";

/** Fades a view in as the card at `offsetX` is dragged toward `choice`. */
export function useDragFadeStyle(
  choice: Choice,
  offsetX: SharedValue<number>,
): AnimatedStyle<ViewStyle> {
  const commitOffsetX =
    useWindowDimensions().width * COMMIT_WIDTH_FRACTION * (choice === "A" ? -1 : 1);
  return useAnimatedStyle(() => ({
    opacity: interpolate(offsetX.get() / commitOffsetX, [0.1, 0.6], [0, 1], "clamp"),
  }));
}

import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Whether the font scale is so large that artwork and columns have to give way to text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

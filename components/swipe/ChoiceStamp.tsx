import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { TONE_COLORS } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";
import { COMMIT_WIDTH_FRACTION } from "@/lib/swipe";
import type { Choice } from "@/services/api/generated/types.gen";

interface ChoiceStampProps {
  choice: Choice;
  label: string;
  offsetX: SharedValue<number>;
}

/** The label that fades in as the card is dragged toward `choice`. */
export function ChoiceStamp({ choice, label, offsetX }: ChoiceStampProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = TONE_COLORS[choice];
  const commitOffsetX =
    useWindowDimensions().width * COMMIT_WIDTH_FRACTION * (choice === "A" ? -1 : 1);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(offsetX.get() / commitOffsetX, [0.1, 0.6], [0, 1], "clamp"),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.stamp,
        styles[choice],
        { backgroundColor: palette[background], borderColor: palette[foreground] },
        fadeStyle,
      ]}
    >
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: "absolute",
    top: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 3,
    pointerEvents: "none",
  },
  A: { right: 20, transform: [{ rotate: "9deg" }] },
  B: { left: 20, transform: [{ rotate: "-9deg" }] },
});

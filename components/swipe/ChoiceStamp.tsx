import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue } from "react-native-reanimated";

import { TONE_COLORS } from "@/components/ui/Chip";
import { MAX_FIXED_FONT_SCALE, Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";
import type { Choice } from "@/services/api/generated/types.gen";

import { useDragFadeStyle } from "./useDragFadeStyle";

interface ChoiceStampProps {
  choice: Choice;
  label: string;
  offsetX: SharedValue<number>;
}

/** The label that fades in as the card is dragged toward `choice`. */
export function ChoiceStamp({ choice, label, offsetX }: ChoiceStampProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = TONE_COLORS[choice];
  const fadeStyle = useDragFadeStyle(choice, offsetX);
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
      <Text variant="label" color={foreground} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: "absolute",
    top: SPACING.xl,
    maxWidth: "80%",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 3,
    pointerEvents: "none",
  },
  A: { right: 20, transform: [{ rotate: "9deg" }] },
  B: { left: 20, transform: [{ rotate: "-9deg" }] },
});

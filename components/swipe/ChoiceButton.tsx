import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue } from "react-native-reanimated";

import { TONE_COLORS } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { MAX_FIXED_FONT_SCALE, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACING } from "@/constants/tokens";
import { useIsCompactWindow } from "@/hooks/useIsCompactWindow";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { usePalette } from "@/hooks/usePalette";
import type { Choice } from "@/services/api/generated/types.gen";

import { useDragFadeStyle } from "./useDragFadeStyle";

const MAX_LABEL_LENGTH_WITH_ARROW = 18;

interface ChoiceButtonProps {
  choice: Choice;
  label: string;
  /** The button gains an outline as the current card is dragged to its side. */
  currentOffsetX: SharedValue<number>;
  onPress: () => void;
}

export function ChoiceButton({
  choice,
  label,
  currentOffsetX,
  onPress,
}: ChoiceButtonProps): ReactNode {
  const palette = usePalette();
  const isCompact = useIsCompactWindow();
  const isLargeText = useIsLargeText();
  const hasArrow = !isLargeText && label.length <= MAX_LABEL_LENGTH_WITH_ARROW;
  const fadeStyle = useDragFadeStyle(choice, currentOffsetX);
  const { foreground, background } = TONE_COLORS[choice];
  return (
    <Touchable
      testID={`choice-${choice}`}
      aria-label={label}
      onPress={onPress}
      style={[styles.button, styles[choice], { backgroundColor: palette[background] }]}
    >
      <Animated.View style={[styles.outline, { borderColor: palette[foreground] }, fadeStyle]} />
      {hasArrow && (
        <Icon
          name={choice === "A" ? "arrow-back" : "arrow-forward"}
          size={18}
          color={palette[foreground]}
        />
      )}
      <Text
        variant={isCompact || isLargeText ? "bodyStrong" : "label"}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 64,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  A: { flexDirection: "row" },
  B: { flexDirection: "row-reverse" },
  outline: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.card, borderWidth: 2 },
  label: { flexShrink: 1, minWidth: 0 },
});

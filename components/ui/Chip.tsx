import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import type { PaletteColor } from "@/constants/themes";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** `A` and `B` are the colours of the two choices. */
type ChipTone = "tinted" | "primary" | "outline" | "A" | "B";

export const TONE_COLORS: Record<ChipTone, { foreground: PaletteColor; background: PaletteColor }> =
  {
    tinted: { foreground: "primary", background: "surfaceTint" },
    primary: { foreground: "onPrimary", background: "primary" },
    outline: { foreground: "textSecondary", background: "surface" },
    A: { foreground: "onChoiceA", background: "choiceA" },
    B: { foreground: "onChoiceB", background: "choiceB" },
  };

interface ChipProps {
  label: string;
  tone?: ChipTone;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({ label, tone = "tinted", icon, trailingIcon }: ChipProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = TONE_COLORS[tone];
  const borderColor = palette[tone === "outline" ? "border" : background];
  return (
    <View style={[styles.chip, { backgroundColor: palette[background], borderColor }]}>
      {icon && <Icon name={icon} size={15} color={palette[foreground]} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={palette[foreground]} />}
    </View>
  );
}

interface ChipButtonProps extends ChipProps {
  onPress: () => void;
  /** Makes the chip one option of a radio group. */
  isSelected?: boolean;
  "aria-label"?: string;
}

/** A chip inside a full-size touch target. */
export function ChipButton({
  onPress,
  isSelected,
  "aria-label": ariaLabel,
  ...chipProps
}: ChipButtonProps): ReactNode {
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={ariaLabel ?? chipProps.label}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <Chip tone={isSelected ? "primary" : "tinted"} {...chipProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
  },
});

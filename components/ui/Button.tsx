import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import type { IconName } from "@/constants/icons";
import type { PaletteColor } from "@/constants/themes";
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "tinted" | "danger" | "text";

interface ButtonColors {
  foreground: PaletteColor;
  background?: PaletteColor;
  border?: PaletteColor;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: "onPrimary", background: "primary" },
  secondary: { foreground: "text", background: "surface", border: "border" },
  tinted: { foreground: "primary", background: "surfaceTint" },
  danger: { foreground: "onPrimary", background: "danger" },
  text: { foreground: "primary" },
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  return { foreground: "textSecondary", background: variant === "text" ? undefined : "border" };
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` is a 44-point pill. */
  size?: "regular" | "small";
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers where it is ambiguous alone. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isDisabled = false,
  isLoading = false,
  "aria-label": ariaLabel = label,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { foreground, background, border } = getButtonColors(variant, isDisabled);
  const isSmall = size === "small";
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        background && { backgroundColor: palette[background] },
        border && { borderWidth: 1, borderColor: palette[border] },
        style,
      ]}
    >
      {isLoading && <Spinner color={palette[foreground]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isSmall ? 16 : 20} color={palette[foreground]} />
      )}
      <Text
        variant={isSmall ? "captionStrong" : "label"}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  small: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: 14, borderRadius: RADIUS.card },
  label: { flexShrink: 1 },
});

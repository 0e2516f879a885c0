import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { PaletteColor } from "@/constants/themes";
import { type TextVariant, TYPOGRAPHY } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

// Display sizes scale less than body text, as the platforms' own type scales do.
const DISPLAY_FONT_SIZE = 25;
const MAX_DISPLAY_FONT_SCALE = 1.4;
export const MAX_FONT_SCALE = 2;
/** For bars and controls that do not scroll, and would otherwise leave the content no room. */
export const MAX_FIXED_FONT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: PaletteColor;
  align?: "left" | "center" | "right";
}

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  const typography = TYPOGRAPHY[variant];
  const isDisplaySize = typography.fontSize >= DISPLAY_FONT_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplaySize ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography, { color: palette[color], textAlign: align }, style]}
      {...props}
    />
  );
}

import { type Colord, colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

import { FREE_THEME_ID, type Palette, PRESET_PALETTES, type ThemeId } from "@/constants/themes";

extend([a11yPlugin]);

const MIN_CONTRAST_RATIO = 4.5;
const DARKEN_STEP = 0.01;

export interface ThemeChoice {
  themeId: ThemeId;
  customColor: string | null;
}

function darkenUntilReadable(color: Colord, backgrounds: string[]): string {
  const hex = color.toHex();
  const isReadable = backgrounds.every(
    (background) => colord(hex).contrast(background) >= MIN_CONTRAST_RATIO,
  );
  return isReadable ? hex : darkenUntilReadable(color.darken(DARKEN_STEP), backgrounds);
}

/** Builds a light palette around the hue of `customColor`, with every text colour at 4.5:1. */
export function deriveCustomPalette(customColor: string): Palette {
  const basePalette = PRESET_PALETTES[FREE_THEME_ID];
  const { h, s } = colord(customColor).toHsl();
  const createShade = (maxSaturation: number, lightness: number): Colord =>
    colord({ h, s: Math.min(s, maxSaturation), l: lightness });

  const background = createShade(80, 98).toHex();
  const surfaceTint = createShade(75, 94).toHex();
  const backgrounds = [background, surfaceTint, basePalette.surface];
  return {
    ...basePalette,
    background,
    surfaceTint,
    border: createShade(40, 89).toHex(),
    accent: createShade(85, 80).toHex(),
    text: darkenUntilReadable(createShade(38, 15), backgrounds),
    textSecondary: darkenUntilReadable(createShade(14, 40), backgrounds),
    primary: darkenUntilReadable(colord(customColor), backgrounds),
    success: darkenUntilReadable(colord(basePalette.success), backgrounds),
    danger: darkenUntilReadable(colord(basePalette.danger), backgrounds),
  };
}

/** The choice stays stored without premium, so that a renewal restores it. */
export function getEffectivePalette(choice: ThemeChoice, isPremium: boolean): Palette {
  if (!isPremium) return PRESET_PALETTES[FREE_THEME_ID];
  if (choice.themeId !== "custom") return PRESET_PALETTES[choice.themeId];
  return deriveCustomPalette(choice.customColor ?? PRESET_PALETTES[FREE_THEME_ID].primary);
}

export function isDarkPalette(palette: Palette): boolean {
  return colord(palette.background).isDark();
}

export function applyAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString();
}

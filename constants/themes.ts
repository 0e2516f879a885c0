export interface Palette {
  background: string;
  surface: string;
  surfaceTint: string;
  border: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  accent: string;
  success: string;
  danger: string;
  choiceA: string;
  onChoiceA: string;
  choiceB: string;
  onChoiceB: string;
}

export type PaletteColor = keyof Palette;

export const PRESET_THEME_IDS = ["rose", "midnight", "ocean", "sunset", "forest"] as const;
export type PresetThemeId = (typeof PRESET_THEME_IDS)[number];
export type ThemeId = PresetThemeId | "custom";

export const FREE_THEME_ID = "rose";

// Blue and amber rather than red and green, because neither choice is wrong.
const LIGHT_CHOICE_COLORS = {
  choiceA: "#E4E9FC",
  onChoiceA: "#3A4BA6",
  choiceB: "#FFEBC2",
  onChoiceB: "#7F4D00",
};
const DARK_CHOICE_COLORS = {
  choiceA: "#3A4BA6",
  onChoiceA: "#E4E9FC",
  choiceB: "#7F4D00",
  onChoiceB: "#FFEBC2",
};

export const PRESET_PALETTES: Record<PresetThemeId, Palette> = {
  rose: {
    background: "#FFF6F7",
    surface: "#FFFFFF",
    surfaceTint: "#FDE8EE",
    border: "#F1DDE3",
    text: "#35182F",
    textSecondary: "#73596B",
    primary: "#BC2C5E",
    onPrimary: "#FFFFFF",
    accent: "#F9B9A2",
    success: "#1B7554",
    danger: "#B92B3D",
    ...LIGHT_CHOICE_COLORS,
  },
  midnight: {
    background: "#14112A",
    surface: "#201C3D",
    surfaceTint: "#2E2757",
    border: "#352F5E",
    text: "#F5F1FF",
    textSecondary: "#B3ABD4",
    primary: "#B9A2FF",
    onPrimary: "#1B1240",
    accent: "#F59EC4",
    success: "#6FDDB0",
    danger: "#FF95A3",
    ...DARK_CHOICE_COLORS,
  },
  ocean: {
    background: "#F2F9FC",
    surface: "#FFFFFF",
    surfaceTint: "#DFF0F8",
    border: "#D5E6EF",
    text: "#122C3D",
    textSecondary: "#4B6676",
    primary: "#0F6A9A",
    onPrimary: "#FFFFFF",
    accent: "#8EDAD8",
    success: "#1B7554",
    danger: "#B92B3D",
    ...LIGHT_CHOICE_COLORS,
  },
  sunset: {
    background: "#FFF7EF",
    surface: "#FFFFFF",
    surfaceTint: "#FFE9D7",
    border: "#F3DFCD",
    text: "#3A1E17",
    textSecondary: "#775A4E",
    primary: "#B0421A",
    onPrimary: "#FFFFFF",
    accent: "#FFC65C",
    success: "#1B7554",
    danger: "#B92B3D",
    ...LIGHT_CHOICE_COLORS,
  },
  forest: {
    background: "#F3F9F3",
    surface: "#FFFFFF",
    surfaceTint: "#E0F0E3",
    border: "#D6E6D8",
    text: "#152E22",
    textSecondary: "#4D6858",
    primary: "#226E4A",
    onPrimary: "#FFFFFF",
    accent: "#C9DE8A",
    success: "#1B7554",
    danger: "#B92B3D",
    ...LIGHT_CHOICE_COLORS,
  },
};

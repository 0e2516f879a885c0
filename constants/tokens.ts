import type { TextStyle } from "react-native";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = {
  field: 16,
  button: 18,
  card: 22,
  dialog: 28,
  sheet: 30,
  pill: 999,
} as const;

export const SCREEN_PADDING = 16;
export const BUTTON_HEIGHT = 54;
export const MIN_TOUCH_SIZE = 44;

export const FONT_FAMILY = {
  serif: "Fraunces_700Bold",
  regular: "Nunito_600SemiBold",
  bold: "Nunito_800ExtraBold",
} as const;

export const TYPOGRAPHY = {
  hero: { fontFamily: FONT_FAMILY.serif, fontSize: 54, lineHeight: 66 },
  figure: { fontFamily: FONT_FAMILY.serif, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: FONT_FAMILY.serif, fontSize: 28, lineHeight: 35 },
  question: { fontFamily: FONT_FAMILY.serif, fontSize: 25, lineHeight: 32 },
  heading: { fontFamily: FONT_FAMILY.serif, fontSize: 20, lineHeight: 26 },
  label: { fontFamily: FONT_FAMILY.bold, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONT_FAMILY.bold, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Colours that belong to the artwork and are the same in every theme. */
export const BRAND_COLORS = {
  self: "#F2604F",
  selfTint: "#FFE0D3",
  partner: "#9468DB",
  partnerTint: "#EBDFFB",
  ink: "#35182F",
  plum: "#612549",
  violet: "#4A1B5E",
  rose: "#BC2C5E",
  gold: "#FFD98A",
  onArtwork: "#FFFFFF",
  scrim: "rgba(12, 5, 22, 0.6)",
  scrimTransparent: "rgba(12, 5, 22, 0)",
} as const;

export const SHADOW = {
  card: "0 4px 14px rgba(53, 24, 47, 0.05)",
  raised: "0 12px 28px rgba(53, 24, 47, 0.16)",
} as const;

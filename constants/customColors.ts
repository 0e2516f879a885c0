export const SUGGESTED_COLORS = [
  { name: "violet", color: "#7445D6" },
  { name: "blue", color: "#2B5BD7" },
  { name: "teal", color: "#0B7A75" },
  { name: "red", color: "#C62F2F" },
  { name: "fuchsia", color: "#B525A0" },
] as const;

export const DEFAULT_CUSTOM_COLOR = SUGGESTED_COLORS[0].color;

/** The custom theme's swatch until the user has picked a colour. */
export const SPECTRUM_COLORS = ["#9468DB", "#EF5673", "#FFC65C", "#5CBF8F", "#4F9FDB"] as const;

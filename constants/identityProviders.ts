/** Gives a secondary button the colours that each provider's branding rules prescribe. */
export const PROVIDER_PALETTE_OVERRIDES = {
  apple: { text: "#FFFFFF", surface: "#000000", border: "#000000" },
  google: { text: "#1F1F1F", surface: "#FFFFFF", border: "#747775" },
} as const;

import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { BRAND_COLORS } from "@/constants/tokens";

/** Darkens the bottom of a poster, so that a white title is readable on any artwork. */
export function PosterScrim(): ReactNode {
  return (
    <LinearGradient
      colors={[BRAND_COLORS.scrimTransparent, BRAND_COLORS.scrim]}
      locations={[0.68, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}

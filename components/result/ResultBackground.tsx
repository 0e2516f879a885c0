import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { usePalette } from "@/hooks/usePalette";

export function ResultBackground(): ReactNode {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette.surfaceTint, palette.background]}
      locations={[0, 0.4]}
      style={StyleSheet.absoluteFill}
    />
  );
}

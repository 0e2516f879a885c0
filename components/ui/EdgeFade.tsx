import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { usePalette } from "@/hooks/usePalette";
import { applyAlpha } from "@/lib/palette";

/** Fades scrolling content into the background above a bottom bar. */
export function EdgeFade({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { background } = usePalette();
  return (
    <LinearGradient colors={[applyAlpha(background, 0), background]} style={[styles.fade, style]} />
  );
}

const styles = StyleSheet.create({
  fade: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
});

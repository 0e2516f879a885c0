import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADIUS } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

interface ProgressBarProps {
  label: string;
  /** From 0 to 100. */
  percent: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, percent, style }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: palette.surfaceTint }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: palette.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADIUS.pill },
});

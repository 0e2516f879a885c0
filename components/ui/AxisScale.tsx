import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

import { Text } from "./Text";

const TRACK_HEIGHT = 8;
const MARKER_SIZE = 18;

interface AxisScaleProps {
  lowPole: string;
  highPole: string;
  /** From 0 (`lowPole`) to 1 (`highPole`). */
  position: number;
}

export function AxisScale({ lowPole, highPole, position }: AxisScaleProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const highPercent = Math.round(position * 100);
  const label = t("common.axisLabel", {
    lowPole,
    highPole,
    highPercent,
    lowPercent: 100 - highPercent,
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.container}>
      <View style={styles.poles}>
        <Text variant="caption" color="textSecondary" style={styles.pole}>
          {lowPole}
        </Text>
        <Text variant="caption" color="textSecondary" align="right" style={styles.pole}>
          {highPole}
        </Text>
      </View>
      <View style={[styles.track, { backgroundColor: palette.surfaceTint }]}>
        <View style={{ flexGrow: position }} />
        <View
          style={[
            styles.marker,
            { backgroundColor: palette.primary, borderColor: palette.surface },
          ]}
        />
        <View style={{ flexGrow: 1 - position }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  poles: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.md },
  pole: { flex: 1 },
  track: {
    height: TRACK_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.pill,
  },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: RADIUS.pill, borderWidth: 2 },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import { useCountUp } from "@/hooks/useCountUp";
import { usePalette } from "@/hooks/usePalette";

const SIZE = 160;
const STROKE_WIDTH = 14;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

export function ScoreRing({ percent, label }: { percent: number; label: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const displayedPercent = useCountUp(percent);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t("common.percent", { value: percent })} ${label}`}
      style={styles.container}
    >
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...CIRCLE} fill={palette.surface} stroke={palette.border} />
        {displayedPercent > 0 && (
          <Circle
            {...CIRCLE}
            fill="none"
            stroke={palette.primary}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * displayedPercent) / 100, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text variant="figure" maxFontSizeMultiplier={1}>
        {t("common.percent", { value: Math.round(displayedPercent) })}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  label: { marginTop: -4 },
});

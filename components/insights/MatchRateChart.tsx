import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Polygon, Polyline } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import { usePalette } from "@/hooks/usePalette";
import { calculateChartPoints } from "@/lib/chartPoints";
import { formatPastDay } from "@/lib/dates";
import type { MatchRatePoint } from "@/services/api/generated/types.gen";

const CHART_HEIGHT = 84;
const MARKER_RADIUS = 6;

export function MatchRateChart({ series }: { series: MatchRatePoint[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const [width, setWidth] = useState(0);

  const points = calculateChartPoints(series, {
    width,
    height: CHART_HEIGHT,
    padding: MARKER_RADIUS,
  });
  const [firstPoint] = points;
  const lastPoint = points[points.length - 1];
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) {
    return (
      <Text variant="caption" color="textSecondary">
        {t("insights.matchRate.singleDay")}
      </Text>
    );
  }

  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(" ");
  const areaPoints = `${firstPoint.x},${CHART_HEIGHT} ${linePoints} ${lastPoint.x},${CHART_HEIGHT}`;
  const firstDay = formatPastDay(parseISO(firstPoint.date), new Date(), language, t);
  const lastDay = formatPastDay(parseISO(lastPoint.date), new Date(), language, t);
  return (
    <View
      accessible
      role="img"
      aria-label={t("insights.matchRate.chartLabel", {
        firstDay,
        lastDay,
        firstPercent: firstPoint.matchPercent,
        lastPercent: lastPoint.matchPercent,
      })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Polygon points={areaPoints} fill={palette.surfaceTint} />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={palette.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={MARKER_RADIUS} fill={palette.primary} />
      </Svg>
      <View style={styles.axis}>
        <Text variant="tab" color="textSecondary">
          {firstDay}
        </Text>
        <Text variant="tab" color="textSecondary">
          {lastDay}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: MARKER_RADIUS,
    paddingTop: SPACING.xs,
  },
});

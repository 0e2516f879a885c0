interface DailyRate {
  /** An ISO calendar date. */
  date: string;
  matchPercent: number;
}

interface ChartFrame {
  width: number;
  height: number;
  padding: number;
}

/**
 * Positions `series` inside a frame, with x proportional to the date. The y axis always spans
 * 0 to 100%, because an axis fitted to the data would draw a small dip as a collapse.
 */
export function calculateChartPoints(
  series: DailyRate[],
  { width, height, padding }: ChartFrame,
): (DailyRate & { x: number; y: number })[] {
  const timesMs = series.map(({ date }) => Date.parse(date));
  const startMs = Math.min(...timesMs);
  const durationMs = Math.max(...timesMs) - startMs;
  return series.map((rate) => {
    const elapsedFraction = durationMs > 0 ? (Date.parse(rate.date) - startMs) / durationMs : 1;
    return {
      ...rate,
      x: padding + elapsedFraction * (width - 2 * padding),
      y: padding + (1 - rate.matchPercent / 100) * (height - 2 * padding),
    };
  });
}

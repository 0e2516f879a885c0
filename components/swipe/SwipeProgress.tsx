import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

interface SwipeProgressProps {
  label: string;
  answerCount: number;
  questionCount: number;
}

export function SwipeProgress({
  label,
  answerCount,
  questionCount,
}: SwipeProgressProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={questionCount}
      aria-valuenow={answerCount}
      style={styles.row}
    >
      {Array.from({ length: questionCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < answerCount ? palette.primary : palette.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.xs, paddingHorizontal: SCREEN_PADDING, paddingTop: 6 },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill },
});

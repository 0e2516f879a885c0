import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TONE_COLORS } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING, TYPOGRAPHY } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import { usePalette } from "@/hooks/usePalette";
import { getChoiceLabel, type QuizSession } from "@/services/quizSessions/quizSession";

export function TallyBar({ session }: { session: QuizSession }): ReactNode {
  const palette = usePalette();
  const language = useLanguage();
  const counts = { A: session.choiceACount, B: session.choiceBCount };
  return (
    <View style={styles.bar}>
      {(["A", "B"] as const).map((choice) => (
        <View
          key={choice}
          style={[
            styles.segment,
            { flexGrow: counts[choice], backgroundColor: palette[TONE_COLORS[choice].background] },
          ]}
        >
          <Text
            variant="captionStrong"
            color={TONE_COLORS[choice].foreground}
            align={choice === "A" ? "left" : "right"}
          >
            <Text variant="heading" color={TONE_COLORS[choice].foreground} style={styles.count}>
              {counts[choice]}{" "}
            </Text>
            {getChoiceLabel(session.quiz, choice)[language]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 3, borderRadius: RADIUS.field, overflow: "hidden" },
  count: { fontSize: 17, lineHeight: TYPOGRAPHY.captionStrong.lineHeight, letterSpacing: 1 },
  segment: {
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
  },
});

import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TONE_COLORS } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import { usePalette } from "@/hooks/usePalette";
import type { Choice, QuizSummary } from "@/services/api/generated/types.gen";
import { getChoiceLabel } from "@/services/quizSessions/quizSession";

// The second tap of a double tap would otherwise answer a card that the user has not read.
const DOUBLE_TAP_INTERVAL_MS = 300;

interface ChoiceButtonsProps {
  quiz: QuizSummary;
  onChoose: (choice: Choice) => void;
}

export function ChoiceButtons({ quiz, onChoose }: ChoiceButtonsProps): ReactNode {
  const palette = usePalette();
  const language = useLanguage();
  const [isDebouncing, setIsDebouncing] = useState(false);

  useEffect(() => {
    if (!isDebouncing) return;
    const timer = setTimeout(() => setIsDebouncing(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isDebouncing]);

  function handlePress(choice: Choice): void {
    setIsDebouncing(true);
    onChoose(choice);
  }

  return (
    <View style={[styles.row, isDebouncing && styles.debouncing]}>
      {(["A", "B"] as const).map((choice) => {
        const label = getChoiceLabel(quiz, choice)[language];
        const { foreground, background } = TONE_COLORS[choice];
        return (
          <Touchable
            key={choice}
            testID={`choice-${choice}`}
            aria-label={label}
            onPress={() => handlePress(choice)}
            style={[styles.button, styles[choice], { backgroundColor: palette[background] }]}
          >
            <Icon
              name={choice === "A" ? "arrow-back" : "arrow-forward"}
              size={18}
              color={palette[foreground]}
            />
            <Text
              variant="label"
              color={foreground}
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
  debouncing: { pointerEvents: "none" },
  button: {
    flex: 1,
    minHeight: 64,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  A: { flexDirection: "row" },
  B: { flexDirection: "row-reverse" },
  label: { flexShrink: 1 },
});

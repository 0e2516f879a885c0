import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import type { Choice, QuizSummary } from "@/services/api/generated/types.gen";
import { getChoiceLabel } from "@/services/quizSessions/quizSession";

import { ChoiceButton } from "./ChoiceButton";

// The second tap of a double tap would otherwise answer a card that the user has not read.
const DOUBLE_TAP_INTERVAL_MS = 300;

interface ChoiceButtonsProps {
  quiz: QuizSummary;
  currentOffsetX: SharedValue<number>;
  onChoose: (choice: Choice) => void;
}

export function ChoiceButtons({ quiz, currentOffsetX, onChoose }: ChoiceButtonsProps): ReactNode {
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
    <View
      // Otherwise each change of `pointerEvents` reattaches the buttons, which drops screen reader focus.
      collapsable={false}
      style={[styles.row, isDebouncing && styles.debouncing]}
    >
      {(["A", "B"] as const).map((choice) => (
        <ChoiceButton
          key={choice}
          choice={choice}
          label={getChoiceLabel(quiz, choice)[language]}
          currentOffsetX={currentOffsetX}
          onPress={() => handlePress(choice)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
  debouncing: { pointerEvents: "none" },
});

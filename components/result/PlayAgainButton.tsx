import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { SPACING } from "@/constants/tokens";
import type { QuizSummary } from "@/services/api/generated/types.gen";

/** Leads back to the quiz's intro. A custom quiz is played once, so it leads to the editor. */
export function PlayAgainButton({ quiz }: { quiz: QuizSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCustom = quiz.kind === "custom";
  const action = isCustom
    ? StackActions.popTo("CustomQuizEditor")
    : StackActions.popTo("QuizIntro", { quizId: quiz.id });
  return (
    <Button
      variant="secondary"
      label={t(isCustom ? "result.writeQuiz" : "result.playAgain")}
      onPress={() => navigation.dispatch(action)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});

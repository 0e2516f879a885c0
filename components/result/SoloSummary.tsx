import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PosterScene } from "@/components/quiz/PosterScene";
import { Headline } from "@/components/ui/Headline";
import { RADIUS } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import { getChoiceLabel, type QuizSession } from "@/services/quizSessions/quizSession";

export function SoloSummary({ session }: { session: QuizSession }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { quiz, choiceACount, choiceBCount } = session;

  function getTitle(): string {
    if (choiceACount === choiceBCount) return t("result.solo.even");
    const label = getChoiceLabel(quiz, choiceACount > choiceBCount ? "A" : "B")[language];
    return t(choiceACount === 0 || choiceBCount === 0 ? "result.solo.all" : "result.solo.mostly", {
      label,
    });
  }

  return (
    <>
      <PosterScene quiz={quiz} style={styles.poster} />
      <Headline title={getTitle()} message={t("result.solo.privacy")} />
    </>
  );
}

const styles = StyleSheet.create({
  poster: { width: "100%", aspectRatio: 4 / 3, borderRadius: RADIUS.sheet },
});

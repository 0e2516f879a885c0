import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLanguage } from "@/hooks/useLanguage";
import { getScoreKind, type QuizSession } from "@/services/quizSessions/quizSession";

import { ShareResultButton } from "./ShareResultButton";

/** Shares a shared session's percentage, or a solo session's tally. */
export function ShareSessionButton({ session }: { session: QuizSession }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { quiz, result } = session;
  if (result) {
    return (
      <ShareResultButton
        quiz={quiz}
        scoreText={t("common.percent", { value: result.matchPercent })}
        scoreLabel={t(`result.${getScoreKind(session)}.scoreLabel`)}
      />
    );
  }
  return (
    <ShareResultButton
      quiz={quiz}
      scoreText={`${session.choiceACount} · ${session.choiceBCount}`}
      scoreLabel={`${quiz.labelA[language]} · ${quiz.labelB[language]}`}
    />
  );
}

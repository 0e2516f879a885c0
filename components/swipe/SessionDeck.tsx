import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { usePartnerName } from "@/hooks/useHome";
import { useLanguage } from "@/hooks/useLanguage";
import { useReportContent } from "@/hooks/useReportContent";
import { useSessionAnswers } from "@/hooks/useSessionAnswers";
import { useSystemBackHandler } from "@/hooks/useSystemBackHandler";
import type { QuizSession } from "@/services/quizSessions/quizSession";

import { SwipeDeck } from "./SwipeDeck";

export function SessionDeck({
  session,
  onClose,
}: {
  session: QuizSession;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = usePartnerName();
  const reportContent = useReportContent();
  const { choices, addAnswer, undoAnswer } = useSessionAnswers(session);
  useSystemBackHandler(choices.length > 0 && !session.hasFinished, undoAnswer);

  function getReminder(): string | undefined {
    if (session.mode === "guess")
      return t(session.isGuesser ? "play.swipe.guessReminder" : "play.swipe.guessedReminder", {
        name,
      });
    return session.mode === "custom" ? t("play.swipe.customReminder", { name }) : undefined;
  }

  return (
    <SwipeDeck
      title={session.mode === "daily" ? t("common.modes.daily") : session.quiz.title[language]}
      quiz={session.quiz}
      questions={session.questions}
      choices={choices}
      reminder={getReminder()}
      onAnswer={addAnswer}
      onUndo={undoAnswer}
      onClose={onClose}
    >
      {session.mode === "custom" && (
        <IconButton
          icon="flag-outline"
          label={t("result.report.customQuiz.action")}
          onPress={() => reportContent({ kind: "customQuiz", subjectId: session.quiz.id })}
        />
      )}
    </SwipeDeck>
  );
}

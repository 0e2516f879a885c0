import { useTranslation } from "react-i18next";

import type { AnswerSubmission, Choice } from "@/services/api/generated/types.gen";
import { findLocalSession, saveSessionProgress } from "@/services/quizSessions/localSessions";
import { type QuizSession, replaceAnswers } from "@/services/quizSessions/quizSession";

import { useToast } from "./useToast";
import { useUserData } from "./useUserData";

interface SessionAnswers {
  /** One choice per answered card, in card order. */
  choices: Choice[];
  addAnswer: (questionId: string, choice: Choice) => void;
  undoAnswer: () => void;
}

export function useSessionAnswers(session: QuizSession): SessionAnswers {
  const { t } = useTranslation();
  const showToast = useToast();
  const userData = useUserData();

  function saveAnswers(answers: AnswerSubmission[]): void {
    // A second input before the next render was aimed at a card that is no longer the current one.
    const latestSession = findLocalSession(userData, session.id) ?? session;
    if (latestSession.myAnswers.length !== session.myAnswers.length || session.hasFinished) return;

    saveSessionProgress(userData, replaceAnswers(session, answers, new Date())).catch(() =>
      showToast(t("play.swipe.saveFailed"), "error"),
    );
  }

  const { myAnswers } = session;
  return {
    choices: myAnswers.map((answer) => answer.choice),
    addAnswer: (questionId, choice) =>
      saveAnswers([...myAnswers, { questionId, choice, answeredAt: new Date().toISOString() }]),
    undoAnswer: () => saveAnswers(myAnswers.slice(0, -1)),
  };
}

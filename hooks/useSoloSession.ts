import { randomUUID } from "expo-crypto";

import { sortNewestFirst } from "@/lib/sorting";
import type { BankQuiz } from "@/services/api/generated/types.gen";
import { saveSessionProgress } from "@/services/quizSessions/localSessions";
import { createSoloSession, type QuizSession } from "@/services/quizSessions/quizSession";

import { useDrawQuestions } from "./useDrawQuestions";
import { usePersistentMap } from "./usePersistentMap";
import { useUserData } from "./useUserData";

/** The solo sessions that were started on this device and not finished, newest first. */
export function useUnfinishedSoloSessions(): QuizSession[] {
  const sessions = usePersistentMap(useUserData().unfinishedSessions);
  return sortNewestFirst(sessions.values()).filter((session) => session.mode === "solo");
}

/** Returns a function that creates a solo session of `quiz` on the device. */
export function useStartSoloSession(quiz: BankQuiz): () => QuizSession {
  const userData = useUserData();
  const drawQuestions = useDrawQuestions(quiz);
  return () => {
    const session = createSoloSession(randomUUID(), quiz, drawQuestions(), new Date());
    void saveSessionProgress(userData, session);
    return session;
  };
}

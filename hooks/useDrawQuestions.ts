import { useQuery } from "@tanstack/react-query";

import { QUESTIONS_PER_SESSION, RECENT_SESSION_COUNT } from "@/constants/limits";
import { selectQuestions } from "@/lib/questionSelection";
import { sortNewestFirst } from "@/lib/sorting";
import { listRecentSessions } from "@/services/api/generated/sdk.gen";
import type { BankQuestion, BankQuiz } from "@/services/api/generated/types.gen";
import { QUERY_KEYS } from "@/services/api/queryKeys";

import { useUserData } from "./useUserData";

/**
 * Returns a function that draws a session's questions without waiting for the network. It avoids
 * this device's recent draws, and those of the user's other recent sessions if they have loaded.
 */
export function useDrawQuestions(quiz: BankQuiz): () => BankQuestion[] {
  const { recentDraws } = useUserData();
  const { data: serverDraws = [] } = useQuery({
    queryKey: [...QUERY_KEYS.recentSessions, quiz.id],
    queryFn: async () => (await listRecentSessions({ path: { quiz_id: quiz.id } })).data.items,
  });

  return () => {
    const deviceDraws = recentDraws.get(quiz.id) ?? [];
    const recentQuestionIds = sortNewestFirst([...deviceDraws, ...serverDraws]).map(
      (draw) => draw.questionIds,
    );
    const questions = selectQuestions(
      quiz.questions,
      recentQuestionIds,
      QUESTIONS_PER_SESSION,
      Math.random,
    );

    const draw = {
      createdAt: new Date().toISOString(),
      questionIds: questions.map((question) => question.id),
    };
    void recentDraws.set(quiz.id, [draw, ...deviceDraws].slice(0, RECENT_SESSION_COUNT));
    return questions;
  };
}

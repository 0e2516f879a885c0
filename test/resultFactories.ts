import type { Comparison } from "@/services/api/generated/types.gen";
import type { QuizSession } from "@/services/quizSessions/quizSession";

import { buildSession } from "./factories";

function buildComparison(number: number, overrides: Partial<Comparison> = {}): Comparison {
  return {
    questionId: `question-${number}`,
    myChoice: "A",
    partnerChoice: "A",
    isMatch: true,
    isNewMatch: false,
    discussedAt: null,
    notes: [],
    ...overrides,
  };
}

/** A complete couple session with one mismatch, on question 1, and one new match, on question 2. */
export function buildCompleteSession(
  overrides: Partial<QuizSession> = {},
  mismatchOverrides: Partial<Comparison> = {},
): QuizSession {
  const comparisons = [
    buildComparison(1, { partnerChoice: "B", isMatch: false, ...mismatchOverrides }),
    buildComparison(2, { isNewMatch: true }),
    buildComparison(3),
  ];
  const result = { matchCount: 2, questionCount: 3, matchPercent: 67, comparisons };
  return buildSession(
    { mode: "couple", state: "complete", hasSeenResult: true, result, ...overrides },
    "AAA",
  );
}

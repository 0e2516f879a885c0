import type { InboxItem, Insights, SessionSummary } from "@/services/api/generated/types.gen";

import { buildBank, buildQuiz, buildSession } from "./factories";

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildTitledQuiz(title: string) {
  return buildQuiz({ id: title.toLowerCase(), title: { en: title, tr: title } });
}

/** A couple request from the partner that the user has not answered. */
export function buildInboxItem(overrides: Partial<InboxItem> = {}): InboxItem {
  return {
    ...buildSession({ mode: "couple", isInitiator: false }),
    group: "yourTurn",
    ...overrides,
  };
}

/** A couple session that was completed today. */
export function buildHistoryItem(overrides: Partial<SessionSummary> = {}): SessionSummary {
  return { ...buildSession({}, "AAB"), mode: "couple", matchPercent: 67, ...overrides };
}

export function buildEmptyInsights(overrides: Partial<Insights> = {}): Insights {
  return {
    traitAxes: [],
    suggestedQuiz: buildTitledQuiz("Money"),
    matchPercent: null,
    quizCount: 0,
    series: [],
    categories: [],
    ownGuesses: null,
    partnerGuesses: null,
    undiscussedCount: 0,
    undiscussedMismatches: [],
    ...overrides,
  };
}

export function buildInsights(overrides: Partial<Insights> = {}): Insights {
  const { tag, ...trait } = buildBank().traits[0];
  const quiz = buildQuiz();
  return buildEmptyInsights({
    traitAxes: [{ ...trait, traitTag: tag, position: 0.8, answerCount: 5 }],
    matchPercent: 74,
    quizCount: 18,
    series: [
      { date: "2020-03-01", matchPercent: 60 },
      { date: "2020-03-09", matchPercent: 80 },
    ],
    categories: [{ quiz: buildTitledQuiz("Romance"), matchPercent: 90, quizCount: 2 }],
    ownGuesses: { matchPercent: 85, quizCount: 2 },
    undiscussedCount: 1,
    undiscussedMismatches: [
      {
        sessionId: "session",
        questionId: quiz.questions[0].id,
        questionText: quiz.questions[0].text,
        quizTitle: quiz.title,
        completedAt: new Date().toISOString(),
      },
    ],
    ...overrides,
  });
}

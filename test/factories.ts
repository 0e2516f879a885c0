import type {
  Bank,
  BankQuestion,
  BankQuiz,
  Choice,
  Home,
  Me,
} from "@/services/api/generated/types.gen";
import {
  createSoloSession,
  type QuizSession,
  replaceAnswers,
} from "@/services/quizSessions/quizSession";

const ONE_WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: "maya",
    email: "maya@example.com",
    displayName: "Maya",
    language: "en",
    themeId: "rose",
    effectiveThemeId: "rose",
    customColor: null,
    timeZone: "UTC",
    isPremium: false,
    premiumUntil: null,
    disclaimerAcceptedAt: "2027-01-01T00:00:00Z",
    createdAt: "2027-01-01T00:00:00Z",
    ...overrides,
  };
}

export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    me: buildMe(),
    linkStatus: "notLinked",
    couple: null,
    invitation: null,
    yourTurnCount: 0,
    yourTurnSessions: [],
    daily: null,
    unseenBadges: [],
    hasCouplePhoto: false,
    ...overrides,
  };
}

export function buildLinkedHome(overrides: Partial<Home> = {}): Home {
  return buildHome({
    linkStatus: "linked",
    couple: { id: "couple", partnerName: "Deniz" },
    daily: {
      sessionId: null,
      status: "yourTurn",
      partnerHasFinished: false,
      matchPercent: null,
      streakDays: 0,
      dayEndsAt: "2100-01-01T00:00:00Z",
    },
    ...overrides,
  });
}

function buildQuestion(number: number): BankQuestion {
  return {
    id: `question-${number}`,
    text: { en: `Question ${number}`, tr: `Soru ${number}` },
    traitTag: "privacy",
    highPoleChoice: "B",
    discussionPrompt: { en: `Prompt ${number}`, tr: `Konu ${number}` },
  };
}

export function buildQuiz(overrides: Partial<BankQuiz> = {}, questionCount = 3): BankQuiz {
  return {
    id: "trust",
    slug: "trust",
    kind: "category",
    title: { en: "Trust", tr: "Güven" },
    description: { en: "About trust", tr: "Güven üzerine" },
    labelA: { en: "Not okay", tr: "Bana uymaz" },
    labelB: { en: "Fine by me", tr: "Bana uyar" },
    headingA: null,
    headingB: null,
    posterUrl: null,
    questions: Array.from({ length: questionCount }, (_, index) => buildQuestion(index + 1)),
    ...overrides,
  };
}

export function buildBank(quizzes = [buildQuiz()]): Bank {
  const privacyTrait = {
    tag: "privacy",
    name: { en: "Privacy", tr: "Mahremiyet" },
    lowPole: { en: "Shares everything", tr: "Her şeyi paylaşır" },
    highPole: { en: "Keeps some privacy", tr: "Özel alan ister" },
  };
  return { quizzes, traits: [privacyTrait] };
}

/** A three-question session, solo by default, with one answer per letter of `choices`. */
export function buildSession(overrides: Partial<QuizSession> = {}, choices = ""): QuizSession {
  const quiz = buildQuiz();
  const now = new Date();
  const expiresAt = new Date(now.getTime() + ONE_WEEK_MS).toISOString();
  const session = {
    ...createSoloSession("session", quiz, quiz.questions, now),
    expiresAt,
    ...overrides,
  };
  const answers = Array.from(choices, (choice, index) => ({
    questionId: session.questionIds[index],
    choice: choice as Choice,
  }));
  return { ...replaceAnswers(session, answers, now), ...overrides };
}

import { tallyChoices } from "@/lib/scoring";
import type {
  AnswerSubmission,
  BankQuiz,
  Choice,
  QuizSummary,
  SessionDetails,
  SessionQuestion,
} from "@/services/api/generated/types.gen";

/** A session as the device holds it: the server's shape, with the time of each local answer. */
export interface QuizSession extends SessionDetails {
  myAnswers: AnswerSubmission[];
}

export interface AnsweredQuestion {
  question: SessionQuestion;
  choice: Choice;
}

/** What a match means: the same answer, or a correct prediction. */
export type ScoreKind = "couple" | "guess";

export function createSoloSession(
  id: string,
  quiz: BankQuiz,
  questions: SessionQuestion[],
  now: Date,
): QuizSession {
  const { slug, kind, title, labelA, labelB, posterUrl } = quiz;
  return {
    id,
    mode: "solo",
    state: "pending",
    quiz: { id: quiz.id, slug, kind, title, labelA, labelB, posterUrl },
    questions,
    questionIds: questions.map((question) => question.id),
    questionCount: questions.length,
    myAnswers: [],
    choiceACount: 0,
    choiceBCount: 0,
    isInitiator: true,
    isGuesser: false,
    hasFinished: false,
    partnerHasFinished: false,
    hasSeenResult: false,
    canRemind: false,
    matchPercent: null,
    result: null,
    createdAt: now.toISOString(),
    // Never read: a solo session does not expire on the device.
    expiresAt: now.toISOString(),
    completedAt: null,
  };
}

/** Returns `session` with `myAnswers`, and with the fields that the server derives from them. */
export function replaceAnswers(
  session: QuizSession,
  myAnswers: AnswerSubmission[],
  now: Date,
): QuizSession {
  const hasFinished = myAnswers.length === session.questionCount;
  const tally = tallyChoices(myAnswers.map((answer) => answer.choice));
  const updatedSession = { ...session, ...tally, myAnswers, hasFinished };
  if (!hasFinished) return updatedSession;
  if (session.mode !== "solo") return { ...updatedSession, state: "waitingPartner" };
  return { ...updatedSession, state: "complete", completedAt: now.toISOString() };
}

export function getScoreKind(session: QuizSession): ScoreKind {
  return session.mode === "guess" ? "guess" : "couple";
}

export function getChoiceLabel(quiz: QuizSummary, choice: Choice): QuizSummary["labelA"] {
  return choice === "A" ? quiz.labelA : quiz.labelB;
}

/** The user's answers with their questions, in card order. */
export function listAnsweredQuestions(session: QuizSession): AnsweredQuestion[] {
  return session.questions.flatMap((question) => {
    const answer = session.myAnswers.find(({ questionId }) => questionId === question.id);
    return answer ? [{ question, choice: answer.choice }] : [];
  });
}

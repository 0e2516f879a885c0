import type { ValidCustomQuiz } from "@/lib/customQuizSchema";
import type { CustomQuizCreate, SessionDetails } from "@/services/api/generated/types.gen";

import { buildQuiz, buildSession } from "./factories";
import { mockApi } from "./mockApi";

export function buildCustomQuizValues(questionCount = 3): ValidCustomQuiz {
  return {
    title: "Our trip",
    labelA: "No",
    labelB: "Yes",
    questions: Array.from({ length: questionCount }, (_, index) => ({
      text: `Idea ${index + 1}`,
      choice: "A",
    })),
  };
}

function localizeText(text: string) {
  return { en: text.trim(), tr: text.trim() };
}

function buildCustomSession({ id, title, labelA, labelB, questions }: CustomQuizCreate) {
  return buildSession({
    id,
    mode: "custom",
    quiz: buildQuiz({
      title: localizeText(title),
      labelA: localizeText(labelA),
      labelB: localizeText(labelB),
    }),
    questions: questions.map(({ text }, index) => ({
      id: String(index),
      text: localizeText(text),
      traitTag: null,
      highPoleChoice: null,
      discussionPrompt: null,
    })),
    myAnswers: questions.map(({ choice }, index) => ({ questionId: String(index), choice })),
  });
}

/** Answers `POST /custom-quizzes` as the server does: a repeated id returns the first quiz. */
export function mockCustomQuizEndpoint() {
  const sessionsById = new Map<string, SessionDetails>();
  let shouldDropResponse = false;

  mockApi.onPost("/custom-quizzes").reply((request) => {
    const body = JSON.parse(request.data);
    if (!sessionsById.has(body.id)) sessionsById.set(body.id, buildCustomSession(body));
    if (!shouldDropResponse) return [200, sessionsById.get(body.id)];
    shouldDropResponse = false;
    return [502];
  });

  return {
    listTitles: () => Array.from(sessionsById.values(), (session) => session.quiz.title.en),
    dropNextResponse() {
      shouldDropResponse = true;
    },
  };
}

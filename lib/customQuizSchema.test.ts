import { CUSTOM_QUIZ_LIMITS } from "@/constants/limits";
import { cases, limits } from "@/test-cases/custom_quiz_limits.json";

import { customQuizSchema } from "./customQuizSchema";

function getCausesByField(quiz, choice) {
  const questions = quiz.questions.map((text) => ({ text, choice }));
  const issues = customQuizSchema.safeParse({ ...quiz, questions }).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join("."), message]));
}

it("has the server's limits", () => {
  expect(CUSTOM_QUIZ_LIMITS).toEqual(limits);
});

it.each(cases)("$name", ({ quiz, expectedErrors }) => {
  expect(getCausesByField(quiz, "A")).toEqual(expectedErrors);
});

it("refuses a question without the author's answer", () => {
  expect(getCausesByField(cases[0].quiz, null)).toMatchObject({ "questions.0.choice": "required" });
});

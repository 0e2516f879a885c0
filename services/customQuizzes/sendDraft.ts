import { randomUUID } from "expo-crypto";

import type { CustomQuizValues, ValidCustomQuiz } from "@/lib/customQuizSchema";
import { hasErrorCode } from "@/services/api/ApiError";
import { sendCustomQuiz } from "@/services/api/generated/sdk.gen";
import type { CustomQuizCreate } from "@/services/api/generated/types.gen";
import { listAnsweredQuestions } from "@/services/quizSessions/quizSession";

import type { CustomQuizDrafts } from "./customQuizDrafts";

/** `outdated`: the server holds an earlier version of the draft, which it never replaces. */
export type SendOutcome = "sent" | "outdated";

/** Ignores differences in whitespace, which the server trims and normalises. */
function serializeContent({ title, labelA, labelB, questions }: CustomQuizValues): string {
  const texts = [title, labelA, labelB, ...questions.map(({ text }) => text)];
  return JSON.stringify({
    texts: texts.map((text) => text.trim().replace(/\s+/g, " ")),
    choices: questions.map(({ choice }) => choice),
  });
}

/** Resolves to the quiz that the server holds under `body.id`, or `null` if the user has deleted it. */
async function postCustomQuiz(body: CustomQuizCreate): Promise<CustomQuizValues | null> {
  try {
    const { data: session } = await sendCustomQuiz({ body });
    // A custom quiz has the same text in both languages.
    return {
      title: session.quiz.title.en,
      labelA: session.quiz.labelA.en,
      labelB: session.quiz.labelB.en,
      questions: listAnsweredQuestions(session).map(({ question, choice }) => ({
        text: question.text.en,
        choice,
      })),
    };
  } catch (error) {
    if (hasErrorCode(error, "session_not_found")) return null;
    throw error;
  }
}

/**
 * Sends `quiz` under the draft's id, and deletes the draft if the server holds all of it.
 * A draft that was edited after a lost response, or during this request, is kept under a new id.
 */
export async function sendDraft(
  drafts: CustomQuizDrafts,
  coupleId: string,
  quiz: ValidCustomQuiz,
): Promise<SendOutcome> {
  const id = drafts.get(coupleId)?.id ?? randomUUID();
  const serverQuiz = await postCustomQuiz({ id, ...quiz });

  const values = drafts.get(coupleId)?.values ?? quiz;
  if (serverQuiz && serializeContent(serverQuiz) === serializeContent(values)) {
    await drafts.delete(coupleId);
    return "sent";
  }
  await drafts.set(coupleId, { id: randomUUID(), values });
  return "outdated";
}

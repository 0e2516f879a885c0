import { randomUUID } from "expo-crypto";

import type { CustomQuizValues } from "@/lib/customQuizSchema";
import type { PersistentMap } from "@/services/storage/PersistentMap";

export interface CustomQuizDraft {
  /** The id of every attempt to send this draft, so that a repeated request creates one quiz. */
  id: string;
  values: CustomQuizValues;
}

/** Drafts by couple id. */
export type CustomQuizDrafts = PersistentMap<CustomQuizDraft>;

export const EMPTY_QUESTION = { text: "", choice: null };

export const EMPTY_CUSTOM_QUIZ: CustomQuizValues = {
  title: "",
  labelA: "",
  labelB: "",
  questions: [EMPTY_QUESTION],
};

/** Stores `values` under the draft's existing id. Values without any text delete the draft. */
export function saveDraft(
  drafts: CustomQuizDrafts,
  coupleId: string,
  values: CustomQuizValues,
): Promise<void> {
  const texts = [
    values.title,
    values.labelA,
    values.labelB,
    ...values.questions.map(({ text }) => text),
  ];
  if (texts.every((text) => text === "")) return drafts.delete(coupleId);
  return drafts.set(coupleId, { id: drafts.get(coupleId)?.id ?? randomUUID(), values });
}

import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import {
  customQuizSchema,
  type CustomQuizValues,
  type ValidCustomQuiz,
} from "@/lib/customQuizSchema";
import { EMPTY_CUSTOM_QUIZ, saveDraft } from "@/services/customQuizzes/customQuizDrafts";

import { useUserData } from "./useUserData";

export type DraftStatus = "empty" | "saved" | "failed";

interface CustomQuizForm {
  form: UseFormReturn<CustomQuizValues, unknown, ValidCustomQuiz>;
  draftStatus: DraftStatus;
}

/** A form that starts from the couple's stored draft, and stores each change. */
export function useCustomQuizForm(coupleId: string): CustomQuizForm {
  const { customQuizDrafts: drafts } = useUserData();
  const [initialDraft] = useState(() => drafts.get(coupleId));
  const [draftStatus, setDraftStatus] = useState<DraftStatus>(initialDraft ? "saved" : "empty");
  const form = useForm({
    mode: "onChange",
    resolver: zodResolver(customQuizSchema),
    defaultValues: initialDraft?.values ?? EMPTY_CUSTOM_QUIZ,
  });
  const { getValues, subscribe } = form;

  useEffect(() => {
    let previousJson = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // The form also notifies without a change, which must not store a sent draft again.
        const json = JSON.stringify(values);
        if (json === previousJson) return;
        previousJson = json;
        saveDraft(drafts, coupleId, JSON.parse(json)).then(
          () => setDraftStatus(drafts.get(coupleId) ? "saved" : "empty"),
          () => setDraftStatus("failed"),
        );
      },
    });
  }, [getValues, subscribe, drafts, coupleId]);

  return { form, draftStatus };
}

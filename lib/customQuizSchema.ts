// Metro does not tree-shake: the `zod` and `zod/mini` entries would bundle every locale and the JSON Schema tools.
import { z } from "zod/v3";

import { CUSTOM_QUIZ_LIMITS } from "@/constants/limits";

import { findTextError } from "./text";

function createTextSchema(maxLength: number): z.ZodType<string> {
  return z.string().superRefine((text, context) => {
    const cause = findTextError(text, maxLength);
    if (cause) context.addIssue({ code: "custom", message: cause });
  });
}

function normalizeLabel(label: string): string {
  return label.trim().toLowerCase();
}

const questionSchema = z.object({
  text: createTextSchema(CUSTOM_QUIZ_LIMITS.maxQuestionLength),
  choice: z
    .enum(["A", "B"])
    .nullable()
    .refine((choice) => choice !== null, "required"),
});

/** The server's rules for a custom quiz. Each issue's message is the server's `FieldErrorCause`. */
export const customQuizSchema = z
  .object({
    title: createTextSchema(CUSTOM_QUIZ_LIMITS.maxTitleLength),
    labelA: createTextSchema(CUSTOM_QUIZ_LIMITS.maxLabelLength),
    labelB: createTextSchema(CUSTOM_QUIZ_LIMITS.maxLabelLength),
    questions: z
      .array(questionSchema)
      .min(CUSTOM_QUIZ_LIMITS.minQuestionCount, "too_few")
      .max(CUSTOM_QUIZ_LIMITS.maxQuestionCount, "too_many"),
  })
  .refine(({ labelA, labelB }) => normalizeLabel(labelA) !== normalizeLabel(labelB), {
    path: ["labelB"],
    message: "duplicate",
  });

export type CustomQuizValues = z.input<typeof customQuizSchema>;
export type ValidCustomQuiz = z.output<typeof customQuizSchema>;

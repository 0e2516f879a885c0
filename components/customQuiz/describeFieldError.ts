import type { TFunction } from "i18next";
import type { FieldError } from "react-hook-form";

import type { FieldErrorCause } from "@/services/api/generated/types.gen";

/** Translates an error from `customQuizSchema`. */
export function describeFieldError(
  error: FieldError | undefined,
  maxLength: number,
  t: TFunction,
): string | undefined {
  return error && t(`errors.fields.${error.message as FieldErrorCause}`, { limit: maxLength });
}

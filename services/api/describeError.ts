import type { TFunction } from "i18next";

import { formatWaitTime } from "@/lib/dates";

import { ApiError } from "./ApiError";

/** The cause of `error` in the user's language. */
export function describeError(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) return t("errors.unexpected");

  const [fieldError] = error.details?.fields ?? [];
  if (fieldError) return t(`errors.fields.${fieldError.cause}`, { limit: fieldError.limit ?? 0 });

  return t(`errors.codes.${error.code}`, {
    count: error.details?.attemptsLeft ?? 0,
    waitTime: formatWaitTime(error.details?.retryAfterSeconds ?? 0, t),
    // A newer server may send a code that this release has no text for.
    defaultValue: t("errors.unexpected"),
  });
}

import type { TFunction } from "i18next";

import type { Language } from "@/constants/languages";
import { formatPastDay } from "@/lib/dates";
import type { SessionSummary } from "@/services/api/generated/types.gen";
import { getCompletionDate } from "@/services/quizSessions/historySessions";

export function formatSessionTitle(
  session: SessionSummary,
  language: Language,
  t: TFunction,
): string {
  return session.mode === "daily" ? t("common.modes.daily") : session.quiz.title[language];
}

/** The session's mode. A daily session has its mode as its title, so this names its quiz instead. */
export function formatSessionKind(
  session: SessionSummary,
  language: Language,
  t: TFunction,
): string {
  return session.mode === "daily"
    ? session.quiz.title[language]
    : t(`common.modes.${session.mode}`);
}

/** "Couple · yesterday" */
export function formatResultDetail(
  session: SessionSummary,
  language: Language,
  t: TFunction,
): string {
  const day = formatPastDay(getCompletionDate(session), new Date(), language, t);
  return `${formatSessionKind(session, language, t)} · ${day}`;
}

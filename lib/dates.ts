import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";
import type { TFunction } from "i18next";

import type { Language } from "@/constants/languages";

const DATE_LOCALES = { en: enGB, tr };

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** "30 September 2026" */
export function formatLongDate(date: Date, language: Language): string {
  return format(date, "d MMMM yyyy", { locale: DATE_LOCALES[language] });
}

/** "today", "yesterday", a weekday within the last week, otherwise a date. */
export function formatPastDay(date: Date, now: Date, language: Language, t: TFunction): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return t("common.today");
  if (dayCount === 1) return t("common.yesterday");
  const locale = DATE_LOCALES[language];
  if (dayCount < 7) return format(date, "EEEE", { locale });
  return format(date, date.getFullYear() === now.getFullYear() ? "d MMMM" : "d MMM yyyy", {
    locale,
  });
}

/** A wait time in its largest unit, rounded up: "25 seconds", "2 minutes", "1 hour". */
export function formatWaitTime(seconds: number, t: TFunction): string {
  if (seconds < SECONDS_PER_MINUTE) return t("common.seconds", { count: Math.ceil(seconds) });
  if (seconds < SECONDS_PER_HOUR)
    return t("common.minutes", { count: Math.ceil(seconds / SECONDS_PER_MINUTE) });
  return t("common.hours", { count: Math.ceil(seconds / SECONDS_PER_HOUR) });
}

/** "0:24" */
export function formatCountdown(seconds: number): string {
  const paddedSeconds = String(seconds % SECONDS_PER_MINUTE).padStart(2, "0");
  return `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${paddedSeconds}`;
}

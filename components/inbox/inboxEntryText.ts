import { secondsInDay } from "date-fns/constants";
import type { TFunction } from "i18next";

import type { SessionStatus } from "@/components/sessionList/SessionRow";
import { formatResultDetail, formatSessionKind } from "@/components/sessionList/sessionText";
import type { Language } from "@/constants/languages";
import { formatPastDay, formatWaitTime } from "@/lib/dates";
import type { InboxEntry } from "@/services/quizSessions/inboxSections";

function formatTimeLeft(entry: InboxEntry, t: TFunction): string {
  const secondsLeft = (Date.parse(entry.expiresAt) - Date.now()) / 1000;
  if (entry.state === "expired" || secondsLeft <= 0) return t("inbox.notFinished");
  if (secondsLeft < secondsInDay)
    return t("inbox.timeLeft", { duration: formatWaitTime(secondsLeft, t) });
  return t("inbox.daysLeft", { count: Math.round(secondsLeft / secondsInDay) });
}

export function formatInboxDetail(
  entry: InboxEntry,
  partnerName: string,
  language: Language,
  t: TFunction,
): string {
  if (entry.state === "complete") return formatResultDetail(entry, language, t);
  if (entry.group === "yourTurn" && entry.mode === "custom")
    return t("inbox.writtenBy", { name: partnerName, count: entry.questionCount });

  const kind = formatSessionKind(entry, language, t);
  if (entry.group === "waiting" && entry.isInitiator && !entry.isQueued) {
    const day = formatPastDay(new Date(entry.createdAt), new Date(), language, t);
    return `${kind} · ${t("inbox.sentOn", { day })}`;
  }
  return `${kind} · ${formatTimeLeft(entry, t)}`;
}

/** Returns `undefined` where the Remind button takes the place of a status. */
export function getInboxStatus(entry: InboxEntry, t: TFunction): SessionStatus | undefined {
  if (entry.isQueued) return { appearance: "muted", text: t("inbox.queued") };
  if (entry.group === "yourTurn") return { appearance: "primary", text: t("inbox.play") };
  if (entry.group === "waiting")
    return entry.canRemind ? undefined : { appearance: "muted", text: t("inbox.reminded") };
  if (entry.state === "expired") return { appearance: "muted", text: t("inbox.expired") };
  if (!entry.hasSeenResult) return { appearance: "tinted", text: t("inbox.reveal") };
  return { appearance: "score", text: t("common.percent", { value: entry.matchPercent }) };
}

import type { TFunction } from "i18next";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SessionRow, type SessionStatus } from "@/components/sessionList/SessionRow";
import { formatResultDetail } from "@/components/sessionList/sessionText";
import type { Language } from "@/constants/languages";
import { useLanguage } from "@/hooks/useLanguage";
import type { SessionSummary } from "@/services/api/generated/types.gen";

function getScoreStatus(session: SessionSummary, language: Language, t: TFunction): SessionStatus {
  const { matchPercent, choiceACount, choiceBCount, quiz } = session;
  if (matchPercent !== null)
    return { appearance: "score", text: t("common.percent", { value: matchPercent }) };
  return {
    appearance: "score",
    text: `${choiceACount} · ${choiceBCount}`,
    label: t("sessionList.tally", {
      labelA: quiz.labelA[language],
      labelB: quiz.labelB[language],
      choiceACount,
      choiceBCount,
    }),
  };
}

interface HistoryRowProps {
  session: SessionSummary;
}

export const HistoryRow = memo(function HistoryRow({ session }: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <SessionRow
      session={session}
      detail={formatResultDetail(session, language, t)}
      status={getScoreStatus(session, language, t)}
    />
  );
});

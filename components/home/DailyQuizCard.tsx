import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePartnerName } from "@/hooks/useHome";
import { useOpenSession } from "@/hooks/useOpenSession";
import { useStartSharedSession } from "@/hooks/useStartSharedSession";
import type { DailySummary } from "@/services/api/generated/types.gen";

import { FeatureCard } from "./FeatureCard";

function getMessageKey(daily: DailySummary): "new" | "partnerAnswered" | "waiting" | "complete" {
  if (daily.status !== "yourTurn") return daily.status;
  return daily.partnerHasFinished ? "partnerAnswered" : "new";
}

export function DailyQuizCard({ daily }: { daily: DailySummary }): ReactNode {
  const { t } = useTranslation();
  const partnerName = usePartnerName();
  const openSession = useOpenSession();
  const startSession = useStartSharedSession();
  return (
    <FeatureCard
      streakLabel={
        daily.streakDays > 0
          ? t("home.daily.streak", { count: daily.streakDays })
          : t("home.daily.noStreak")
      }
      title={t("common.modes.daily")}
      message={t(`home.daily.${getMessageKey(daily)}`, { name: partnerName })}
      actionLabel={t(`home.daily.actions.${daily.status}`)}
      isLoading={startSession.isPending}
      onPress={() => startSession.mutate({ mode: "daily" }, { onSuccess: openSession })}
    />
  );
}

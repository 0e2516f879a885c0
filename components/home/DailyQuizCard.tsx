import { useNavigation } from "@react-navigation/native";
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
  const navigation = useNavigation();
  const partnerName = usePartnerName();
  const openSession = useOpenSession();
  const startSession = useStartSharedSession();

  function handlePress(): void {
    const { sessionId, status } = daily;
    if (sessionId) navigation.navigate(status === "yourTurn" ? "Swipe" : "Result", { sessionId });
    // A complete session has no id once the user has deleted its result.
    else if (status === "complete") navigation.navigate("Tabs", { screen: "History" });
    else startSession.mutate({ mode: "daily" }, { onSuccess: openSession });
  }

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
      onPress={handlePress}
    />
  );
}

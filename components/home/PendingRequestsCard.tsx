import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useHome } from "@/hooks/useHome";
import { useLanguage } from "@/hooks/useLanguage";

import { ShortcutCard } from "./ShortcutCard";

export function PendingRequestsCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { daily, yourTurnCount, yourTurnSessions } = useHome();
  // `DailyQuizCard`, just above, already shows the daily session.
  const isOnlyDaily =
    yourTurnCount === 1 && yourTurnSessions.some(({ id }) => id === daily?.sessionId);
  if (yourTurnCount === 0 || isOnlyDaily) return null;

  const titles = yourTurnSessions.map((session) =>
    session.mode === "daily" ? t("common.modes.daily") : session.quiz.title[language],
  );
  const unlistedCount = yourTurnCount - titles.length;
  if (unlistedCount > 0) titles.push(`+${unlistedCount}`);
  return (
    <ShortcutCard
      icon="mail"
      badgeCount={yourTurnCount}
      title={t("home.requests.title", { count: yourTurnCount })}
      detail={titles.join(" · ")}
      onPress={() => navigation.navigate("Tabs", { screen: "Inbox" })}
    />
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLanguage } from "@/hooks/useLanguage";
import { useOpenSession } from "@/hooks/useOpenSession";
import { useUnfinishedSoloSessions } from "@/hooks/useSoloSession";

import { ShortcutCard } from "./ShortcutCard";

export function ResumeSessionCard(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openSession = useOpenSession();
  const session = useUnfinishedSoloSessions().find(({ myAnswers }) => myAnswers.length > 0);
  if (!session) return null;
  return (
    <ShortcutCard
      icon="play"
      title={t("home.resume.title")}
      detail={t("home.resume.detail", {
        title: session.quiz.title[language],
        number: session.myAnswers.length + 1,
        total: session.questionCount,
      })}
      onPress={() => openSession(session)}
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ShortcutCard } from "@/components/home/ShortcutCard";
import { useHome } from "@/hooks/useHome";
import { useLanguage } from "@/hooks/useLanguage";
import type { Insights } from "@/services/api/generated/types.gen";

export function SuggestedQuizCard({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { couple } = useHome();
  const { suggestedQuiz, matchPercent } = insights;
  if (!suggestedQuiz) return null;

  const coupleReason = matchPercent === null ? "noMatchRate" : "default";
  return (
    <ShortcutCard
      icon="sparkles"
      title={t("insights.suggestion.title", { title: suggestedQuiz.title[language] })}
      detail={t(`insights.suggestion.${couple ? coupleReason : "unlinked"}`)}
      onPress={() => navigation.navigate("QuizIntro", { quizId: suggestedQuiz.id })}
    />
  );
}

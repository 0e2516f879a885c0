import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ShortcutCard } from "@/components/home/ShortcutCard";
import { useLanguage } from "@/hooks/useLanguage";
import { formatPastDay } from "@/lib/dates";
import type { UndiscussedMismatch } from "@/services/api/generated/types.gen";

export function UndiscussedMismatchCard({
  mismatch,
}: {
  mismatch: UndiscussedMismatch;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const day = formatPastDay(new Date(mismatch.completedAt), new Date(), language, t);
  return (
    <ShortcutCard
      icon="chatbubbles"
      title={mismatch.questionText[language]}
      detail={`${mismatch.quizTitle[language]} · ${day}`}
      onPress={() =>
        navigation.navigate("Result", {
          sessionId: mismatch.sessionId,
          questionId: mismatch.questionId,
        })
      }
    />
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { useLanguage } from "@/hooks/useLanguage";
import type { Choice, QuizSummary } from "@/services/api/generated/types.gen";
import { getChoiceLabel } from "@/services/quizSessions/quizSession";

interface ChoiceChipProps {
  quiz: QuizSummary;
  choice: Choice;
  /** Whose choice it is. */
  name?: string;
}

export function ChoiceChip({ quiz, choice, name }: ChoiceChipProps): ReactNode {
  const { t } = useTranslation();
  const label = getChoiceLabel(quiz, choice)[useLanguage()];
  return (
    <Chip
      tone={choice}
      label={name === undefined ? label : t("result.choiceByName", { name, label })}
    />
  );
}

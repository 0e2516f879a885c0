import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryContent } from "@/components/status/QueryContent";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { useQuestionBank } from "@/hooks/useQuestionBank";
import type { BankQuiz } from "@/services/api/generated/types.gen";

import { UnavailableState } from "./UnavailableState";

interface BankQuizContentProps {
  quizId: string;
  children: (quiz: BankQuiz) => ReactNode;
}

/** Shows a quiz of the bank, or why it cannot be shown. */
export function BankQuizContent({ quizId, children }: BankQuizContentProps): ReactNode {
  const { t } = useTranslation();
  const bankQuery = useQuestionBank();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={340} />
      <SkeletonBlock height={100} />
      <SkeletonBlock height={100} />
    </Skeleton>
  );
  return (
    <QueryContent query={bankQuery} skeleton={skeleton}>
      {(bank) => {
        const quiz = bank.quizzes.find(({ id }) => id === quizId);
        return quiz ? (
          children(quiz)
        ) : (
          <UnavailableState
            title={t("play.intro.unavailableTitle")}
            message={t("errors.codes.quiz_not_found")}
          />
        );
      }}
    </QueryContent>
  );
}

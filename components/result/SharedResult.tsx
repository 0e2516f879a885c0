import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LayoutChangeEvent } from "react-native";

import { SectionHeader } from "@/components/ui/SectionHeader";
import { usePartnerName } from "@/hooks/useHome";
import type { SessionResult } from "@/services/api/generated/types.gen";
import { getScoreKind, type QuizSession } from "@/services/quizSessions/quizSession";

import { AnswerList } from "./AnswerList";
import { MismatchCard } from "./MismatchCard";
import { MismatchDiscussion } from "./MismatchDiscussion";
import { ScoreSummary } from "./ScoreSummary";
import { TallyBar } from "./TallyBar";

interface SharedResultProps {
  session: QuizSession;
  result: SessionResult;
  onMismatchLayout: (questionId: string, event: LayoutChangeEvent) => void;
}

export function SharedResult({ session, result, onMismatchLayout }: SharedResultProps): ReactNode {
  const { t } = useTranslation();
  const partnerName = usePartnerName();
  const { quiz, isGuesser } = session;
  const kind = getScoreKind(session);
  const isPartnerGuesser = kind === "guess" && !isGuesser;

  const answers = session.questions.flatMap((question) => {
    const comparison = result.comparisons.find(({ questionId }) => questionId === question.id);
    return comparison ? [{ question, choice: comparison.myChoice, comparison }] : [];
  });
  const mismatches = answers.filter(({ comparison }) => !comparison.isMatch);
  const newMatches = answers.filter(({ comparison }) => comparison.isNewMatch);
  const otherMatches = answers.filter(
    ({ comparison }) => comparison.isMatch && !comparison.isNewMatch,
  );

  return (
    <>
      <ScoreSummary
        kind={kind}
        score={result}
        ownName={t("common.you")}
        partnerName={partnerName}
        isPartnerGuesser={isPartnerGuesser}
      />
      <TallyBar session={session} />
      <AnswerList
        title={t("result.changedMinds.title")}
        message={t("result.changedMinds.message", { count: newMatches.length })}
        quiz={quiz}
        answers={newMatches}
      />
      {mismatches.length > 0 && <SectionHeader title={t(`result.${kind}.mismatches`)} />}
      {mismatches.map((answer, index) => (
        <MismatchCard
          key={answer.question.id}
          index={index}
          onLayout={(event) => onMismatchLayout(answer.question.id, event)}
          quiz={quiz}
          ownAnswer={answer}
          ownName={t(isGuesser ? "result.yourGuess" : "common.you")}
          partnerName={
            isPartnerGuesser ? t("result.partnerGuess", { name: partnerName }) : partnerName
          }
        >
          <MismatchDiscussion sessionId={session.id} comparison={answer.comparison} />
        </MismatchCard>
      ))}
      <AnswerList title={t(`result.${kind}.matches`)} quiz={quiz} answers={otherMatches} />
    </>
  );
}

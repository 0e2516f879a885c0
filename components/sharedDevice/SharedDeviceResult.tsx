import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AnswerList } from "@/components/result/AnswerList";
import { LanguageToggle } from "@/components/result/LanguageToggle";
import { MismatchCard } from "@/components/result/MismatchCard";
import { PlayAgainButton } from "@/components/result/PlayAgainButton";
import { ResultBackground } from "@/components/result/ResultBackground";
import { ScoreSummary } from "@/components/result/ScoreSummary";
import { ShareResultButton } from "@/components/result/ShareResultButton";
import { Button } from "@/components/ui/Button";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { useHome } from "@/hooks/useHome";
import { useLanguage } from "@/hooks/useLanguage";
import { calculateScore } from "@/lib/scoring";
import type { Choice, QuizSummary, SessionQuestion } from "@/services/api/generated/types.gen";

interface SharedDeviceResultProps {
  quiz: QuizSummary;
  questions: SessionQuestion[];
  ownChoices: Choice[];
  partnerChoices: Choice[];
  names: { ownName: string; partnerName: string };
  onClose: () => void;
}

export function SharedDeviceResult({
  quiz,
  questions,
  ownChoices,
  partnerChoices,
  names,
  onClose,
}: SharedDeviceResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { couple } = useHome();
  const score = calculateScore(ownChoices, partnerChoices);
  const answers = questions.flatMap((question, index) => {
    const choice = ownChoices[index];
    return choice ? [{ question, choice, isMatch: choice === partnerChoices[index] }] : [];
  });
  const mismatches = answers.filter((answer) => !answer.isMatch);

  return (
    <>
      <ResultBackground />
      <ScreenHeader
        leadingAction="close"
        title={quiz.title[language]}
        titleAlign="left"
        onLeave={onClose}
      >
        <LanguageToggle />
        <ShareResultButton
          quiz={quiz}
          scoreText={t("common.percent", { value: score.matchPercent })}
          scoreLabel={t("result.couple.scoreLabel")}
        />
      </ScreenHeader>
      <ScreenScrollView>
        <ScoreSummary kind="couple" score={score} {...names} />
        <Text variant="caption" color="textSecondary" align="center">
          {t("play.sharedDevice.notSaved")}
        </Text>
        {!couple && (
          <Button
            variant="tinted"
            icon="link"
            label={t("play.sharedDevice.invite")}
            onPress={() => navigation.navigate("Invitation")}
          />
        )}
        {mismatches.length > 0 && <SectionHeader title={t("result.couple.mismatches")} />}
        {mismatches.map((answer, index) => (
          <MismatchCard
            key={answer.question.id}
            index={index}
            quiz={quiz}
            ownAnswer={answer}
            {...names}
          />
        ))}
        <AnswerList
          title={t("result.couple.matches")}
          quiz={quiz}
          answers={answers.filter((answer) => answer.isMatch)}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <PlayAgainButton quiz={quiz} />
      </ScreenFooter>
    </>
  );
}

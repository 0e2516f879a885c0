import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { SwipeDeck } from "@/components/swipe/SwipeDeck";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useHome } from "@/hooks/useHome";
import { useLanguage } from "@/hooks/useLanguage";
import { useSystemBackHandler } from "@/hooks/useSystemBackHandler";
import type { Choice, QuizSummary, SessionQuestion } from "@/services/api/generated/types.gen";

import { SharedDeviceResult } from "./SharedDeviceResult";

interface SharedDeviceGameProps {
  quiz: QuizSummary;
  questions: SessionQuestion[];
  onClose: () => void;
}

/** Two turns on one phone with a handover between them. The choices exist only in this component. */
export function SharedDeviceGame({ quiz, questions, onClose }: SharedDeviceGameProps): ReactNode {
  const { t } = useTranslation();
  const title = quiz.title[useLanguage()];
  const requestConfirmation = useConfirmation();
  const { me, couple } = useHome();
  const ownName = me.displayName ?? t("play.sharedDevice.firstPlayer");
  const partnerName = couple?.partnerName ?? t("play.sharedDevice.secondPlayer");

  const [firstTurnChoices, setFirstTurnChoices] = useState<Choice[] | null>(null);
  const [choices, setChoices] = useState<Choice[]>([]);
  const isTurnFinished = choices.length === questions.length;
  const hasUnsavedChoices = firstTurnChoices ? !isTurnFinished : choices.length > 0;
  const undoChoice = (): void => setChoices(choices.slice(0, -1));

  async function confirmClose(): Promise<void> {
    const isConfirmed =
      !hasUnsavedChoices ||
      (await requestConfirmation({
        icon: "exit",
        title: t("play.sharedDevice.leaveTitle"),
        message: t("play.sharedDevice.leaveMessage"),
        confirmLabel: t("play.sharedDevice.leave"),
        isDestructive: true,
      }));
    if (isConfirmed) onClose();
  }

  function startSecondTurn(): void {
    setFirstTurnChoices(choices);
    setChoices([]);
  }

  useSystemBackHandler(
    hasUnsavedChoices,
    choices.length > 0 && !isTurnFinished ? undoChoice : confirmClose,
  );

  if (!isTurnFinished) {
    return (
      <SwipeDeck
        title={title}
        quiz={quiz}
        questions={questions}
        choices={choices}
        reminder={t("play.sharedDevice.turn", { name: firstTurnChoices ? partnerName : ownName })}
        onAnswer={(_questionId, choice) => setChoices([...choices, choice])}
        onUndo={undoChoice}
        onClose={confirmClose}
      />
    );
  }
  if (firstTurnChoices) {
    return (
      <SharedDeviceResult
        quiz={quiz}
        questions={questions}
        ownChoices={firstTurnChoices}
        partnerChoices={choices}
        names={{ ownName, partnerName }}
        onClose={onClose}
      />
    );
  }
  return (
    <>
      <ScreenHeader leadingAction="close" title={title} onLeave={confirmClose} />
      <ScreenScrollView>
        <EmptyState
          illustration="handover"
          title={t("play.sharedDevice.handoverTitle")}
          message={t("play.sharedDevice.handoverMessage", { name: partnerName })}
        >
          <Button label={t("play.sharedDevice.ready")} onPress={startSecondTurn} />
        </EmptyState>
      </ScreenScrollView>
    </>
  );
}

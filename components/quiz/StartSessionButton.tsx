import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { usePartnerName } from "@/hooks/useHome";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOpenSession } from "@/hooks/useOpenSession";
import { useStartSoloSession, useUnfinishedSoloSessions } from "@/hooks/useSoloSession";
import { useStartSharedSession } from "@/hooks/useStartSharedSession";
import type { BankQuiz, SessionDetails } from "@/services/api/generated/types.gen";

import type { PlayMode } from "./PlayModePicker";

function StartSoloButton({ quiz }: { quiz: BankQuiz }): ReactNode {
  const { t } = useTranslation();
  const openSession = useOpenSession();
  const startSoloSession = useStartSoloSession(quiz);
  const unfinishedSession = useUnfinishedSoloSessions().find(
    (session) => session.quiz.id === quiz.id,
  );
  const answerCount = unfinishedSession?.myAnswers.length ?? 0;
  return (
    <Button
      label={
        answerCount > 0
          ? t("play.intro.resume", { number: answerCount + 1 })
          : t("play.intro.solo.action")
      }
      onPress={() => openSession(unfinishedSession ?? startSoloSession())}
    />
  );
}

function StartSharedButton({
  quiz,
  mode,
}: {
  quiz: BankQuiz;
  mode: Exclude<PlayMode, "solo">;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = usePartnerName();
  const isOnline = useIsOnline();
  const openSession = useOpenSession();
  const startSession = useStartSharedSession();

  function handleStarted(session: SessionDetails): void {
    if (mode === "send") navigation.navigate("Result", { sessionId: session.id });
    else openSession(session);
  }

  return (
    <Button
      label={t(`play.intro.${mode}.action`, { name })}
      isDisabled={!isOnline}
      isLoading={startSession.isPending}
      onPress={() =>
        startSession.mutate(
          { quizId: quiz.id, mode: mode === "guess" ? "guess" : "couple" },
          { onSuccess: handleStarted },
        )
      }
    />
  );
}

export function StartSessionButton({ quiz, mode }: { quiz: BankQuiz; mode: PlayMode }): ReactNode {
  return mode === "solo" ? (
    <StartSoloButton quiz={quiz} />
  ) : (
    <StartSharedButton quiz={quiz} mode={mode} />
  );
}

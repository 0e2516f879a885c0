import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import type { MismatchReference } from "@/hooks/useCoachComposer";
import { useLanguage } from "@/hooks/useLanguage";
import { useQuizSession } from "@/hooks/useQuizSession";

interface MismatchSenderProps extends MismatchReference {
  onSend: (text: string) => void;
}

/** Loads the question behind "Ask the coach", then calls `onSend` once with a message that quotes it. */
export function MismatchSender({ sessionId, questionId, onSend }: MismatchSenderProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: session, error } = useQuizSession(sessionId);
  const isSettled = session !== undefined || error !== null;

  const sendMessage = useEffectEvent(() => {
    const question = session?.questions.find(({ id }) => id === questionId)?.text[language];
    onSend(
      question
        ? t("coach.mismatch.withQuestion", { question })
        : t("coach.mismatch.withoutQuestion"),
    );
  });
  useEffect(() => {
    if (isSettled) sendMessage();
  }, [isSettled]);
  return null;
}

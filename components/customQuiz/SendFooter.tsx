import type { ReactNode } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/ErrorText";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { Text } from "@/components/ui/Text";
import { CUSTOM_QUIZ_LIMITS } from "@/constants/limits";
import { useConfirmation } from "@/hooks/useConfirmation";
import { usePartnerName } from "@/hooks/useHome";
import { useSendCustomQuiz } from "@/hooks/useSendCustomQuiz";
import { useToast } from "@/hooks/useToast";
import type { CustomQuizValues, ValidCustomQuiz } from "@/lib/customQuizSchema";
import { describeError } from "@/services/api/describeError";
import type { SendOutcome } from "@/services/customQuizzes/sendDraft";

const { minQuestionCount } = CUSTOM_QUIZ_LIMITS;

interface SendFooterProps {
  coupleId: string;
  onSent: () => void;
}

export function SendFooter({ coupleId, onSent }: SendFooterProps): ReactNode {
  const { t } = useTranslation();
  const partnerName = usePartnerName();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const sendQuiz = useSendCustomQuiz(coupleId);
  const { control, getValues, handleSubmit, setFocus } = useFormContext<
    CustomQuizValues,
    unknown,
    ValidCustomQuiz
  >();
  const { isSubmitted, isValid } = useFormState({ control });
  const hasTooFewQuestions = useWatch({ control, name: "questions" }).length < minQuestionCount;

  const submitForm = handleSubmit((quiz) => {
    Keyboard.dismiss();
    sendQuiz.mutate(quiz, { onSuccess: handleOutcome });
  }, focusUnansweredQuestion);

  // The form focuses only invalid text inputs, which would leave a missing answer off screen.
  function focusUnansweredQuestion(): void {
    const index = getValues("questions").findIndex(({ choice }) => choice === null);
    if (index >= 0) setFocus(`questions.${index}.text`);
  }

  async function handleOutcome(outcome: SendOutcome): Promise<void> {
    if (outcome === "sent") {
      showToast(t("customQuiz.sent", { name: partnerName }));
      return onSent();
    }
    const shouldSendAgain = await requestConfirmation({
      icon: "paper-plane",
      title: t("customQuiz.outdated.title"),
      message: t("customQuiz.outdated.message", { name: partnerName }),
      confirmLabel: t("customQuiz.outdated.send"),
      cancelLabel: t("customQuiz.outdated.keep"),
    });
    if (shouldSendAgain) await submitForm();
  }

  function getErrorMessage(): string | undefined {
    if (isSubmitted && !isValid) return t("customQuiz.invalid");
    if (!sendQuiz.error) return undefined;
    return t("customQuiz.sendFailed", { cause: describeError(sendQuiz.error, t) });
  }

  return (
    <ScreenFooter>
      {hasTooFewQuestions ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t("customQuiz.tooFewQuestions", { limit: minQuestionCount })}
        </Text>
      ) : (
        <ErrorText message={getErrorMessage()} />
      )}
      <Button
        label={t("customQuiz.send", { name: partnerName })}
        icon="paper-plane"
        isDisabled={hasTooFewQuestions}
        isLoading={sendQuiz.isPending}
        onPress={submitForm}
      />
    </ScreenFooter>
  );
}

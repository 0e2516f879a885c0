import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/status/OfflineBanner";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useCustomQuizForm } from "@/hooks/useCustomQuizForm";
import { EMPTY_CUSTOM_QUIZ } from "@/services/customQuizzes/customQuizDrafts";

import { QuestionList } from "./QuestionList";
import { SendFooter } from "./SendFooter";

interface CustomQuizEditorProps {
  coupleId: string;
  onLeave: () => void;
  onSent: () => void;
}

export function CustomQuizEditor({ coupleId, onLeave, onSent }: CustomQuizEditorProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { form, draftStatus } = useCustomQuizForm(coupleId);

  async function handleDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: "trash",
      title: t("customQuiz.discard.title"),
      message: t("customQuiz.discard.message"),
      confirmLabel: t("customQuiz.discard.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) form.reset(EMPTY_CUSTOM_QUIZ);
  }

  return (
    <FormProvider {...form}>
      <ScreenHeader title={t("customQuiz.title")} onLeave={onLeave}>
        {draftStatus !== "empty" && (
          <IconButton
            icon="trash-outline"
            label={t("customQuiz.discard.action")}
            onPress={handleDiscard}
          />
        )}
      </ScreenHeader>
      <OfflineBanner message={t("customQuiz.offline")} />
      <QuestionList draftStatus={draftStatus} />
      <SendFooter coupleId={coupleId} onSent={onSent} />
    </FormProvider>
  );
}

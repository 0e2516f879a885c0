import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { MAX_FIXED_FONT_SCALE, Text } from "@/components/ui/Text";
import { type CoachThread, useDeleteCoachThread } from "@/hooks/useCoachThread";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useToast } from "@/hooks/useToast";

export function CoachHeader({ thread }: { thread: CoachThread | undefined }): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { mutate: deleteThread, isPending } = useDeleteCoachThread();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: "trash",
      title: t("coach.delete.title"),
      message: t("coach.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed)
      deleteThread(undefined, { onSuccess: () => showToast(t("coach.delete.done")) });
  }

  return (
    <TabHeader title={t("common.tabs.Coach")}>
      {thread && (
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.quota}
        >
          {t("coach.remaining", { count: thread.quota.remainingCount })}
        </Text>
      )}
      {thread && thread.messages.length > 0 && (
        <IconButton
          icon="trash-outline"
          label={t("coach.delete.action")}
          isDisabled={isPending}
          onPress={() => void confirmDeletion()}
        />
      )}
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  quota: { flexShrink: 1 },
});

import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TouchableCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";
import type { IconName } from "@/constants/icons";
import { RADIUS, SPACING } from "@/constants/tokens";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useCancelInvitation, useCreateInvitation } from "@/hooks/useInvitation";
import { useServices } from "@/hooks/useServices";

import { InvitationImage } from "./InvitationImage";

interface ActionTileProps {
  icon: IconName;
  label: string;
  isLoading: boolean;
  onPress: () => void;
}

function ActionTile({ icon, label, isLoading, onPress }: ActionTileProps): ReactNode {
  return (
    <TouchableCard
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.tile}
    >
      {isLoading ? <Spinner /> : <Icon name={icon} />}
      <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </TouchableCard>
  );
}

/** Shares the invitation as an image, replaces it or cancels it. */
export function InvitationActions({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const requestConfirmation = useConfirmation();
  const imageRef = useRef<View>(null);
  const replaceInvitation = useCreateInvitation();
  const cancelInvitation = useCancelInvitation();
  const shareImage = useMutation({
    mutationFn: () => sharing.shareViewAsImage(imageRef),
    onError: useErrorToast(),
  });

  function confirmAction(action: "replace" | "cancel", icon: IconName): Promise<boolean> {
    return requestConfirmation({
      icon,
      title: t(`invitation.${action}.title`),
      message: t(`invitation.${action}.message`),
      confirmLabel: t(`invitation.${action}.confirm`),
      cancelLabel: t("invitation.keep"),
      isDestructive: action === "cancel",
    });
  }

  async function handleReplace(): Promise<void> {
    if (await confirmAction("replace", "refresh")) replaceInvitation.mutate();
  }

  async function handleCancel(): Promise<void> {
    if (await confirmAction("cancel", "close")) cancelInvitation.mutate();
  }

  return (
    <View style={styles.row}>
      <ActionTile
        icon="image-outline"
        label={t("invitation.image.action")}
        isLoading={shareImage.isPending}
        onPress={shareImage.mutate}
      />
      <ActionTile
        icon="refresh"
        label={t("invitation.replace.action")}
        isLoading={replaceInvitation.isPending}
        onPress={() => void handleReplace()}
      />
      <ActionTile
        icon="close-circle-outline"
        label={t("invitation.cancel.action")}
        isLoading={cancelInvitation.isPending}
        onPress={() => void handleCancel()}
      />
      <InvitationImage ref={imageRef} code={code} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  tile: { flex: 1, alignItems: "center", gap: 2, padding: SPACING.sm, borderRadius: RADIUS.field },
});

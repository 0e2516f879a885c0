import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useExportAccount } from "@/hooks/useAccount";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useDeleteCouplePhoto } from "@/hooks/useCouplePhoto";
import { useHome } from "@/hooks/useHome";
import { useOpenLegalPage } from "@/hooks/useOpenLegalPage";
import { useToast } from "@/hooks/useToast";

import { SettingsGroup } from "./SettingsGroup";
import { SettingsRow } from "./SettingsRow";

export function PrivacySettings(): ReactNode {
  const { t } = useTranslation();
  const { hasCouplePhoto } = useHome();
  const openLegalPage = useOpenLegalPage();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const exportAccount = useExportAccount();
  const deletePhoto = useDeleteCouplePhoto();

  async function confirmPhotoDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: "image",
      title: t("coupleProfile.photo.removeTitle"),
      message: t("coupleProfile.photo.removeMessage"),
      confirmLabel: t("coupleProfile.photo.removeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed)
      deletePhoto.mutate(undefined, { onSuccess: () => showToast(t("settings.photo.removed")) });
  }

  return (
    <SettingsGroup>
      <SettingsRow
        icon="document-text-outline"
        label={t("settings.terms")}
        onPress={() => openLegalPage("terms")}
      />
      <SettingsRow
        icon="shield-checkmark-outline"
        label={t("settings.privacy")}
        onPress={() => openLegalPage("privacy")}
      />
      <SettingsRow
        icon="download-outline"
        label={t("settings.export")}
        isLoading={exportAccount.isPending}
        onPress={exportAccount.mutate}
      />
      {hasCouplePhoto && (
        <SettingsRow
          icon="image-outline"
          label={t("settings.photo.action")}
          isLoading={deletePhoto.isPending}
          onPress={() => void confirmPhotoDeletion()}
        />
      )}
    </SettingsGroup>
  );
}

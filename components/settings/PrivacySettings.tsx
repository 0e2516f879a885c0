import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useExportAccount } from "@/hooks/useAccount";
import { useCouplePhotoDeletion } from "@/hooks/useCouplePhoto";
import { useHome } from "@/hooks/useHome";
import { useOpenLegalPage } from "@/hooks/useOpenLegalPage";

import { SettingsGroup } from "./SettingsGroup";
import { SettingsRow } from "./SettingsRow";

export function PrivacySettings(): ReactNode {
  const { t } = useTranslation();
  const { hasCouplePhoto } = useHome();
  const openLegalPage = useOpenLegalPage();
  const exportAccount = useExportAccount();
  const photoDeletion = useCouplePhotoDeletion();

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
          isLoading={photoDeletion.isPending}
          onPress={photoDeletion.confirmAndDeletePhoto}
        />
      )}
    </SettingsGroup>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/Text";

import { DeletionSheet } from "./DeletionSheet";

interface UnlinkSheetProps {
  partnerName: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function UnlinkSheet({ partnerName, onConfirm, onClose }: UnlinkSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DeletionSheet
      title={t("settings.unlink.title", { name: partnerName })}
      message={t("settings.unlink.message")}
      deletedItems={[
        { icon: "albums-outline", label: t("settings.unlink.sessions") },
        { icon: "create-outline", label: t("settings.unlink.customQuizzes") },
        { icon: "image-outline", label: t("settings.unlink.profile") },
        { icon: "ribbon-outline", label: t("settings.unlink.badges") },
      ]}
      confirmLabel={t("settings.unlink.confirm")}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <Text color="textSecondary">{t("settings.unlink.retained")}</Text>
    </DeletionSheet>
  );
}

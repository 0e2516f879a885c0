import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CoachBanner } from "./CoachBanner";

export function CoachDisclaimer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CoachBanner
      icon="information-circle"
      message={t("coach.disclaimer")}
      action={{ label: t("coach.getHelp"), onPress: () => navigation.navigate("SupportResources") }}
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useHome } from "@/hooks/useHome";

import { FeatureCard } from "./FeatureCard";

export function InvitationCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linkStatus } = useHome();
  if (linkStatus === "linked") return null;
  return (
    <FeatureCard
      title={t(`home.invitation.${linkStatus}.title`)}
      message={t(`home.invitation.${linkStatus}.message`)}
      actionLabel={t(`home.invitation.${linkStatus}.action`)}
      onPress={() => navigation.navigate("Invitation")}
    />
  );
}

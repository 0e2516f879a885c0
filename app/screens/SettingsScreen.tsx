import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { StackScreenProps } from "@/app/navigation/routes";
import { AccountCard } from "@/components/settings/AccountCard";
import { AccountSettings } from "@/components/settings/AccountSettings";
import { AppearanceCard } from "@/components/settings/AppearanceCard";
import { GeneralSettings } from "@/components/settings/GeneralSettings";
import { PrivacySettings } from "@/components/settings/PrivacySettings";
import { OfflineBanner } from "@/components/status/OfflineBanner";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { Text } from "@/components/ui/Text";

export function SettingsScreen({ navigation }: StackScreenProps<"Settings">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("settings.title")} onLeave={navigation.goBack} />
      <OfflineBanner />
      <ScreenScrollView>
        <AccountCard />
        <AppearanceCard />
        <GeneralSettings />
        <PrivacySettings />
        <AccountSettings />
        <Text variant="caption" color="textSecondary" align="center">
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useHome } from "@/hooks/useHome";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";

import { SettingsGroup } from "./SettingsGroup";
import { SettingsRow } from "./SettingsRow";

export function GeneralSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me } = useHome();
  const { status, requestPermission } = useNotificationPermission();
  return (
    <SettingsGroup>
      <SettingsRow
        icon="diamond-outline"
        label={t("premium.subscription.title")}
        value={t(`settings.subscription.${me.isPremium ? "premium" : "free"}`)}
        onPress={() => navigation.navigate("Subscription")}
      />
      <SettingsRow
        icon="notifications-outline"
        label={t("settings.notifications.title")}
        value={status && t(`settings.notifications.${status === "granted" ? "on" : "off"}`)}
        onPress={requestPermission}
      />
      <SettingsRow
        icon="help-buoy-outline"
        label={t("settings.help")}
        onPress={() => navigation.navigate("SupportResources")}
      />
    </SettingsGroup>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "@/hooks/useAppSelector";
import { useHome } from "@/hooks/useHome";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { formatTimeOfDay } from "@/lib/timeOfDay";

import { SettingsGroup } from "./SettingsGroup";
import { SettingsRow } from "./SettingsRow";

export function GeneralSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me, couple } = useHome();
  const { status, requestPermission } = useNotificationPermission();
  const reminderTime = useAppSelector((state) => state.preferences.dailyReminderTime);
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
      {couple && (
        <SettingsRow
          icon="alarm-outline"
          label={t("dailyReminder.title")}
          value={reminderTime ? formatTimeOfDay(reminderTime) : t("dailyReminder.off")}
          onPress={() => navigation.navigate("DailyReminder")}
        />
      )}
      <SettingsRow
        icon="help-buoy-outline"
        label={t("settings.help")}
        onPress={() => navigation.navigate("SupportResources")}
      />
    </SettingsGroup>
  );
}

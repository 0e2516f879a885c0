import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import type { StackScreenProps } from "@/app/navigation/routes";
import { SettingsGroup } from "@/components/settings/SettingsGroup";
import { SettingsRow } from "@/components/settings/SettingsRow";
import { SettingsSwitch } from "@/components/settings/SettingsSwitch";
import { Button } from "@/components/ui/Button";
import { Illustration } from "@/components/ui/Illustration";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { Text } from "@/components/ui/Text";
import { useAppSelector } from "@/hooks/useAppSelector";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { useServices } from "@/hooks/useServices";
import { formatTimeOfDay, getTimeOfDay, setTimeOfDay } from "@/lib/timeOfDay";
import { dailyReminderTimeSelected } from "@/store/preferencesSlice";

const DEFAULT_TIME = { hour: 20, minute: 0 };

export function DailyReminderScreen({ navigation }: StackScreenProps<"DailyReminder">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { DatePicker } = useServices();
  const { status, requestPermission } = useNotificationPermission();
  const time = useAppSelector((state) => state.preferences.dailyReminderTime);
  const [pickerDate, setPickerDate] = useState<Date | null>(null);

  function handleToggle(isEnabled: boolean): void {
    dispatch(dailyReminderTimeSelected(isEnabled ? DEFAULT_TIME : null));
    if (isEnabled && status === "undetermined") requestPermission();
  }

  function handleTimeConfirmed(date: Date): void {
    dispatch(dailyReminderTimeSelected(getTimeOfDay(date)));
    setPickerDate(null);
  }

  return (
    <Screen>
      <ScreenHeader title={t("dailyReminder.title")} onLeave={navigation.goBack} />
      <ScreenScrollView>
        <Illustration name="waiting" />
        <Text color="textSecondary" align="center">
          {t("dailyReminder.message")}
        </Text>
        <SettingsGroup>
          <SettingsSwitch
            icon="alarm-outline"
            label={t("dailyReminder.toggle")}
            isEnabled={time !== null}
            onChange={handleToggle}
          />
          {time && (
            <SettingsRow
              icon="time-outline"
              label={t("dailyReminder.time")}
              value={formatTimeOfDay(time)}
              onPress={() => setPickerDate(setTimeOfDay(new Date(), time))}
            />
          )}
        </SettingsGroup>
        {time && status && status !== "granted" && (
          <>
            <Notice tone="warning" message={t("dailyReminder.permissionMissing")} />
            <Button
              variant="tinted"
              label={t("notifications.offer.accept")}
              onPress={requestPermission}
            />
          </>
        )}
      </ScreenScrollView>
      {pickerDate && (
        <DatePicker
          mode="time"
          title={t("dailyReminder.time")}
          initialDate={pickerDate}
          onConfirm={handleTimeConfirmed}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </Screen>
  );
}

import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "./useAppSelector";
import { useHome } from "./useHome";
import { useNotificationPermission } from "./useNotificationPermission";
import { useServices } from "./useServices";

/** Keeps the system's scheduled reminder in step with the preference, the language and the link. */
export function useDailyReminderSchedule(): void {
  const { t } = useTranslation();
  const { push } = useServices();
  const isLinked = useHome().couple !== null;
  const hasPermission = useNotificationPermission().status === "granted";
  const time = useAppSelector((state) => state.preferences.dailyReminderTime);
  const body = t("dailyReminder.notification");

  // No cleanup cancels it: Android unmounts the app when its activity is destroyed.
  useEffect(() => {
    if (!time || !isLinked) void push.cancelDailyReminder();
    else if (hasPermission) void push.scheduleDailyReminder(time, body);
  }, [push, time, body, isLinked, hasPermission]);
}

import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";

import { i18n } from "@/services/i18n";

import type { NotificationPermissionStatus, Push, PushNotification } from "./Push";

// app.config.ts names this channel as the default for remote notifications.
const CHANNEL_ID = "partner";
// Identifies both the scheduled notification and its Android channel.
const DAILY_REMINDER_ID = "daily-reminder";

/** Creates the Android channel, or renames it in the current language. iOS has no channels. */
async function updateChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("notifications.channelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermissionStatus(): Promise<NotificationPermissionStatus> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  // Android 13 reports `status: "denied"` before the first prompt, so `canAskAgain` decides.
  return canAskAgain ? "undetermined" : "denied";
}

function isRemoteNotification({ request: { trigger } }: Notifications.Notification): boolean {
  return !!trigger && "type" in trigger && trigger.type === "push";
}

function convertNotification({ request }: Notifications.Notification): PushNotification {
  const body = request.content.body ?? "";
  if (request.identifier === DAILY_REMINDER_ID) return { body, isDailyReminder: true };
  const sessionId = request.content.data?.sessionId;
  return { body, sessionId: typeof sessionId === "string" ? sessionId : undefined };
}

/** Also sets how the system presents notifications while the app is in the foreground. */
export function createDevicePush(): Push {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      // In the foreground a remote notification duplicates the local one of its realtime event.
      const shouldShow = !isRemoteNotification(notification);
      return {
        shouldShowBanner: shouldShow,
        shouldShowList: shouldShow,
        // Android shows no banner for a notification without sound.
        shouldPlaySound: shouldShow,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermissionStatus,
    openSystemSettings: openSettings,
    dismissNotifications: Notifications.dismissAllNotificationsAsync,

    async requestPermission() {
      await updateChannel();
      await Notifications.requestPermissionsAsync();
    },

    async register() {
      if ((await getPermissionStatus()) !== "granted") return null;
      await updateChannel();
      return (await Notifications.getDevicePushTokenAsync()).data;
    },

    async showNotification({ body, sessionId }) {
      if ((await getPermissionStatus()) !== "granted") return;
      await updateChannel();
      await Notifications.scheduleNotificationAsync({
        // A newer notification about a session replaces the older one.
        identifier: sessionId,
        content: { body, data: sessionId ? { sessionId } : {}, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    async scheduleDailyReminder(time, body) {
      await Notifications.setNotificationChannelAsync(DAILY_REMINDER_ID, {
        name: i18n.t("dailyReminder.title"),
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      await Notifications.scheduleNotificationAsync({
        identifier: DAILY_REMINDER_ID,
        content: { body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: DAILY_REMINDER_ID,
          ...time,
        },
      });
    },

    cancelDailyReminder: () => Notifications.cancelScheduledNotificationAsync(DAILY_REMINDER_ID),

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        if (isRemoteNotification(notification)) handler(convertNotification(notification));
      });
      return () => subscription.remove();
    },

    onTap(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        // The library retains the last response, and would report it to the next handler too.
        Notifications.clearLastNotificationResponse();
        handler(convertNotification(notification));
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

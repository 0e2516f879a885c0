import { setTimeOfDay } from "@/lib/timeOfDay";
import type { NotificationHandler, Push, PushNotification } from "@/services/push/Push";
import { addDays } from "date-fns/addDays";

import { createFakeSetting, updateFakeSetting } from "./fakeSetting";

export const notificationPermissionSetting = createFakeSetting("Notification permission", [
  "undetermined",
  "granted",
  "denied",
]);

const receiveHandlers = new Set<NotificationHandler>();
const tapHandlers = new Set<NotificationHandler>();
let lastNotification: PushNotification | undefined;
let reminderTimer: ReturnType<typeof setTimeout> | undefined;

function hasPermission(): boolean {
  return notificationPermissionSetting.value === "granted";
}

function addHandler(handlers: Set<NotificationHandler>, handler: NotificationHandler): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

function logNotification(notification: PushNotification): void {
  lastNotification = notification;
  console.info(`[fakePush] ${notification.body}`);
}

export const fakePush: Push = {
  getPermissionStatus: async () => notificationPermissionSetting.value,
  async requestPermission() {
    if (notificationPermissionSetting.value === "undetermined")
      updateFakeSetting(notificationPermissionSetting, "granted");
  },
  openSystemSettings: async () => console.info("[fakePush] openSystemSettings"),
  register: async () => (hasPermission() ? "fake-push-token" : null),
  async showNotification(notification) {
    if (hasPermission()) logNotification(notification);
  },
  async dismissNotifications() {
    lastNotification = undefined;
  },
  async scheduleDailyReminder(time, body) {
    const now = new Date();
    const todayDate = setTimeOfDay(now, time);
    const nextDate = todayDate > now ? todayDate : addDays(todayDate, 1);
    clearTimeout(reminderTimer);
    reminderTimer = setTimeout(
      () => logNotification({ body, isDailyReminder: true }),
      nextDate.getTime() - now.getTime(),
    );
  },
  cancelDailyReminder: async () => clearTimeout(reminderTimer),
  onReceive: (handler) => addHandler(receiveHandlers, handler),
  onTap: (handler) => addHandler(tapHandlers, handler),
};

/** Delivers a remote notification. Returns `false` if the permission is not granted. */
export function emitTestNotification(): boolean {
  if (!hasPermission()) return false;
  const notification = { body: "Test notification" };
  logNotification(notification);
  for (const handler of receiveHandlers) handler(notification);
  return true;
}

/** Returns `false` if no notification has been shown. */
export function tapLastNotification(): boolean {
  if (!lastNotification) return false;
  for (const handler of tapHandlers) handler(lastNotification);
  return true;
}

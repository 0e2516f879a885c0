import type { TimeOfDay } from "@/lib/timeOfDay";

/** `undetermined`: the system can show its prompt. `denied`: only the system settings can grant it. */
export type NotificationPermissionStatus = "granted" | "denied" | "undetermined";

export interface PushNotification {
  body: string;
  /** The quiz session that the notification is about. */
  sessionId?: string;
  isDailyReminder?: true;
}

export type NotificationHandler = (notification: PushNotification) => void;

/** Each `on…` method returns the function that removes its handler. */
export interface Push {
  getPermissionStatus(): Promise<NotificationPermissionStatus>;
  /** Shows the system's permission prompt. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Resolves to the device token, or to `null` without permission. It never prompts. */
  register(): Promise<string | null>;
  /** Shows a local notification. Without permission it does nothing. */
  showNotification(notification: PushNotification): Promise<void>;
  /** Repeats a local notification every day at `time`, replacing any earlier schedule. */
  scheduleDailyReminder(time: TimeOfDay, body: string): Promise<void>;
  cancelDailyReminder(): Promise<void>;
  /** Removes the app's notifications from the system's notification list. */
  dismissNotifications(): Promise<void>;
  /** Reports each remote notification that arrives while the app is in the foreground. */
  onReceive(handler: NotificationHandler): () => void;
  /** Reports each tapped notification once, including the one that launched the app. */
  onTap(handler: NotificationHandler): () => void;
}

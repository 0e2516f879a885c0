import * as Notifications from "expo-notifications";

import { createDevicePush } from "./devicePush";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DAILY: "daily" },
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: "device-token" })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { body: "Deniz sent you a quiz.", sessionId: "session" };

function buildSystemNotification(trigger = null) {
  const { body, sessionId } = NOTIFICATION;
  return { request: { trigger, content: { body, data: { sessionId } } } };
}

function setPermission(permission) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("maps the permission %j to %s", async (permission, expectedStatus) => {
  setPermission(permission);
  expect(await createDevicePush().getPermissionStatus()).toBe(expectedStatus);
});

it("registers the device token with permission", async () => {
  setPermission({ granted: true });
  expect(await createDevicePush().register()).toBe("device-token");
});

it("registers no token and shows no prompt without permission", async () => {
  setPermission({ granted: false, canAskAgain: true });
  expect(await createDevicePush().register()).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it("shows a notification on the channel that it created", async () => {
  setPermission({ granted: true });
  await createDevicePush().showNotification(NOTIFICATION);
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject(
    buildSystemNotification({ channelId }).request,
  );
});

it("schedules the reminder with a daily trigger", async () => {
  await createDevicePush().scheduleDailyReminder({ hour: 8, minute: 5 }, "Text");
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toMatchObject({
    type: "daily",
    hour: 8,
    minute: 5,
  });
});

it("cancels the reminder that it scheduled", async () => {
  const push = createDevicePush();
  await push.scheduleDailyReminder({ hour: 8, minute: 5 }, "Text");
  await push.cancelDailyReminder();
  const [{ identifier }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});

it("shows nothing without permission", async () => {
  setPermission({ granted: false });
  await createDevicePush().showNotification(NOTIFICATION);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it.each([
  [null, true],
  [{ type: "channel" }, true],
  [{ type: "push" }, false],
])(
  "in the foreground, the trigger %j has shouldShowBanner=%s",
  async (trigger, shouldShowBanner) => {
    createDevicePush();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification(buildSystemNotification(trigger))).toMatchObject({
      shouldShowBanner,
    });
  },
);

it("reports and clears the tap that launched the app", () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: buildSystemNotification(),
  });
  createDevicePush().onTap(handler);
  expect(handler).toHaveBeenCalledWith(NOTIFICATION);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it("reports a tap while the app runs", () => {
  const handler = jest.fn();
  createDevicePush().onTap(handler);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener({ notification: buildSystemNotification() });
  expect(handler).toHaveBeenCalledWith(NOTIFICATION);
});

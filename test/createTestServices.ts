import type { AppServices } from "@/services/AppServices";

export function createTestServices(): AppServices {
  return {
    apiUrl: "",
    billing: {
      getPlans: jest.fn(async () => [
        { plan: "weekly", price: 2.99, displayPrice: "$2.99" },
        { plan: "monthly", price: 7.99, displayPrice: "$7.99" },
        { plan: "yearly", price: 39.99, displayPrice: "$39.99" },
      ]),
      purchase: jest.fn(async () => ({ store: "app_store", purchaseToken: "purchase-token" })),
      restore: jest.fn(async () => null),
      currentEntitlement: jest.fn(async () => null),
    },
    credentialStorage: {
      readCredentials: jest.fn(async () => null),
      writeCredentials: jest.fn(async () => {}),
      deleteCredentials: jest.fn(async () => {}),
    },
    DatePicker: jest.fn(() => null),
    photoLibrary: {
      requestPermission: jest.fn(async () => true),
      openPermissionSettings: jest.fn(async () => {}),
      pickPhoto: jest.fn(async () => null),
    },
    platformSignIns: [],
    monitoring: { reportError: jest.fn(), reportFailedRequest: jest.fn() },
    push: {
      getPermissionStatus: jest.fn(async () => "undetermined"),
      requestPermission: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
      register: jest.fn(async () => null),
      showNotification: jest.fn(async () => {}),
      scheduleDailyReminder: jest.fn(async () => {}),
      cancelDailyReminder: jest.fn(async () => {}),
      dismissNotifications: jest.fn(async () => {}),
      onReceive: jest.fn(() => jest.fn()),
      onTap: jest.fn(() => jest.fn()),
    },
    rewardedAd: { load: jest.fn(async () => {}), show: jest.fn(async () => "earned") },
    setColorScheme: jest.fn(),
    sharing: {
      shareText: jest.fn(async () => {}),
      shareViewAsImage: jest.fn(async () => {}),
      shareJsonFile: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(),
    },
  };
}

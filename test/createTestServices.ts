import type { AppServices } from "@/services/AppServices";

export function createTestServices(): AppServices {
  return {
    apiUrl: "",
    credentialStorage: {
      readCredentials: jest.fn(async () => null),
      writeCredentials: jest.fn(async () => {}),
      deleteCredentials: jest.fn(async () => {}),
    },
    push: {
      getPermissionStatus: jest.fn(async () => "undetermined"),
      requestPermission: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
      register: jest.fn(async () => null),
      showNotification: jest.fn(async () => {}),
      onReceive: jest.fn(() => jest.fn()),
      onTap: jest.fn(() => jest.fn()),
    },
    rewardedAd: { load: jest.fn(async () => {}), show: jest.fn(async () => "earned") },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareViewAsImage: jest.fn(async () => {}),
      shareJsonFile: jest.fn(async () => {}),
    },
  };
}

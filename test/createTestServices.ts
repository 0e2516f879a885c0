import type { AppServices } from "@/services/AppServices";

export function createTestServices(): AppServices {
  return {
    apiUrl: "",
    credentialStorage: {
      readCredentials: jest.fn(async () => null),
      writeCredentials: jest.fn(async () => {}),
      deleteCredentials: jest.fn(async () => {}),
    },
    rewardedAd: { load: jest.fn(async () => {}), show: jest.fn(async () => "earned") },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareViewAsImage: jest.fn(async () => {}),
      shareJsonFile: jest.fn(async () => {}),
    },
  };
}

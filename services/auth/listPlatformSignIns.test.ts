import { Platform } from "react-native";

import { listPlatformSignIns } from "./listPlatformSignIns";

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: jest.requireActual("@/app.config").default },
}));

const listProviders = () => listPlatformSignIns().map(({ provider }) => provider);

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = "";
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = "";
});

it("offers Apple on iOS only, and no unconfigured provider", () => {
  expect(listProviders()).toEqual(Platform.select({ ios: ["apple"], android: [] }));
});

it("offers Google on iOS only with the iOS client id", () => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = "ios-client";
  expect(listProviders()).toEqual(Platform.select({ ios: ["apple", "google"], android: [] }));
});

it("offers Google on Android only with the Android client id", () => {
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = "android-client";
  expect(listProviders()).toEqual(Platform.select({ ios: ["apple"], android: ["google"] }));
});

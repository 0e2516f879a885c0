import { App } from "@/app/App";
import { createDeviceServices } from "@/app/createDeviceServices";
import type { AppServices } from "@/services/AppServices";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { browserAppleSignIn } from "./browser/browserAppleSignIn";
import { browserCredentialStorage } from "./browser/browserCredentialStorage";
import { BrowserDatePicker } from "./browser/BrowserDatePicker";
import { browserPhotoLibrary } from "./browser/browserPhotoLibrary";
import { browserSharing } from "./browser/browserSharing";
import { DevelopmentMenu } from "./DevelopmentMenu";
import { getDevelopmentApiUrl } from "./developmentServer";
import { fakeBilling } from "./fakeBilling";
import { fakeMonitoring } from "./fakeMonitoring";
import { fakePush } from "./fakePush";
import { fakeRewardedAd } from "./fakeRewardedAd";

/** Stand-ins for the native modules that have no browser implementation. */
const browserServices: Partial<AppServices> = {
  credentialStorage: browserCredentialStorage,
  platformSignIns: [browserAppleSignIn],
  DatePicker: BrowserDatePicker,
  photoLibrary: browserPhotoLibrary,
  setColorScheme: (colorScheme) =>
    document.documentElement.style.setProperty("color-scheme", colorScheme),
  sharing: browserSharing,
};

const services: AppServices = {
  ...createDeviceServices(getDevelopmentApiUrl()),
  ...(Platform.OS === "web" ? browserServices : {}),
  monitoring: fakeMonitoring,
  push: fakePush,
  billing: fakeBilling,
  rewardedAd: fakeRewardedAd,
};

export function DevelopmentApp(): ReactNode {
  return <App services={services} overlay={<DevelopmentMenu />} />;
}

import { Appearance } from "react-native";

import { DeviceDatePicker } from "@/components/datePicker/DeviceDatePicker";
import { premiumPromotionAd } from "@/services/ads/premiumPromotionAd";
import type { AppServices } from "@/services/AppServices";
import { secureCredentialStorage } from "@/services/auth/credentialStorage";
import { listPlatformSignIns } from "@/services/auth/listPlatformSignIns";
import { unavailableBilling } from "@/services/billing/unavailableBilling";
import { devicePhotoLibrary } from "@/services/photos/photoLibrary";
import { createDevicePush } from "@/services/push/devicePush";
import { deviceSharing } from "@/services/sharing/sharing";

/** The real adapters of a phone. Only the production entry starts crash reporting. */
export function createDeviceServices(apiUrl: string): Omit<AppServices, "monitoring"> {
  return {
    apiUrl,
    billing: unavailableBilling,
    credentialStorage: secureCredentialStorage,
    platformSignIns: listPlatformSignIns(),
    DatePicker: DeviceDatePicker,
    photoLibrary: devicePhotoLibrary,
    push: createDevicePush(),
    rewardedAd: premiumPromotionAd,
    setColorScheme: Appearance.setColorScheme,
    sharing: deviceSharing,
  };
}

import { premiumPromotionAd } from "@/services/ads/premiumPromotionAd";
import type { AppServices } from "@/services/AppServices";
import { secureCredentialStorage } from "@/services/auth/credentialStorage";
import { createDevicePush } from "@/services/push/devicePush";
import { deviceSharing } from "@/services/sharing/sharing";

/** The real adapters of a phone. */
export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    credentialStorage: secureCredentialStorage,
    push: createDevicePush(),
    rewardedAd: premiumPromotionAd,
    sharing: deviceSharing,
  };
}

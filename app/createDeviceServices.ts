import { premiumPromotionAd } from "@/services/ads/premiumPromotionAd";
import type { AppServices } from "@/services/AppServices";
import { secureCredentialStorage } from "@/services/auth/credentialStorage";
import { deviceSharing } from "@/services/sharing/sharing";

/** The real adapters of a phone. */
export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    credentialStorage: secureCredentialStorage,
    rewardedAd: premiumPromotionAd,
    sharing: deviceSharing,
  };
}

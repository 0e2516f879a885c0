import type { RewardedAd } from "./ads/RewardedAd";
import type { CredentialStorage } from "./auth/credentialStorage";
import type { Sharing } from "./sharing/sharing";

/** Everything that an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  credentialStorage: CredentialStorage;
  rewardedAd: RewardedAd;
  sharing: Sharing;
}

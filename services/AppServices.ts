import type { RewardedAd } from "./ads/RewardedAd";
import type { CredentialStorage } from "./auth/credentialStorage";
import type { PlatformSignIn } from "./auth/PlatformSignIn";
import type { Billing } from "./billing/Billing";
import type { DatePicker } from "./datePicker/DatePicker";
import type { Monitoring } from "./monitoring/Monitoring";
import type { PhotoLibrary } from "./photos/photoLibrary";
import type { Push } from "./push/Push";
import type { Sharing } from "./sharing/sharing";

/** Everything that an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  billing: Billing;
  credentialStorage: CredentialStorage;
  /** One button each on Welcome. */
  platformSignIns: PlatformSignIn[];
  DatePicker: DatePicker;
  photoLibrary: PhotoLibrary;
  monitoring: Monitoring;
  push: Push;
  rewardedAd: RewardedAd;
  /** Applies to what the system draws: the keyboard, pickers and share sheet. */
  setColorScheme: (colorScheme: "light" | "dark") => void;
  sharing: Sharing;
}

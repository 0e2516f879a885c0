import type { PlatformSignIn } from "@/services/auth/PlatformSignIn";

/** Lays out Welcome as on an iPhone. Pressing the button shows the provider's failure state. */
export const browserAppleSignIn: PlatformSignIn = {
  provider: "apple",
  async requestIdentityToken() {
    throw new Error("expo-apple-authentication has no browser implementation");
  },
};

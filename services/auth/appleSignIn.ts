import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";

import type { PlatformSignIn } from "./PlatformSignIn";

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

export const appleSignIn: PlatformSignIn = {
  provider: "apple",
  async requestIdentityToken(nonce) {
    try {
      const requestedScopes = [AppleAuthenticationScope.EMAIL];
      return (await signInAsync({ requestedScopes, nonce })).identityToken;
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};

import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import { discovery } from "expo-auth-session/providers/google";

import type { PlatformSignIn } from "./PlatformSignIn";

/** Google's authorization code flow with PKCE, in the system browser. */
export function createGoogleSignIn(clientId: string, applicationId: string): PlatformSignIn {
  const redirectUri = `${applicationId}:/oauthredirect`;
  return {
    provider: "google",
    async requestIdentityToken(nonce) {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ["openid", "email"],
        prompt: Prompt.SelectAccount,
        extraParams: { nonce },
      });
      const result = await request.promptAsync(discovery);
      if (result.type === "error" && result.error?.code !== "access_denied")
        throw new Error(`Google authorization failed with code=${result.error?.code}`);
      if (result.type !== "success") return null;

      const { idToken } = await exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: result.params.code ?? "",
          extraParams: { code_verifier: request.codeVerifier ?? "" },
        },
        discovery,
      );
      if (!idToken) throw new Error("Google's token response has no id_token");
      return idToken;
    },
  };
}

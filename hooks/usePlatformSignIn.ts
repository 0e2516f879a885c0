import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { signInWithPlatform } from "@/services/api/generated/sdk.gen";
import type { PlatformSignIn } from "@/services/auth/PlatformSignIn";

import { useLanguage } from "./useLanguage";
import { useCompleteSignIn } from "./useSignIn";

/** A cancelled prompt resolves without signing in. */
export function usePlatformSignIn(): UseMutationResult<void, Error, PlatformSignIn> {
  const language = useLanguage();
  const completeSignIn = useCompleteSignIn();
  return useMutation({
    async mutationFn({ provider, requestIdentityToken }) {
      const nonce = randomUUID();
      const identityToken = await requestIdentityToken(nonce);
      if (identityToken === null) return;
      const { data } = await signInWithPlatform({
        body: { provider, identityToken, nonce, language },
      });
      await completeSignIn(data);
    },
  });
}

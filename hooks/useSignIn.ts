import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useDispatch } from "react-redux";

import { setAccessToken } from "@/services/api/apiClient";
import { sendSignInCode, verifySignInCode } from "@/services/api/generated/sdk.gen";
import type { SignInVerification } from "@/services/api/generated/types.gen";
import type { Credentials } from "@/services/auth/credentialStorage";
import { signedIn } from "@/store/authSlice";

import { useLanguage } from "./useLanguage";
import { useServices } from "./useServices";

/** Returns the last step of every sign-in method: it stores the credentials and opens the app. */
export function useCompleteSignIn(): (credentials: Credentials) => Promise<void> {
  const { credentialStorage } = useServices();
  const dispatch = useDispatch();
  return async (credentials) => {
    await credentialStorage.writeCredentials(credentials);
    setAccessToken(credentials.accessToken);
    dispatch(signedIn(credentials.userId));
  };
}

/** E-mails a code to an address. The result is the time, in epoch milliseconds, from which it can be resent. */
export function useSendSignInCode(): UseMutationResult<number, Error, string> {
  const language = useLanguage();
  return useMutation({
    async mutationFn(email) {
      const { data } = await sendSignInCode({ body: { email, language } });
      return Date.now() + data.resendAfterSeconds * 1000;
    },
  });
}

export function useVerifySignInCode(): UseMutationResult<void, Error, SignInVerification> {
  const completeSignIn = useCompleteSignIn();
  return useMutation({
    mutationFn: async (body) => completeSignIn((await verifySignInCode({ body })).data),
  });
}

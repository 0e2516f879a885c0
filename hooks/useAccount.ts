import { onlineManager, useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useDispatch } from "react-redux";

import { getAccessToken } from "@/services/api/apiClient";
import { deleteAccount, exportAccount, signOut } from "@/services/api/generated/sdk.gen";
import { accountDeleted } from "@/store/authSlice";

import { useErrorToast } from "./useErrorToast";
import { useLocalSignOut } from "./useLocalSignOut";
import { useServices } from "./useServices";

const EXPORT_FILE_NAME = "twosay-data.json";

export type SignOutScope = "thisDevice" | "allDevices";

export function useSignOut(): UseMutationResult<void, Error, SignOutScope> {
  const signOutLocally = useLocalSignOut();
  return useMutation({
    async mutationFn(scope) {
      if (scope === "allDevices") {
        await signOut({ body: { allDevices: true } });
      } else if (onlineManager.isOnline()) {
        // A failed revocation must not keep the user signed in: the token's only copy is deleted next.
        await signOut({ body: { allDevices: false } }).catch(() => undefined);
      }
      await signOutLocally();
    },
    onError: useErrorToast(),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const signOutLocally = useLocalSignOut();
  const dispatch = useDispatch();
  return useMutation({
    async mutationFn() {
      await deleteAccount();
      await signOutLocally();
      dispatch(accountDeleted());
    },
    onError: useErrorToast(),
  });
}

/** Passes everything that the server stores about the user to the share sheet, as a JSON file. */
export function useExportAccount(): UseMutationResult<void, Error, void> {
  const { sharing } = useServices();
  return useMutation({
    async mutationFn() {
      const accessToken = getAccessToken();
      const { data } = await exportAccount();
      // After a sign-out during the request, the share sheet would offer the data to the next user.
      if (getAccessToken() !== accessToken) return;
      await sharing.shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(data, null, 2));
    },
    onError: useErrorToast(),
  });
}

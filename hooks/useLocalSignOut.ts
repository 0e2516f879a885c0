import { useDispatch } from "react-redux";

import { setAccessToken } from "@/services/api/apiClient";
import { clearUserData } from "@/services/userData";
import { signedOut } from "@/store/authSlice";

import { useServices } from "./useServices";
import { useUserData } from "./useUserData";

/** Returns a function that removes the user's credentials and data from this device. It sends no request. */
export function useLocalSignOut(): () => Promise<void> {
  const { credentialStorage } = useServices();
  const userData = useUserData();
  const dispatch = useDispatch();
  return async () => {
    setAccessToken(null);
    dispatch(signedOut());
    await Promise.all([clearUserData(userData), credentialStorage.deleteCredentials()]);
  };
}

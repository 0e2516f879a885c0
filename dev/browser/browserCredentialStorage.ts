import type { CredentialStorage } from "@/services/auth/credentialStorage";
import { readJson, writeJson } from "@/services/storage/jsonStorage";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { BROWSER_CREDENTIALS_KEY } from "./browserStorageKeys";

export const browserCredentialStorage: CredentialStorage = {
  readCredentials: () => readJson(BROWSER_CREDENTIALS_KEY),
  writeCredentials: (credentials) => writeJson(BROWSER_CREDENTIALS_KEY, credentials),
  deleteCredentials: () => AsyncStorage.removeItem(BROWSER_CREDENTIALS_KEY),
};

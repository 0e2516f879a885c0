import * as SecureStore from "expo-secure-store";

import { CREDENTIALS_KEY } from "@/services/storage/storageKeys";

export interface Credentials {
  accessToken: string;
  /** Names the user's cached data, so that it opens without a request. */
  userId: string;
  /** The push token that the server has for `accessToken`. */
  uploadedPushToken?: string | null;
}

export interface CredentialStorage {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}

export const secureCredentialStorage: CredentialStorage = {
  async readCredentials() {
    const json = await SecureStore.getItemAsync(CREDENTIALS_KEY);
    return json === null ? null : JSON.parse(json);
  },
  writeCredentials: (credentials) =>
    SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials)),
  deleteCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY),
};

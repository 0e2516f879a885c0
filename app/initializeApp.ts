import Ionicons from "@expo/vector-icons/Ionicons";
import { Fraunces_700Bold } from "@expo-google-fonts/fraunces/700Bold";
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import * as Font from "expo-font";

import { configureApiClient, setAccessToken } from "@/services/api/apiClient";
import { observeDeviceState } from "@/services/api/queryClient";
import type { AppServices } from "@/services/AppServices";
import { readJson } from "@/services/storage/jsonStorage";
import { PREFERENCES_KEY } from "@/services/storage/storageKeys";
import { type AppStore, createAppStore } from "@/store/appStore";
import { accessRevoked } from "@/store/authSlice";
import { getDefaultPreferences, type PreferencesState } from "@/store/preferencesSlice";

/** Loads fonts, credentials and preferences from the device. It sends no request. */
export async function initializeApp(services: AppServices): Promise<AppStore> {
  const [credentials, preferences] = await Promise.all([
    services.credentialStorage.readCredentials(),
    readJson<PreferencesState>(PREFERENCES_KEY),
    Font.loadAsync({ Fraunces_700Bold, Nunito_600SemiBold, Nunito_800ExtraBold, ...Ionicons.font }),
  ]);
  const store = createAppStore({
    auth: { userId: credentials?.userId ?? null, wasRevoked: false },
    preferences: preferences ?? getDefaultPreferences(),
  });

  observeDeviceState();
  setAccessToken(credentials?.accessToken ?? null);
  configureApiClient({
    apiUrl: services.apiUrl,
    onFailedRequest: services.monitoring.reportFailedRequest,
    onUnauthorized() {
      setAccessToken(null);
      store.dispatch(accessRevoked());
      void services.credentialStorage.deleteCredentials();
    },
  });
  return store;
}

import { combineSlices, configureStore, type Store } from "@reduxjs/toolkit";

import { i18n } from "@/services/i18n";
import { writeJson } from "@/services/storage/jsonStorage";
import { PREFERENCES_KEY } from "@/services/storage/storageKeys";

import { authSlice } from "./authSlice";
import { preferencesSlice } from "./preferencesSlice";

const reducer = combineSlices(authSlice, preferencesSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = Store<AppState>;

/** Creates the store, which keeps i18next and device storage in step with the preferences. */
export function createAppStore(preloadedState: Partial<AppState>): AppStore {
  const store = configureStore({ reducer, preloadedState });
  let { preferences } = store.getState();
  void i18n.changeLanguage(preferences.language);

  store.subscribe(() => {
    if (store.getState().preferences === preferences) return;
    preferences = store.getState().preferences;
    void i18n.changeLanguage(preferences.language);
    void writeJson(PREFERENCES_KEY, preferences);
  });
  return store;
}

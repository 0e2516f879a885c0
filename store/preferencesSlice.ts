import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { getLocales } from "expo-localization";

import type { Language } from "@/constants/languages";
import type { ThemeChoice } from "@/lib/palette";
import type { TimeOfDay } from "@/lib/timeOfDay";

import { accessRevoked, signedOut } from "./authSlice";

export interface PreferencesState {
  language: Language;
  /** `null` until a theme is chosen on this device; the account's theme applies until then. */
  theme: ThemeChoice | null;
  dailyReminderTime: TimeOfDay | null;
}

export function getDefaultPreferences(): PreferencesState {
  return {
    language: getLocales()[0].languageCode === "tr" ? "tr" : "en",
    theme: null,
    dailyReminderTime: null,
  };
}

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: getDefaultPreferences,
  reducers: {
    languageSelected(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    dailyReminderTimeSelected(state, action: PayloadAction<TimeOfDay | null>) {
      state.dailyReminderTime = action.payload;
    },
    themeSelected(state, action: PayloadAction<ThemeChoice>) {
      state.theme = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(signedOut, accessRevoked), (state) => {
      state.theme = null;
      state.dailyReminderTime = null;
    });
  },
});

export const { dailyReminderTimeSelected, languageSelected, themeSelected } =
  preferencesSlice.actions;

import { useCalendars } from "expo-localization";
import { useEffect } from "react";

import { useHome } from "./useHome";
import { useIsOnline } from "./useIsOnline";
import { useLanguage } from "./useLanguage";
import { useThemeChoice } from "./useThemeChoice";
import { useUpdateMe } from "./useUpdateMe";

/** Copies the device's language, time zone and theme to the account whenever they differ from it. */
export function usePreferenceUpload(): void {
  const { me } = useHome();
  const { mutate: updateMe } = useUpdateMe();
  const isOnline = useIsOnline();
  const language = useLanguage();
  const timeZone = useCalendars()[0].timeZone ?? "UTC";
  const { themeId, customColor } = useThemeChoice(me);

  const shouldUploadLanguage = isOnline && language !== me.language;
  useEffect(() => {
    if (shouldUploadLanguage) updateMe({ language });
  }, [shouldUploadLanguage, language, updateMe]);

  const shouldUploadTimeZone = isOnline && timeZone !== me.timeZone;
  useEffect(() => {
    if (shouldUploadTimeZone) updateMe({ timeZone });
  }, [shouldUploadTimeZone, timeZone, updateMe]);

  const shouldUploadTheme =
    isOnline && me.isPremium && (themeId !== me.themeId || customColor !== me.customColor);
  useEffect(() => {
    if (shouldUploadTheme) updateMe({ themeId, customColor });
  }, [shouldUploadTheme, themeId, customColor, updateMe]);
}

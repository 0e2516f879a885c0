import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FREE_THEME_ID, PRESET_THEME_IDS, type ThemeId } from "@/constants/themes";
import { SPACING } from "@/constants/tokens";
import { useHome } from "@/hooks/useHome";
import { useSelectTheme, useThemeChoice } from "@/hooks/useThemeChoice";

import { ThemeSwatch } from "./ThemeSwatch";

const THEME_IDS: ThemeId[] = [...PRESET_THEME_IDS, "custom"];

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me } = useHome();
  const choice = useThemeChoice(me);
  const selectTheme = useSelectTheme();
  const effectiveThemeId = me.isPremium ? choice.themeId : FREE_THEME_ID;
  const isThemeLocked = (themeId: ThemeId): boolean => !me.isPremium && themeId !== FREE_THEME_ID;

  function handlePress(themeId: ThemeId): void {
    if (isThemeLocked(themeId)) return navigation.navigate("Paywall", { themeId });
    if (themeId === "custom") return navigation.navigate("CustomColor");
    // After a lapse, a tap on the already selected free theme must not erase the stored choice.
    if (themeId !== effectiveThemeId) selectTheme(themeId);
  }

  return (
    <View role="radiogroup" aria-label={t("settings.theme.title")} style={styles.grid}>
      {THEME_IDS.map((themeId) => (
        <ThemeSwatch
          key={themeId}
          theme={{ themeId, customColor: choice.customColor }}
          isSelected={themeId === effectiveThemeId}
          isLocked={isThemeLocked(themeId)}
          onPress={() => handlePress(themeId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 2,
    rowGap: 6,
    marginHorizontal: -SPACING.xs,
    marginBottom: SPACING.xs,
  },
});

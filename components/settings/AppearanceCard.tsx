import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import { Card } from "@/components/ui/Card";
import { ChipButton } from "@/components/ui/Chip";
import { Divider } from "@/components/ui/Divider";
import { Text } from "@/components/ui/Text";
import { LANGUAGE_NAMES, LANGUAGES } from "@/constants/languages";
import { SPACING } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import { languageSelected } from "@/store/preferencesSlice";

import { ThemePicker } from "./ThemePicker";

export function AppearanceCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selectedLanguage = useLanguage();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        {t("settings.theme.title")}
      </Text>
      <ThemePicker />
      <Divider />
      <View style={styles.row}>
        <Text role="heading" variant="bodyStrong">
          {t("common.language")}
        </Text>
        <View role="radiogroup" aria-label={t("common.language")} style={styles.row}>
          {LANGUAGES.map((language) => (
            <ChipButton
              key={language}
              label={LANGUAGE_NAMES[language]}
              isSelected={language === selectedLanguage}
              onPress={() => dispatch(languageSelected(language))}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 6,
  },
});

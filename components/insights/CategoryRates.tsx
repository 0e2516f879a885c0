import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { MAX_FONT_SCALE, Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import type { CategoryMatchRate } from "@/services/api/generated/types.gen";

const PERCENT_COLUMN_WIDTH = 44;

export function CategoryRates({ categories }: { categories: CategoryMatchRate[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  const minWidth = PERCENT_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.table}>
      {categories.map(({ quiz, matchPercent }) => (
        <View key={quiz.id} style={styles.row}>
          <Text aria-hidden style={styles.title}>
            {quiz.title[language]}
          </Text>
          <ProgressBar label={quiz.title[language]} percent={matchPercent} style={styles.bar} />
          <Text aria-hidden variant="bodyStrong" align="right" style={{ minWidth }}>
            {t("common.percent", { value: matchPercent })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 10 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 6 },
  bar: { flex: 5 },
});

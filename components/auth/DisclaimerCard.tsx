import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";

const STATEMENTS = [
  { key: "purpose", icon: "sparkles" },
  { key: "scores", icon: "heart" },
  { key: "support", icon: "help-buoy" },
] as const;

export function DisclaimerCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {STATEMENTS.map(({ key, icon }) => (
        <View key={key} style={styles.statement}>
          <IconTile icon={icon} />
          <View style={styles.text}>
            <Text variant="bodyStrong">{t(`auth.disclaimer.${key}.title`)}</Text>
            <Text color="textSecondary">{t(`auth.disclaimer.${key}.body`)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  statement: { flexDirection: "row", gap: SPACING.md },
  text: { flex: 1 },
});

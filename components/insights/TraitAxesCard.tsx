import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AxisScale } from "@/components/ui/AxisScale";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import type { TraitAxis } from "@/services/api/generated/types.gen";

export function TraitAxesCard({ axes }: { axes: TraitAxis[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {t("insights.traits.title")}
        </Text>
        <Chip icon="lock-closed" label={t("insights.traits.private")} />
      </View>
      {axes.map((axis) => (
        <View key={axis.traitTag}>
          <Text variant="bodyStrong">{axis.name[language]}</Text>
          <AxisScale
            lowPole={axis.lowPole[language]}
            highPole={axis.highPole[language]}
            position={axis.position}
          />
        </View>
      ))}
      <Text variant="caption" color="textSecondary">
        {t(axes.length > 0 ? "insights.traits.explanation" : "insights.traits.empty")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
});

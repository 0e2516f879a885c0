import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import type { Insights } from "@/services/api/generated/types.gen";

import { MatchRateChart } from "./MatchRateChart";

interface MatchRateCardProps {
  insights: Insights;
  /** The content under the chart. */
  children: ReactNode;
}

export function MatchRateCard({ insights, children }: MatchRateCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View>
        <View style={styles.header}>
          <View accessible style={styles.rate}>
            <Text variant="caption" color="textSecondary">
              {t("insights.matchRate.title")}
            </Text>
            <Text variant="title">{t("common.percent", { value: insights.matchPercent })}</Text>
          </View>
          <Chip label={t("insights.quizCount", { count: insights.quizCount })} />
        </View>
        <MatchRateChart series={insights.series} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  rate: { flex: 1 },
});

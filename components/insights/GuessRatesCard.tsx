import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import { usePartnerName } from "@/hooks/useHome";
import type { Insights, MatchRate } from "@/services/api/generated/types.gen";

interface GuessRateProps {
  guesser: "self" | "partner";
  title: string;
  rate: MatchRate | null;
}

function GuessRate({ guesser, title, rate }: GuessRateProps): ReactNode {
  const { t } = useTranslation();
  const percent = rate ? t("common.percent", { value: rate.matchPercent }) : "–";
  const detail = rate
    ? t("insights.guesses.detail", { count: rate.quizCount })
    : t("insights.guesses.none");
  return (
    <View
      accessible
      role="group"
      aria-label={rate ? `${title}: ${percent} ${detail}` : `${title}: ${detail}`}
      style={styles.column}
    >
      <Avatar character={guesser} size={56} />
      <Text variant="captionStrong" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="title">{percent}</Text>
      <Text variant="caption" color="textSecondary" align="center">
        {detail}
      </Text>
    </View>
  );
}

export function GuessRatesCard({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation();
  const partnerName = usePartnerName();
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t("insights.guesses.title")}
      </Text>
      <View style={styles.columns}>
        <GuessRate guesser="self" title={t("insights.guesses.own")} rate={insights.ownGuesses} />
        <GuessRate
          guesser="partner"
          title={t("insights.guesses.partner", { name: partnerName })}
          rate={insights.partnerGuesses}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: SPACING.md },
  column: { flex: 1, alignItems: "center" },
  title: { maxWidth: "100%", marginTop: SPACING.sm },
});

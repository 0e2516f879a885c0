import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Headline } from "@/components/ui/Headline";
import { MAX_FIXED_FONT_SCALE, Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import { useIsCompactWindow } from "@/hooks/useIsCompactWindow";
import { getScoreLevel, type Score } from "@/lib/scoring";
import type { ScoreKind } from "@/services/quizSessions/quizSession";

import { ScoreRing } from "./ScoreRing";

function Player({ character, name }: { character: "self" | "partner"; name: string }): ReactNode {
  const avatarSize = useIsCompactWindow() ? 46 : 56;
  return (
    <View style={styles.player}>
      <Avatar character={character} size={avatarSize} />
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {name}
      </Text>
    </View>
  );
}

interface ScoreSummaryProps {
  kind: ScoreKind;
  score: Score;
  ownName: string;
  partnerName: string;
  isPartnerGuesser?: boolean;
}

export function ScoreSummary({
  kind,
  score,
  ownName,
  partnerName,
  isPartnerGuesser,
}: ScoreSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { matchCount, questionCount, matchPercent } = score;
  const sentences = [
    isPartnerGuesser
      ? t("result.guess.partnerSummary", { name: partnerName, matchCount, questionCount })
      : t(`result.${kind}.summary`, { matchCount, questionCount }),
  ];
  if (matchCount < questionCount)
    sentences.push(t("result.mismatchCount", { count: questionCount - matchCount }));
  return (
    <>
      <View style={styles.row}>
        <Player character="self" name={ownName} />
        <ScoreRing percent={matchPercent} label={t(`result.${kind}.scoreLabel`)} />
        <Player character="partner" name={partnerName} />
      </View>
      <Headline
        title={t(`result.${kind}.headline.${getScoreLevel(matchPercent)}`)}
        message={sentences.join(" ")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  player: { flex: 1, alignItems: "center", gap: SPACING.xs },
});

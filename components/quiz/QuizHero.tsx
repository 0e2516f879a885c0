import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { QUESTIONS_PER_SESSION } from "@/constants/limits";
import { BRAND_COLORS, RADIUS, SPACING } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import type { BankQuiz } from "@/services/api/generated/types.gen";

import { PosterBackdrop } from "./PosterBackdrop";

export function QuizHero({ quiz }: { quiz: BankQuiz }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.hero}>
      <PosterBackdrop quiz={quiz} />
      <View style={styles.caption}>
        <Text role="heading" variant="title" style={styles.text}>
          {quiz.title[language]}
        </Text>
        <Text style={styles.text}>
          {t("play.intro.length", {
            count: Math.min(QUESTIONS_PER_SESSION, quiz.questions.length),
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: BRAND_COLORS.ink,
    overflow: "hidden",
  },
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    paddingHorizontal: 20,
    paddingVertical: 14,
  },
  text: { flexShrink: 1, color: BRAND_COLORS.onArtwork },
});

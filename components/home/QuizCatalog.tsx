import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { SectionHeader } from "@/components/ui/SectionHeader";
import { SCREEN_PADDING, SPACING } from "@/constants/tokens";
import type { BankQuiz } from "@/services/api/generated/types.gen";

import { PosterCard } from "./PosterCard";

// Leaves part of the third card visible, which shows that the row scrolls.
const CAROUSEL_CARD_WINDOW_FRACTION = 0.4;

export function QuizCatalog({ quizzes }: { quizzes: BankQuiz[] }): ReactNode {
  const { t } = useTranslation();
  const carouselCardWidth = useWindowDimensions().width * CAROUSEL_CARD_WINDOW_FRACTION;
  const swipeQuizzes = quizzes.filter((quiz) => quiz.kind === "swipe");
  const categoryQuizzes = quizzes.filter((quiz) => quiz.kind === "category");
  return (
    <>
      <SectionHeader title={t("home.quickSwipes")} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.carouselContent}
      >
        {swipeQuizzes.map((quiz) => (
          <PosterCard key={quiz.id} quiz={quiz} width={carouselCardWidth} />
        ))}
      </ScrollView>
      <SectionHeader title={t("home.goDeeper")} />
      <View style={styles.grid}>
        {categoryQuizzes.map((quiz) => (
          <PosterCard key={quiz.id} quiz={quiz} width="48.3%" />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  carouselContent: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: SPACING.md,
  },
});

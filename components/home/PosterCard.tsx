import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Poster } from "@/components/quiz/Poster";
import { PosterScrim } from "@/components/quiz/PosterScrim";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { POSTER_ASPECT_RATIO } from "@/constants/posters";
import { BRAND_COLORS, RADIUS, SPACING } from "@/constants/tokens";
import { useIsCompactWindow } from "@/hooks/useIsCompactWindow";
import { useLanguage } from "@/hooks/useLanguage";
import type { BankQuiz } from "@/services/api/generated/types.gen";

export function PosterCard({
  quiz,
  width,
}: {
  quiz: BankQuiz;
  width: number | `${number}%`;
}): ReactNode {
  const navigation = useNavigation();
  const isCompact = useIsCompactWindow();
  const title = quiz.title[useLanguage()];
  return (
    <Touchable
      aria-label={title}
      onPress={() => navigation.navigate("QuizIntro", { quizId: quiz.id })}
      style={[styles.card, { width }]}
    >
      <Poster quiz={quiz} style={styles.poster} />
      <PosterScrim />
      <Text
        variant="heading"
        maxFontSizeMultiplier={1.3}
        style={[styles.title, isCompact && styles.compactTitle]}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, backgroundColor: BRAND_COLORS.ink, overflow: "hidden" },
  poster: { width: "100%", aspectRatio: POSTER_ASPECT_RATIO },
  title: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.xs,
    bottom: SPACING.md,
    color: BRAND_COLORS.onArtwork,
    fontSize: 16,
    lineHeight: 20,
  },
  compactTitle: { bottom: SPACING.sm, fontSize: 14, lineHeight: 17 },
});

import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { POSTER_ASPECT_RATIO, POSTER_TITLE_AREA_HEIGHT } from "@/constants/posters";
import type { QuizSummary } from "@/services/api/generated/types.gen";

import { Poster } from "./Poster";

interface PosterSceneProps {
  quiz: QuizSummary;
  style: StyleProp<ViewStyle>;
}

/** A poster without its title area. A short frame crops the sky, never the characters. */
export function PosterScene({ quiz, style }: PosterSceneProps): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.poster}>
        <Poster quiz={quiz} style={StyleSheet.absoluteFill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", pointerEvents: "none" },
  poster: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    aspectRatio: POSTER_ASPECT_RATIO,
    transform: [{ translateY: POSTER_TITLE_AREA_HEIGHT }],
  },
});

import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  interpolate,
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withTiming,
} from "react-native-reanimated";

import { PosterScene } from "@/components/quiz/PosterScene";
import { Chip } from "@/components/ui/Chip";
import { RADIUS, SHADOW, SPACING } from "@/constants/tokens";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useLanguage } from "@/hooks/useLanguage";
import { usePalette } from "@/hooks/usePalette";
import { EXIT_DURATION_MS, useSwipeGesture } from "@/hooks/useSwipeGesture";
import type { Choice, QuizSummary } from "@/services/api/generated/types.gen";

import { ChoiceStamp } from "./ChoiceStamp";
import { QuestionText } from "./QuestionText";

const MAX_TILT_DEGREES = 8;
const NEXT_CARD_SCALE = 0.95;

interface SwipeCardProps {
  quiz: QuizSummary;
  text: string;
  reminder: string | undefined;
  isCurrent: boolean;
  choice: Choice | undefined;
  /** Receives the offset of this card while it is the current one. */
  currentOffsetX: SharedValue<number>;
  onSwipe: (choice: Choice) => void;
}

export function SwipeCard({
  quiz,
  text,
  reminder,
  isCurrent,
  choice,
  currentOffsetX,
  onSwipe,
}: SwipeCardProps): ReactNode {
  const palette = usePalette();
  const language = useLanguage();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { gesture, offsetX } = useSwipeGesture({ isCurrent, choice, onSwipe });
  const isFadingOut = useReducedMotion() && choice !== undefined;

  const isNext = !isCurrent && choice === undefined;
  const scale = useDerivedValue(() =>
    withTiming(isNext ? NEXT_CARD_SCALE : 1, { duration: EXIT_DURATION_MS }),
  );

  useAnimatedReaction(
    () => offsetX.get(),
    (value) => {
      if (isCurrent) currentOffsetX.set(value);
    },
  );

  const motionStyle = useAnimatedStyle(() => {
    const translateX = isFadingOut ? 0 : offsetX.get();
    const tilt = interpolate(
      translateX,
      [-width / 2, width / 2],
      [-MAX_TILT_DEGREES, MAX_TILT_DEGREES],
      "clamp",
    );
    return { transform: [{ translateX }, { rotate: `${tilt}deg` }, { scale: scale.get() }] };
  });
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isFadingOut ? 0 : 1, {
      duration: EXIT_DURATION_MS,
      reduceMotion: ReduceMotion.Never,
    }),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={isCurrent ? "current-card" : undefined}
        aria-hidden={!isCurrent}
        style={[
          styles.card,
          isCurrent ? styles.current : styles.inactive,
          { backgroundColor: palette.surface, borderColor: palette.border },
          motionStyle,
          fadeStyle,
        ]}
      >
        {!isLargeText && <PosterScene quiz={quiz} style={styles.poster} />}
        <ScrollView
          persistentScrollbar
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}
        >
          {reminder !== undefined && <Chip label={reminder} />}
          <QuestionText text={text} />
        </ScrollView>
        <ChoiceStamp choice="A" label={quiz.labelA[language]} offsetX={offsetX} />
        <ChoiceStamp choice="B" label={quiz.labelB[language]} offsetX={offsetX} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    overflow: "hidden",
  },
  current: { boxShadow: SHADOW.raised },
  inactive: { pointerEvents: "none" },
  // A long question shrinks the poster to its minimum before the text has to scroll.
  poster: { height: "50%", minHeight: "30%", flexShrink: 1000 },
  body: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    paddingHorizontal: 20,
    paddingVertical: SPACING.md,
  },
});

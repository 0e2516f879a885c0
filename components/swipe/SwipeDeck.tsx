import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { RADIUS, SPACING } from "@/constants/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useIsCompactWindow } from "@/hooks/useIsCompactWindow";
import { useLanguage } from "@/hooks/useLanguage";
import { usePalette } from "@/hooks/usePalette";
import type { Choice, QuizSummary, SessionQuestion } from "@/services/api/generated/types.gen";

import { ChoiceButtons } from "./ChoiceButtons";
import { SwipeCard } from "./SwipeCard";
import { SwipeProgress } from "./SwipeProgress";

interface SwipeDeckProps {
  title: string;
  quiz: QuizSummary;
  questions: SessionQuestion[];
  /** The choices so far, in card order. The next card is the current one. */
  choices: Choice[];
  /** Shown on every card, such as whose answer is being predicted. */
  reminder?: string;
  onAnswer: (questionId: string, choice: Choice) => void;
  onUndo: () => void;
  onClose: () => void;
  /** An extra header button. */
  children?: ReactNode;
}

export function SwipeDeck({
  title,
  quiz,
  questions,
  choices,
  reminder,
  onAnswer,
  onUndo,
  onClose,
  children,
}: SwipeDeckProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const language = useLanguage();
  const verticalGap = useIsCompactWindow() ? SPACING.md : SPACING.xl;
  const bottomInset = useBottomInset();

  const currentOffsetX = useSharedValue(0);
  const currentIndex = choices.length;
  const currentQuestion = questions[currentIndex];
  const position = {
    number: Math.min(currentIndex + 1, questions.length),
    total: questions.length,
  };
  const progressLabel = t("play.swipe.progress", position);
  useAnnouncement(
    currentQuestion && [`${progressLabel}.`, currentQuestion.text[language], reminder].join(" "),
  );

  function answerQuestion(question: SessionQuestion | undefined, choice: Choice): void {
    if (!question || question !== currentQuestion) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    onAnswer(question.id, choice);
  }

  // The previous card stays mounted for its exit and for Undo. Reversing draws earlier cards on top.
  const cards = questions
    .map((question, index) => ({ question, index }))
    .filter(({ index }) => Math.abs(index - currentIndex) <= 1)
    .reverse();

  return (
    <View style={[styles.container, { paddingBottom: bottomInset + verticalGap }]}>
      <ScreenHeader
        leadingAction="close"
        title={t("play.swipe.header", { title, ...position })}
        onLeave={onClose}
      >
        {children}
        <IconButton
          icon="arrow-undo"
          label={t("play.swipe.undo")}
          isDisabled={currentIndex === 0}
          onPress={onUndo}
        />
      </ScreenHeader>
      <SwipeProgress
        label={progressLabel}
        answerCount={currentIndex}
        questionCount={questions.length}
      />
      <View
        style={[styles.stack, { marginTop: verticalGap, marginBottom: verticalGap + SPACING.lg }]}
      >
        {currentIndex < questions.length - 1 && (
          <View
            style={[
              styles.stackEdge,
              { backgroundColor: palette.surface, borderColor: palette.border },
            ]}
          />
        )}
        {cards.map(({ question, index }) => (
          <SwipeCard
            key={question.id}
            quiz={quiz}
            text={question.text[language]}
            reminder={reminder}
            isCurrent={index === currentIndex}
            choice={choices[index]}
            currentOffsetX={currentOffsetX}
            onSwipe={(choice) => answerQuestion(question, choice)}
          />
        ))}
      </View>
      <ChoiceButtons
        quiz={quiz}
        currentOffsetX={currentOffsetX}
        onChoose={(choice) => answerQuestion(currentQuestion, choice)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  stack: { flex: 1, marginHorizontal: 22 },
  stackEdge: {
    position: "absolute",
    top: SPACING.xl,
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: -SPACING.md,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
});

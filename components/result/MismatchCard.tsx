import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { ChoiceChip } from "@/components/quiz/ChoiceChip";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import { COUNT_UP_DURATION_MS } from "@/hooks/useCountUp";
import { useLanguage } from "@/hooks/useLanguage";
import type { QuizSummary } from "@/services/api/generated/types.gen";
import type { AnsweredQuestion } from "@/services/quizSessions/quizSession";

const STAGGER_MS = 120;

interface MismatchCardProps extends Pick<ViewProps, "onLayout"> {
  /** The card's position in its list, which delays its entrance. */
  index: number;
  quiz: QuizSummary;
  /** The partner chose the other side. */
  ownAnswer: AnsweredQuestion;
  ownName: string;
  partnerName: string;
  children?: ReactNode;
}

export function MismatchCard({
  index,
  quiz,
  ownAnswer,
  ownName,
  partnerName,
  onLayout,
  children,
}: MismatchCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { question, choice } = ownAnswer;

  const slideDistance = useReducedMotion() ? 0 : SPACING.xl;
  const entrance = useSharedValue(0);
  useEffect(() => {
    entrance.set(
      withDelay(
        COUNT_UP_DURATION_MS + index * STAGGER_MS,
        withTiming(1, { reduceMotion: ReduceMotion.Never }),
      ),
    );
  }, [entrance, index]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [{ translateY: (1 - entrance.get()) * slideDistance }],
  }));

  return (
    <Animated.View testID="mismatch" onLayout={onLayout} style={entranceStyle}>
      <Card style={styles.card}>
        <Text variant="bodyStrong">{question.text[language]}</Text>
        <View style={styles.choices}>
          <ChoiceChip quiz={quiz} choice={choice} name={ownName} />
          <ChoiceChip quiz={quiz} choice={choice === "A" ? "B" : "A"} name={partnerName} />
        </View>
        <Divider />
        <View style={styles.prompt}>
          <Icon name="chatbubbles" />
          <Text color="textSecondary" style={styles.promptText}>
            {question.discussionPrompt?.[language] ?? t("result.discussion.defaultPrompt")}
          </Text>
        </View>
        {children}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  prompt: { flexDirection: "row", gap: SPACING.sm },
  promptText: { flex: 1 },
});

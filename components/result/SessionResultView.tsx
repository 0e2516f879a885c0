import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

import { FeedbackView } from "@/components/feedback/FeedbackView";
import { Button } from "@/components/ui/Button";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { useFeedback } from "@/hooks/useFeedback";
import { useReportContent } from "@/hooks/useReportContent";
import { listAnsweredQuestions, type QuizSession } from "@/services/quizSessions/quizSession";

import { AnswerList } from "./AnswerList";
import { PlayAgainButton } from "./PlayAgainButton";
import { SharedResult } from "./SharedResult";
import { SoloSummary } from "./SoloSummary";
import { TallyBar } from "./TallyBar";
import { WaitingSummary } from "./WaitingSummary";

/** A session that the user has finished: its result or waiting state, and its feedback. */
export function SessionResultView({ session }: { session: QuizSession }): ReactNode {
  const { t } = useTranslation();
  const feedback = useFeedback(session);
  const reportContent = useReportContent();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const shouldScrollToFeedback = useRef(false);

  function handleFeedbackPress(): void {
    shouldScrollToFeedback.current = true;
    feedback.loadFeedback();
  }

  function handleFeedbackLayout(event: LayoutChangeEvent): void {
    if (!shouldScrollToFeedback.current) return;
    shouldScrollToFeedback.current = false;
    scrollViewRef.current?.scrollTo({ y: event.nativeEvent.layout.y, animated: !isMotionReduced });
  }

  return (
    <>
      <FormScrollView ref={scrollViewRef}>
        {session.result ? (
          <SharedResult session={session} result={session.result} />
        ) : (
          <>
            {session.mode === "solo" ? (
              <SoloSummary session={session} />
            ) : (
              <WaitingSummary session={session} />
            )}
            <TallyBar session={session} />
            {!feedback.body?.answers.length && (
              <AnswerList
                title={t(session.isGuesser ? "result.yourGuesses" : "result.yourAnswers")}
                quiz={session.quiz}
                answers={listAnsweredQuestions(session)}
              />
            )}
          </>
        )}
        {feedback.body && (
          <View onLayout={handleFeedbackLayout}>
            <FeedbackView
              quiz={session.quiz}
              body={feedback.body}
              isFallback={feedback.isFallback}
              isRetrying={feedback.isLoading}
              onRetry={feedback.loadFeedback}
            />
          </View>
        )}
        {session.mode === "custom" && !session.isInitiator && (
          <Button
            variant="text"
            size="small"
            icon="flag-outline"
            label={t("result.report.customQuiz.action")}
            onPress={() => reportContent({ kind: "customQuiz", subjectId: session.quiz.id })}
          />
        )}
      </FormScrollView>
      <ScreenFooter style={styles.footer}>
        <PlayAgainButton quiz={session.quiz} />
        {!feedback.body && (
          <Button
            icon="sparkles"
            label={t("feedback.action")}
            isLoading={feedback.isLoading}
            onPress={handleFeedbackPress}
            style={styles.feedbackButton}
          />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", flexWrap: "wrap" },
  feedbackButton: { flexGrow: 6, paddingHorizontal: 12 },
});

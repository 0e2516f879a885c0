import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FeedbackView } from "@/components/feedback/FeedbackView";
import { Button } from "@/components/ui/Button";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { useFeedback } from "@/hooks/useFeedback";
import { useReportContent } from "@/hooks/useReportContent";
import { useScrollTarget } from "@/hooks/useScrollTarget";
import { listAnsweredQuestions, type QuizSession } from "@/services/quizSessions/quizSession";

import { AnswerList } from "./AnswerList";
import { PlayAgainButton } from "./PlayAgainButton";
import { SharedResult } from "./SharedResult";
import { SoloSummary } from "./SoloSummary";
import { TallyBar } from "./TallyBar";
import { WaitingSummary } from "./WaitingSummary";

const FEEDBACK_TARGET_ID = "feedback";

interface SessionResultViewProps {
  session: QuizSession;
  /** The mismatch to scroll to. */
  initialQuestionId: string | undefined;
}

/** A session that the user has finished: its result or waiting state, and its feedback. */
export function SessionResultView({
  session,
  initialQuestionId,
}: SessionResultViewProps): ReactNode {
  const { t } = useTranslation();
  const feedback = useFeedback(session);
  const reportContent = useReportContent();
  const { scrollViewRef, setScrollTarget, handleTargetLayout } = useScrollTarget(initialQuestionId);

  function handleFeedbackPress(): void {
    setScrollTarget(FEEDBACK_TARGET_ID);
    feedback.loadFeedback();
  }

  return (
    <>
      <FormScrollView ref={scrollViewRef}>
        {session.result ? (
          <SharedResult
            session={session}
            result={session.result}
            onMismatchLayout={handleTargetLayout}
          />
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
          <View onLayout={(event) => handleTargetLayout(FEEDBACK_TARGET_ID, event)}>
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

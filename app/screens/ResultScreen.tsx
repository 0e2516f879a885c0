import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { StackScreenProps } from "@/app/navigation/routes";
import { SessionContent } from "@/components/quiz/SessionContent";
import { LanguageToggle } from "@/components/result/LanguageToggle";
import { ResultBackground } from "@/components/result/ResultBackground";
import { SessionResultView } from "@/components/result/SessionResultView";
import { ShareSessionButton } from "@/components/result/ShareSessionButton";
import { YourTurnState } from "@/components/result/YourTurnState";
import { formatSessionTitle } from "@/components/sessionList/sessionText";
import { OfflineBanner } from "@/components/status/OfflineBanner";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { RADIUS } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import { useQuizSession } from "@/hooks/useQuizSession";
import { useMarkResultSeen } from "@/hooks/useSessionActions";

const CARD_SKELETON = (
  <Card>
    <SkeletonBlock width="90%" height={14} />
    <SkeletonBlock width="55%" height={14} />
    <SkeletonBlock width="70%" height={30} />
    <SkeletonBlock width="80%" height={14} />
  </Card>
);

const SKELETON = (
  <Skeleton>
    <SkeletonBlock width={160} height={160} borderRadius={RADIUS.pill} alignSelf="center" />
    <SkeletonBlock width={220} height={44} alignSelf="center" />
    <SkeletonBlock height={32} />
    {CARD_SKELETON}
    {CARD_SKELETON}
  </Skeleton>
);

export function ResultScreen({ navigation, route }: StackScreenProps<"Result">): ReactNode {
  const { sessionId, questionId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const sessionQuery = useQuizSession(sessionId);
  const session = sessionQuery.data;

  const { mutate: markResultSeen } = useMarkResultSeen();
  const hasUnseenResult = Boolean(session?.result) && !session?.hasSeenResult;
  useEffect(() => {
    if (hasUnseenResult) markResultSeen(sessionId);
  }, [hasUnseenResult, markResultSeen, sessionId]);

  // Closing ends the play flow, so it skips the intro; opened from a list, it returns to that list.
  function handleClose(): void {
    if (navigation.getState().routes.at(-2)?.name === "QuizIntro") navigation.popToTop();
    else navigation.goBack();
  }

  return (
    <Screen>
      <ResultBackground />
      <ScreenHeader
        leadingAction="close"
        title={session && formatSessionTitle(session, language, t)}
        titleAlign="left"
        onLeave={handleClose}
      >
        <LanguageToggle />
        {session?.state === "complete" && <ShareSessionButton session={session} />}
      </ScreenHeader>
      <OfflineBanner />
      <SessionContent query={sessionQuery} skeleton={SKELETON}>
        {(loadedSession) =>
          loadedSession.hasFinished ? (
            <SessionResultView
              key={sessionId}
              session={loadedSession}
              initialQuestionId={questionId}
            />
          ) : (
            <YourTurnState session={loadedSession} />
          )
        }
      </SessionContent>
    </Screen>
  );
}

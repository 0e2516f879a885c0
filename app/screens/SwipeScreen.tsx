import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";

import type { StackScreenProps } from "@/app/navigation/routes";
import { SessionContent } from "@/components/quiz/SessionContent";
import { SessionDeck } from "@/components/swipe/SessionDeck";
import { SwipeDeckSkeleton } from "@/components/swipe/SwipeDeckSkeleton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useQuizSession } from "@/hooks/useQuizSession";

export function SwipeScreen({ navigation, route }: StackScreenProps<"Swipe">): ReactNode {
  const { sessionId } = route.params;
  const sessionQuery = useQuizSession(sessionId);
  const session = sessionQuery.data;

  // `replace` acts on the focused route, which can be another one if a second device finishes the session.
  const shouldOpenResult = useIsFocused() && session?.hasFinished;
  useEffect(() => {
    if (shouldOpenResult) navigation.replace("Result", { sessionId });
  }, [shouldOpenResult, navigation, sessionId]);

  if (session && session.state !== "expired") {
    return (
      <Screen>
        <SessionDeck key={sessionId} session={session} onClose={navigation.popToTop} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader leadingAction="close" onLeave={navigation.popToTop} />
      <SessionContent query={sessionQuery} skeleton={<SwipeDeckSkeleton />} />
    </Screen>
  );
}

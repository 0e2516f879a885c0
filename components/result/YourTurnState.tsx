import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { usePartnerName } from "@/hooks/useHome";
import type { QuizSession } from "@/services/quizSessions/quizSession";

/** A shared session whose cards the user has not answered, such as one sent for the partner to go first. */
export function YourTurnState({ session }: { session: QuizSession }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = usePartnerName();
  const isPartnerFirst = session.isInitiator && !session.partnerHasFinished;
  const textKey = isPartnerFirst ? "sent" : "yourTurn";
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={isPartnerFirst ? "waiting" : "handover"}
        title={t(`result.${textKey}.title`, { name })}
        message={t(`result.${textKey}.message`)}
      >
        <Button
          variant={isPartnerFirst ? "tinted" : "primary"}
          label={t(`result.${textKey}.action`)}
          onPress={() =>
            navigation.dispatch(StackActions.replace("Swipe", { sessionId: session.id }))
          }
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

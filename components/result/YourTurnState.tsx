import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";

export function YourTurnState({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="handover"
        title={t("result.yourTurn.title")}
        message={t("errors.codes.session_not_complete")}
      >
        <Button
          label={t("result.yourTurn.action")}
          onPress={() => navigation.dispatch(StackActions.replace("Swipe", { sessionId }))}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

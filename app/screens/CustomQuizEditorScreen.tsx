import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { StackScreenProps } from "@/app/navigation/routes";
import { CustomQuizEditor } from "@/components/customQuiz/CustomQuizEditor";
import { UnlinkedState } from "@/components/inbox/UnlinkedState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useHome } from "@/hooks/useHome";

export function CustomQuizEditorScreen({
  navigation,
}: StackScreenProps<"CustomQuizEditor">): ReactNode {
  const { t } = useTranslation();
  const { couple } = useHome();
  if (!couple) {
    return (
      <Screen>
        <ScreenHeader title={t("customQuiz.title")} onLeave={navigation.goBack} />
        <UnlinkedState />
      </Screen>
    );
  }
  return (
    <Screen>
      <CustomQuizEditor
        key={couple.id}
        coupleId={couple.id}
        onLeave={navigation.goBack}
        onSent={() => navigation.popTo("Tabs", { screen: "Inbox" })}
      />
    </Screen>
  );
}

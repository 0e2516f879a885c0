import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { TabScreenProps } from "@/app/navigation/routes";
import { InboxList } from "@/components/inbox/InboxList";
import { UnlinkedState } from "@/components/inbox/UnlinkedState";
import { OfflineBanner } from "@/components/status/OfflineBanner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { useHome } from "@/hooks/useHome";

export function InboxScreen({ navigation }: TabScreenProps<"Inbox">): ReactNode {
  const { t } = useTranslation();
  const { couple } = useHome();
  return (
    <Screen>
      <TabHeader title={t("common.tabs.Inbox")}>
        {couple && (
          <Button
            label={t("customQuiz.title")}
            icon="create-outline"
            variant="tinted"
            size="small"
            onPress={() => navigation.navigate("CustomQuizEditor")}
          />
        )}
      </TabHeader>
      <OfflineBanner />
      {couple ? <InboxList /> : <UnlinkedState />}
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { useHome } from "@/hooks/useHome";

export function UnlinkedState({ title, message }: { title?: string; message?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkStatus = useHome().linkStatus === "waiting" ? "waiting" : "notLinked";
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="linkPartner"
        title={title ?? t("inbox.unlinked.title")}
        message={message ?? t("inbox.unlinked.message")}
      >
        <Button
          label={t(`home.invitation.${linkStatus}.action`)}
          onPress={() => navigation.navigate("Invitation")}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

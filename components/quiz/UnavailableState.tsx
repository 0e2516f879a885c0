import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";

/** Replaces a quiz or session that is retired, expired or deleted. */
export function UnavailableState({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState illustration="expired" title={title} message={message}>
        <Button
          label={t("play.backToQuizzes")}
          onPress={() => navigation.navigate("Tabs", { screen: "Home" }, { pop: true })}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

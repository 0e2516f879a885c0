import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { HistoryFilter } from "@/hooks/useHistory";

export function EmptyHistory({ filter }: { filter: HistoryFilter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="emptyHistory"
      title={t("history.empty.title")}
      message={t(`history.empty.${filter}`)}
    >
      {filter === "custom" ? (
        <Button
          label={t("customQuiz.title")}
          onPress={() => navigation.navigate("CustomQuizEditor")}
        />
      ) : (
        <Button
          label={t("history.empty.action")}
          onPress={() => navigation.navigate("Tabs", { screen: "Home" })}
        />
      )}
    </EmptyState>
  );
}

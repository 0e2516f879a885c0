import { reloadAppAsync } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";

export function CrashScreen(): ReactNode {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          illustration="error"
          title={t("common.crashTitle")}
          message={t("common.crashMessage")}
        >
          <Button label={t("common.restart")} icon="refresh" onPress={reloadAppAsync} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

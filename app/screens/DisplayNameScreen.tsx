import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DisplayNameForm } from "@/components/auth/DisplayNameForm";
import { FirstRunHeader } from "@/components/auth/FirstRunHeader";
import { FormIntroduction } from "@/components/auth/FormIntroduction";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { Screen } from "@/components/ui/Screen";

export function DisplayNameScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <FirstRunHeader />
      <FormScrollView>
        <FormIntroduction title={t("auth.displayName.title")}>
          {t("auth.displayName.message")}
        </FormIntroduction>
        <DisplayNameForm submitLabel={t("common.continue")} />
      </FormScrollView>
    </Screen>
  );
}

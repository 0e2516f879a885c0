import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { StackScreenProps } from "@/app/navigation/routes";
import { DisclaimerCard } from "@/components/auth/DisclaimerCard";
import { HelplineList } from "@/components/support/HelplineList";
import { Card } from "@/components/ui/Card";
import { Illustration } from "@/components/ui/Illustration";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";

export function SupportResourcesScreen({
  navigation,
}: StackScreenProps<"SupportResources">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("support.title")} onLeave={navigation.goBack} />
      <ScreenScrollView>
        <Illustration name="support" />
        <Text role="heading" variant="heading" align="center">
          {t("support.headline")}
        </Text>
        <Text color="textSecondary" align="center">
          {t("support.message")}
        </Text>
        <Card>
          <HelplineList />
        </Card>
        <SectionHeader title={t("support.disclaimerTitle")} />
        <DisclaimerCard />
      </ScreenScrollView>
    </Screen>
  );
}

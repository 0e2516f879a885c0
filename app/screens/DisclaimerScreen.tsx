import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { StackScreenProps } from "@/app/navigation/routes";
import { DisclaimerCard } from "@/components/auth/DisclaimerCard";
import { FirstRunHeader } from "@/components/auth/FirstRunHeader";
import { Button } from "@/components/ui/Button";
import { Checkbox } from "@/components/ui/Checkbox";
import { ErrorText } from "@/components/ui/ErrorText";
import { Illustration } from "@/components/ui/Illustration";
import { Screen } from "@/components/ui/Screen";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { Text } from "@/components/ui/Text";
import { useIsCompactWindow } from "@/hooks/useIsCompactWindow";
import { useUpdateMe } from "@/hooks/useUpdateMe";
import { describeError } from "@/services/api/describeError";

export function DisclaimerScreen({ navigation }: StackScreenProps<"Disclaimer">): ReactNode {
  const { t } = useTranslation();
  const updateMe = useUpdateMe();
  const isCompact = useIsCompactWindow();
  const [isAdult, setIsAdult] = useState(false);
  return (
    <Screen>
      <FirstRunHeader />
      <ScreenScrollView>
        {!isCompact && <Illustration name="support" />}
        <Text role="heading" variant="title" align="center">
          {t("auth.disclaimer.title")}
        </Text>
        <DisclaimerCard />
        <Button
          variant="text"
          size="small"
          icon="call"
          label={t("auth.disclaimer.getHelp")}
          onPress={() => navigation.navigate("SupportResources")}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Checkbox
          label={t("auth.disclaimer.ageConfirmation")}
          isChecked={isAdult}
          onChange={setIsAdult}
        />
        {updateMe.isError && <ErrorText message={describeError(updateMe.error, t)} />}
        <Button
          label={t("auth.disclaimer.accept")}
          isDisabled={!isAdult}
          isLoading={updateMe.isPending}
          onPress={() => updateMe.mutate({ hasAcceptedDisclaimer: true })}
        />
      </ScreenFooter>
    </Screen>
  );
}

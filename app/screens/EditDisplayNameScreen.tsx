import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { StackScreenProps } from "@/app/navigation/routes";
import { DisplayNameForm } from "@/components/auth/DisplayNameForm";
import { Avatar } from "@/components/ui/Avatar";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import { useToast } from "@/hooks/useToast";

export function EditDisplayNameScreen({
  navigation,
}: StackScreenProps<"EditDisplayName">): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();

  function handleSaved(): void {
    showToast(t("settings.name.saved"));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t("settings.name.title")} onLeave={navigation.goBack} />
      <FormScrollView>
        <View style={styles.introduction}>
          <Avatar character="self" size={88} />
          <Text color="textSecondary" align="center">
            {t("settings.name.message")}
          </Text>
        </View>
        <DisplayNameForm submitLabel={t("common.save")} onSaved={handleSaved} />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: SPACING.md, padding: SPACING.md },
});

import type { ReactElement, ReactNode } from "react";
import { Trans, useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { useOpenLegalPage } from "@/hooks/useOpenLegalPage";

export function LegalNotice(): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  const renderLink = (page: "terms" | "privacy"): ReactElement => (
    <Text
      role="link"
      variant="caption"
      color="textSecondary"
      style={styles.link}
      onPress={() => openLegalPage(page)}
    />
  );
  return (
    <Text variant="caption" color="textSecondary" align="center">
      <Trans
        t={t}
        i18nKey="auth.welcome.legal"
        components={{ terms: renderLink("terms"), privacy: renderLink("privacy") }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
});

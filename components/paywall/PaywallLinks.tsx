import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/constants/tokens";
import type { Checkout } from "@/hooks/useCheckout";
import { useOpenLegalPage } from "@/hooks/useOpenLegalPage";

import { RestoreButton } from "./RestoreButton";

const LEGAL_PAGES = ["terms", "privacy"] as const;

export function PaywallLinks({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <View style={styles.row}>
      <RestoreButton checkout={checkout} />
      <View style={styles.row}>
        {LEGAL_PAGES.map((page) => (
          <Touchable
            key={page}
            role="link"
            aria-label={t(`premium.${page}`)}
            onPress={() => openLegalPage(page)}
            style={styles.link}
          >
            <Text variant="caption" color="textSecondary" style={styles.linkLabel}>
              {t(`premium.${page}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: 10 },
  linkLabel: { textDecorationLine: "underline" },
});

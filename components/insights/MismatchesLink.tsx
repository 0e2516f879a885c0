import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/tokens";

/** The last row of a card. */
export function MismatchesLink({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t("insights.mismatches.link", { count });
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate("Mismatches")}
      style={styles.link}
    >
      <Icon name="chatbubbles" size={18} />
      <Text variant="bodyStrong" color="primary" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginVertical: -10,
  },
  label: { flex: 1 },
});

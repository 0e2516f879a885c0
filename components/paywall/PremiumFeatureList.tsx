import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";

const FEATURES = [
  { name: "coach", icon: "chatbubble-ellipses" },
  { name: "feedback", icon: "flash" },
  { name: "coupleProfile", icon: "ribbon" },
  { name: "themes", icon: "color-palette" },
] as const;

export type PremiumFeature = (typeof FEATURES)[number]["name"];

/** `highlightedFeature` is listed first, in bold. */
export function PremiumFeatureList({
  highlightedFeature,
}: {
  highlightedFeature?: PremiumFeature;
}): ReactNode {
  const { t } = useTranslation();
  const orderedFeatures = [
    ...FEATURES.filter(({ name }) => name === highlightedFeature),
    ...FEATURES.filter(({ name }) => name !== highlightedFeature),
  ];
  return (
    <View style={styles.list}>
      {orderedFeatures.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <IconTile icon={icon} size={34} />
          <Text variant={name === highlightedFeature ? "bodyStrong" : "body"} style={styles.label}>
            {t(`premium.features.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  label: { flex: 1 },
});

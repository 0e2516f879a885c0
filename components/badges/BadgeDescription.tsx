import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import type { BadgeSummary } from "@/services/api/generated/types.gen";

export function BadgeDescription({ badge }: { badge: BadgeSummary }): ReactNode {
  const language = useLanguage();
  return (
    <View style={styles.container}>
      <Text role="heading" variant="title" align="center">
        {badge.name[language]}
      </Text>
      <Text color="textSecondary" align="center">
        {badge.description[language]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});

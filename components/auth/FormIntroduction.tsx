import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { APP_ICON } from "@/constants/artwork";
import { RADIUS, SPACING } from "@/constants/tokens";

/** The icon, title and explanation at the top of each first-run form. */
export function FormIntroduction({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.container}>
      <Image aria-hidden source={APP_ICON} style={styles.icon} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, marginTop: SPACING.lg, marginBottom: SPACING.md },
  icon: { width: 76, height: 76, marginBottom: SPACING.sm, borderRadius: RADIUS.card },
});

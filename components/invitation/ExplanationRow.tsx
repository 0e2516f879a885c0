import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import type { IconName } from "@/constants/icons";
import { SPACING } from "@/constants/tokens";

interface ExplanationRowProps {
  icon: IconName;
  title: string;
  message: string;
}

export function ExplanationRow({ icon, title, message }: ExplanationRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
});

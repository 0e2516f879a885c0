import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import type { IconName } from "@/constants/icons";
import { SPACING } from "@/constants/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface CheckoutStatusCardProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Takes the place of the plans while none can be bought. */
export function CheckoutStatusCard({
  icon,
  title,
  message,
  children,
}: CheckoutStatusCardProps): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} />
        <View style={styles.text}>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TouchableCard } from "@/components/ui/Card";
import { CountBadge } from "@/components/ui/CountBadge";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import type { IconName } from "@/constants/icons";
import { SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

interface ShortcutCardProps {
  icon: IconName;
  badgeCount?: number;
  title: string;
  detail: string;
  onPress: () => void;
}

export function ShortcutCard({
  icon,
  badgeCount,
  title,
  detail,
  onPress,
}: ShortcutCardProps): ReactNode {
  const palette = usePalette();
  return (
    <TouchableCard aria-label={`${title}. ${detail}`} onPress={onPress} style={styles.card}>
      <View>
        <IconTile icon={icon} />
        {badgeCount !== undefined && <CountBadge count={badgeCount} style={styles.badge} />}
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={4}>
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color={palette.textSecondary} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: 10, paddingRight: SPACING.md },
  badge: { position: "absolute", top: -4, right: -5 },
  text: { flex: 1 },
});

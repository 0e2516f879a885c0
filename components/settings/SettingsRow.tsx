import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { IconName } from "@/constants/icons";
import { SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

interface SettingsRowProps {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  label,
  value,
  isDestructive,
  isLoading,
  onPress,
}: SettingsRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon name={icon} size={21} color={isDestructive ? palette.danger : palette.primary} />
      <View style={styles.text}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="caption" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
      {isLoading ? (
        <Spinner />
      ) : (
        <Icon name="chevron-forward" size={17} color={palette.textSecondary} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});

import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { IconName } from "@/constants/icons";
import { SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

interface SettingsSwitchProps {
  icon: IconName;
  label: string;
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

export function SettingsSwitch({
  icon,
  label,
  isEnabled,
  onChange,
}: SettingsSwitchProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={21} />
      <Text aria-hidden variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <Switch
        accessible
        aria-label={label}
        value={isEnabled}
        onValueChange={onChange}
        trackColor={{ false: palette.textSecondary, true: palette.primary }}
        thumbColor={palette.surfaceTint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  label: { flex: 1 },
});

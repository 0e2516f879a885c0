import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { IconName } from "@/constants/icons";
import { RADIUS, SPACING } from "@/constants/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

import { Icon } from "./Icon";
import { Text } from "./Text";

interface BannerProps {
  icon: IconName;
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, message, style }: BannerProps): ReactNode {
  const palette = usePalette();
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: palette.text }, style]}>
      <Icon name={icon} size={18} color={palette.background} />
      <Text role="status" variant="caption" color="background" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
  },
  message: { flexShrink: 1 },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { IconName } from "@/constants/icons";
import { RADIUS, SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

interface CoachBannerProps {
  icon: IconName;
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** A one-row message with its action inline, which leaves the thread room beside the keyboard. */
export function CoachBanner({ icon, message, isError, action }: CoachBannerProps): ReactNode {
  const palette = usePalette();
  const color = isError ? "danger" : "textSecondary";
  useAnnouncement(isError ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: palette.surfaceTint }]}>
      <Icon name={icon} size={18} color={palette[color]} />
      <Text
        role={isError ? "alert" : undefined}
        variant="caption"
        color={color}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginHorizontal: SCREEN_PADDING,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { paddingHorizontal: 0 },
});

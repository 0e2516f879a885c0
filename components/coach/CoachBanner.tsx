import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { MAX_FIXED_FONT_SCALE, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { IconName } from "@/constants/icons";
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING, SPACING } from "@/constants/tokens";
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
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant="captionStrong"
            color="primary"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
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
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});

import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { BADGE_GRADIENTS } from "@/constants/badges";
import type { IconName } from "@/constants/icons";
import { BRAND_COLORS } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";
import { applyAlpha } from "@/lib/palette";
import type { BadgeSummary } from "@/services/api/generated/types.gen";

interface BadgeIconProps {
  badge: BadgeSummary;
  size: number;
  isLocked?: boolean;
}

export function BadgeIcon({ badge, size, isLocked }: BadgeIconProps): ReactNode {
  const palette = usePalette();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  const borderColor = applyAlpha(isLocked ? palette.background : BRAND_COLORS.onArtwork, 0.4);
  return (
    <LinearGradient
      colors={isLocked ? [palette.border, palette.border] : BADGE_GRADIENTS[badge.color]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={circle}
    >
      <View style={[styles.ring, circle, { borderColor, borderWidth: size / 16 }]}>
        <Icon
          name={badge.icon as IconName}
          size={size * 0.46}
          color={isLocked ? applyAlpha(palette.textSecondary, 0.6) : BRAND_COLORS.onArtwork}
        />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

/** Sample content in the surrounding palette, which is derived from `color`. */
export function ThemePreview({ color }: { color: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={t("settings.color.preview.label", { color })}
      style={[styles.frame, { backgroundColor: palette.primary }]}
    >
      <View style={[styles.circle, styles.topCircle, { backgroundColor: palette.accent }]} />
      <View style={[styles.circle, styles.bottomCircle, { backgroundColor: palette.accent }]} />
      <Card style={styles.card}>
        <View style={styles.avatars}>
          <Avatar character="self" size={44} />
          <IconTile icon="heart" />
          <Avatar character="partner" size={44} />
        </View>
        <Text variant="heading" color="primary" align="center">
          {t("settings.color.preview.title")}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t("settings.color.preview.message")}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  circle: { position: "absolute", width: 190, height: 190, borderRadius: RADIUS.pill },
  topCircle: { top: -80, right: -50, opacity: 0.6 },
  bottomCircle: { bottom: -100, left: -60, opacity: 0.3 },
  card: { alignItems: "center", gap: 0, paddingHorizontal: SPACING.xl },
  avatars: { flexDirection: "row", gap: SPACING.sm, marginBottom: SPACING.sm },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { RADIUS, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

export function CoachBubble({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Avatar character="coach" size={30} />
      <View
        style={[styles.bubble, { backgroundColor: palette.surface, borderColor: palette.border }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm, paddingRight: SPACING.lg },
  bubble: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderBottomLeftRadius: 6,
    borderWidth: 1,
  },
});

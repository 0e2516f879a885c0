import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

import { Icon } from "./Icon";
import { Text } from "./Text";

const TONES = {
  info: { icon: "information-circle", foreground: "text", background: "surfaceTint" },
  warning: { icon: "warning", foreground: "onChoiceB", background: "choiceB" },
  error: { icon: "alert-circle", foreground: "danger", background: "surfaceTint" },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
}

/** A tinted message inside a screen's content, announced to screen readers. */
export function Notice({ tone, message }: NoticeProps): ReactNode {
  const palette = usePalette();
  const { icon, foreground, background } = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: palette[background] }]}>
      <Icon name={icon} color={palette[foreground]} />
      <Text
        role={tone === "info" ? "status" : "alert"}
        variant="caption"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
  },
  message: { flex: 1 },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

import { Icon } from "./Icon";
import { Text } from "./Text";

/** An inline error, announced to screen readers. Renders nothing without a message. */
export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  const palette = usePalette();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={19} color={palette.danger} />
      <Text role="alert" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  message: { flex: 1 },
});

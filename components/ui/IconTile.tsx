import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { usePalette } from "@/hooks/usePalette";

import { Icon } from "./Icon";

export function IconTile({ icon, size = 44 }: { icon: IconName; size?: number }): ReactNode {
  const palette = usePalette();
  const shape = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: palette.surfaceTint }]}>
      <Icon name={icon} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});

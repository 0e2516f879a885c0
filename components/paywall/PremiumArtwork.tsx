import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { PREMIUM_ARTWORK } from "@/constants/artwork";
import { BRAND_COLORS } from "@/constants/tokens";

export function PremiumArtwork({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      <Image aria-hidden source={PREMIUM_ARTWORK} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: BRAND_COLORS.self, overflow: "hidden" },
});

import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { RADIUS, SHADOW, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

import { Touchable, type TouchableProps } from "./Touchable";

function useCardStyle(): StyleProp<ViewStyle> {
  const palette = usePalette();
  return [styles.card, { backgroundColor: palette.surface, borderColor: palette.border }];
}

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useCardStyle(), style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  return <Touchable style={[useCardStyle(), style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: SHADOW.card,
  },
});

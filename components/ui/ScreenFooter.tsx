import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { useBottomInset } from "@/hooks/useBottomInset";
import { usePalette } from "@/hooks/usePalette";

import { EdgeFade } from "./EdgeFade";

interface ScreenFooterProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Holds a screen's main actions under its scroll view, clear of the home indicator. */
export function ScreenFooter({ children, style }: ScreenFooterProps): ReactNode {
  const palette = usePalette();
  const paddingBottom = Math.max(useBottomInset() + SPACING.xs, SPACING.lg);
  return (
    <View style={[styles.footer, { paddingBottom, backgroundColor: palette.background }, style]}>
      <EdgeFade style={styles.fade} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.xs },
  fade: { top: -SPACING.lg, height: SPACING.lg },
});

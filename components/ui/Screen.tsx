import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/hooks/usePalette";

interface ScreenProps {
  /** Lets artwork extend under the status bar. The screen then applies the top inset itself. */
  isFullBleed?: boolean;
  children: ReactNode;
}

export function Screen({ isFullBleed, children }: ScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const paddingTop = isFullBleed ? 0 : insets.top;
  return (
    <View style={[styles.screen, { paddingTop, backgroundColor: palette.background }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
});

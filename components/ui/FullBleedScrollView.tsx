import { type ComponentPropsWithRef, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

import { LightStatusBar } from "./LightStatusBar";

/** Starts with artwork under the status bar, and gives the bar a background once text can reach it. */
export function FullBleedScrollView(props: ComponentPropsWithRef<typeof ScrollView>): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      <ScrollView
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.xl)}
        {...props}
      />
      {isScrolled ? (
        <View
          style={[
            styles.statusBarBackground,
            { height: insets.top, backgroundColor: palette.background },
          ]}
        />
      ) : (
        <LightStatusBar />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statusBarBackground: { position: "absolute", top: 0, left: 0, right: 0 },
});

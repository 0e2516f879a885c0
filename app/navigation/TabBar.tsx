import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { type ReactNode, use } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { EdgeFade } from "@/components/ui/EdgeFade";
import { SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

import type { TabParamList } from "./routes";
import { TabBarButton } from "./TabBarButton";

// The raised centre button stays inside the bar's bounds, beside the fade, so that all of it takes touches.
const FADE_HEIGHT = 28;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const palette = usePalette();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      accessibilityRole={Platform.OS === "ios" ? "tabbar" : "tablist"}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      <EdgeFade style={styles.fade} />
      <View style={[styles.background, { backgroundColor: palette.background }]} />
      {state.routes.map((route, index) => (
        <TabBarButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isFocused={index === state.index}
          badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          onPress={() => {
            navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: "row",
    alignItems: "flex-end",
    paddingHorizontal: SPACING.sm,
    pointerEvents: "box-none",
  },
  fade: { top: 0, height: FADE_HEIGHT },
  background: { position: "absolute", top: FADE_HEIGHT, left: 0, right: 0, bottom: 0 },
});

import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RADIUS, SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A loading state: pulses `SkeletonBlock` children that are laid out like the loaded content. */
export function Skeleton({ children, style }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = Pick<
  ViewStyle,
  "width" | "height" | "flex" | "borderRadius" | "alignSelf"
>;

export function SkeletonBlock(shape: SkeletonBlockProps): ReactNode {
  const palette = usePalette();
  return <View style={{ borderRadius: RADIUS.card, backgroundColor: palette.border, ...shape }} />;
}

const styles = StyleSheet.create({
  skeleton: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    overflow: "hidden",
  },
});

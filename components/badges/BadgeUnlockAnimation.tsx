import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { RADIUS, SHADOW } from "@/constants/tokens";
import type { BadgeSummary } from "@/services/api/generated/types.gen";

import { BadgeIcon } from "./BadgeIcon";
import { Confetti } from "./Confetti";

const SHEET_OPENING_MS = 250;
const FADE_DURATION_MS = 400;
const MAX_ICON_COUNT = 3;

export function BadgeUnlockAnimation({ badges }: { badges: BadgeSummary[] }): ReactNode {
  const progress = useSharedValue(0);
  const opacity = useSharedValue(0);
  useEffect(() => {
    // With reduced motion Reanimated skips the spring, which leaves the fade.
    progress.set(withDelay(SHEET_OPENING_MS, withSpring(1, { duration: 600, dampingRatio: 0.6 })));
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.Never }));
  }, [progress, opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));

  return (
    <Animated.View aria-hidden style={[styles.container, fadeStyle]}>
      <Confetti progress={progress} />
      <Animated.View style={[styles.icons, scaleStyle]}>
        {badges.slice(0, MAX_ICON_COUNT).map((badge) => (
          <View key={badge.code} style={styles.icon}>
            <BadgeIcon badge={badge} size={badges.length === 1 ? 120 : 80} />
          </View>
        ))}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { height: 188, alignItems: "center", justifyContent: "center" },
  icons: { flexDirection: "row" },
  icon: { marginHorizontal: -9, borderRadius: RADIUS.pill, boxShadow: SHADOW.raised },
});

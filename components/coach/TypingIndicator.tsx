import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RADIUS, TYPOGRAPHY } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

import { CoachBubble } from "./CoachBubble";

const PULSE_DURATION_MS = 420;
const DOT_DELAYS_MS = [0, 140, 280];

function Dot({ delayMs }: { delayMs: number }): ReactNode {
  const palette = usePalette();
  const opacity = useSharedValue(0.25);
  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true);
    opacity.set(withDelay(delayMs, pulse));
  }, [opacity, delayMs]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, { backgroundColor: palette.primary }, pulseStyle]} />;
}

export function TypingIndicator(): ReactNode {
  const { t } = useTranslation();
  return (
    <CoachBubble>
      <View accessible role="progressbar" aria-label={t("coach.typing")} style={styles.dots}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <Dot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
    </CoachBubble>
  );
}

const styles = StyleSheet.create({
  dots: { height: TYPOGRAPHY.body.lineHeight, flexDirection: "row", alignItems: "center", gap: 5 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});

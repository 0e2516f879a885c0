import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withDelay,
  withRepeat,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import type { HeartAnimation } from "./HeartShape";

const FILL_DURATION_MS = 700;
const WAVE_PERIOD_MS = 2600;
const LINK_DELAY_MS = 450;
const LINK_SPRING = { duration: 550, dampingRatio: 0.65 };

/** With the system's reduced motion setting, Reanimated jumps to each target and repeats nothing. */
export function useHeartAnimation(targetFraction: number): HeartAnimation {
  const fillFraction = useSharedValue(0);
  const wavePhase = useSharedValue(0);
  const linkProgress = useSharedValue(0);
  const isFocused = useIsFocused();

  useEffect(() => {
    fillFraction.set(withTiming(targetFraction, { duration: FILL_DURATION_MS }));
    linkProgress.set(
      targetFraction === 1 ? withDelay(LINK_DELAY_MS, withSpring(1, LINK_SPRING)) : 0,
    );
  }, [targetFraction, fillFraction, linkProgress]);

  const isWaveVisible = isFocused && targetFraction > 0 && targetFraction < 1;
  useEffect(() => {
    if (!isWaveVisible) return;
    const timing = { duration: WAVE_PERIOD_MS, easing: Easing.linear };
    wavePhase.set(withRepeat(withTiming(wavePhase.get() + 1, timing), -1));
    return () => cancelAnimation(wavePhase);
  }, [isWaveVisible, wavePhase]);

  return { fillFraction, wavePhase, linkProgress };
}

import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

export const COUNT_UP_DURATION_MS = 700;

/** A number that eases from 0 to `target`. With reduced motion it is `target` at once. */
export function useCountUp(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const startMs = Date.now();
    let frameId = requestAnimationFrame(function advanceProgress() {
      const elapsedFraction = Math.min(1, (Date.now() - startMs) / COUNT_UP_DURATION_MS);
      setProgress(1 - (1 - elapsedFraction) ** 3);
      if (elapsedFraction < 1) frameId = requestAnimationFrame(advanceProgress);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced]);

  return isMotionReduced ? target : target * progress;
}

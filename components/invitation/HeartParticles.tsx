import { Group, Path } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { type SharedValue, useDerivedValue } from "react-native-reanimated";

import { BRAND_COLORS } from "@/constants/tokens";

import { HEART_PATH } from "./HeartShape";

const PARTICLES = [
  { x: -108, y: -34, scale: 0.17, angle: -0.45, color: BRAND_COLORS.partner },
  { x: -126, y: 2, scale: 0.09, angle: -0.2, color: BRAND_COLORS.self },
  { x: -96, y: 30, scale: 0.14, angle: -0.55, color: BRAND_COLORS.gold },
  { x: 102, y: -42, scale: 0.13, angle: 0.4, color: BRAND_COLORS.gold },
  { x: 120, y: -6, scale: 0.17, angle: 0.35, color: BRAND_COLORS.self },
  { x: 92, y: 34, scale: 0.1, angle: 0.5, color: BRAND_COLORS.partner },
];

/** Small hearts that spread from the origin as `progress` goes from 0 to 1. */
export function HeartParticles({ progress }: { progress: SharedValue<number> }): ReactNode {
  const transform = useDerivedValue(() => [{ scale: progress.get() }]);
  return (
    <Group transform={transform}>
      {PARTICLES.map(({ x, y, scale, angle, color }) => (
        <Path
          key={x}
          path={HEART_PATH}
          color={color}
          transform={[{ translateX: x }, { translateY: y }, { rotate: angle }, { scale }]}
        />
      ))}
    </Group>
  );
}

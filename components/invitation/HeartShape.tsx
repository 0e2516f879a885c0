import { Group, Path } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { interpolate, type SharedValue, useDerivedValue } from "react-native-reanimated";

import { BRAND_COLORS } from "@/constants/tokens";

/** A heart 98 units wide and 88 high, centred on the origin. */
export const HEART_PATH =
  "M0 45 C-16 32 -49 11 -49 -16 C-49 -32 -37 -43 -23 -43 C-12 -43 -4 -36 0 -25 " +
  "C4 -36 12 -43 23 -43 C37 -43 49 -32 49 -16 C49 11 16 32 0 45 Z";

const WAVELENGTH = 100;
// Three wavelengths, so that a shift of one in either direction still covers the heart.
const WAVE_PATH = "M-150 0 q25 -9 50 0 t50 0 t50 0 t50 0 t50 0 t50 0 V110 H-150 Z";

const FILL_FRACTIONS = [0, 1 / 3, 2 / 3, 1];
// The heart narrows downwards, so equal areas are not equal heights.
const WAVE_OFFSETS = [56, 6, -17, -52];

const CHARACTERS = {
  self: { direction: -1, color: BRAND_COLORS.self, tint: BRAND_COLORS.selfTint },
  partner: { direction: 1, color: BRAND_COLORS.partner, tint: BRAND_COLORS.partnerTint },
};

export interface HeartAnimation {
  fillFraction: SharedValue<number>;
  /** Counts wave periods. */
  wavePhase: SharedValue<number>;
  /** 0 while the hearts are apart, 1 when they overlap. */
  linkProgress: SharedValue<number>;
}

interface HeartShapeProps extends HeartAnimation {
  character: keyof typeof CHARACTERS;
  /** Drawn around the heart, to separate it from the one that it overlaps. */
  backgroundColor: string;
}

export function HeartShape({
  character,
  backgroundColor,
  fillFraction,
  wavePhase,
  linkProgress,
}: HeartShapeProps): ReactNode {
  const { direction, color, tint } = CHARACTERS[character];
  const heartTransform = useDerivedValue(() => [
    { translateX: direction * interpolate(linkProgress.get(), [0, 1], [58, 36]) },
    { rotate: direction * interpolate(linkProgress.get(), [0, 1], [0.14, 0.24]) },
  ]);
  const fillTransform = useDerivedValue(() => [
    { translateY: interpolate(fillFraction.get(), FILL_FRACTIONS, WAVE_OFFSETS) },
  ]);
  const frontWaveTransform = useDerivedValue(() => [
    { translateX: -direction * WAVELENGTH * (wavePhase.get() % 1) },
  ]);
  const backWaveTransform = useDerivedValue(() => [
    { translateX: direction * WAVELENGTH * ((wavePhase.get() + 0.4) % 1) },
    { translateY: -2 },
  ]);

  return (
    <Group transform={heartTransform} strokeJoin="round">
      <Path path={HEART_PATH} color={backgroundColor} style="stroke" strokeWidth={8} />
      <Path path={HEART_PATH} color={tint} />
      <Group clip={HEART_PATH}>
        <Group transform={fillTransform}>
          <Path path={WAVE_PATH} color={color} opacity={0.4} transform={backWaveTransform} />
          <Path path={WAVE_PATH} color={color} transform={frontWaveTransform} />
        </Group>
      </Group>
      <Path path={HEART_PATH} color={color} style="stroke" strokeWidth={2.6} />
    </Group>
  );
}

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { Icon } from "@/components/ui/Icon";
import { BADGE_GRADIENTS } from "@/constants/badges";

const PARTICLE_ICONS = ["heart", "ellipse", "star", "square"] as const;
const PARTICLE_COLORS = Object.values(BADGE_GRADIENTS).flat();
const PARTICLE_COUNT = 22;
const RADIUS_X = 138;
const RADIUS_Y = 84;

interface ConfettiProps {
  /** At 0 the particles are at the parent's centre, and at 1 on an ellipse around it. */
  progress: SharedValue<number>;
}

function Particle({ index, progress }: ConfettiProps & { index: number }): ReactNode {
  const isOuter = index % 2 === 0;
  const angle = (2 * Math.PI * (index + 0.4)) / PARTICLE_COUNT;
  const distance = isOuter ? 1 : 0.84;
  const rotationDegrees = ((index % 5) - 2) * 18;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * distance * RADIUS_X * Math.cos(angle) },
      { translateY: progress.get() * distance * RADIUS_Y * Math.sin(angle) },
      { rotate: `${progress.get() * (360 + rotationDegrees)}deg` },
      { scale: progress.get() },
    ],
  }));
  return (
    <Animated.View style={[styles.particle, animatedStyle]}>
      <Icon
        name={PARTICLE_ICONS[index % PARTICLE_ICONS.length] ?? "heart"}
        size={isOuter ? 17 : 8}
        color={PARTICLE_COLORS[(index * 5) % PARTICLE_COLORS.length]}
      />
    </Animated.View>
  );
}

export function Confetti({ progress }: ConfettiProps): ReactNode {
  return Array.from({ length: PARTICLE_COUNT }, (_, index) => (
    <Particle key={index} index={index} progress={progress} />
  ));
}

const styles = StyleSheet.create({
  particle: { position: "absolute" },
});

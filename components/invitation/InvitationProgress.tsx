import { Canvas, Group } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, { FadeIn, ReduceMotion, useReducedMotion } from "react-native-reanimated";

import { INVITATION_STEPS } from "@/constants/invitation";
import { usePalette } from "@/hooks/usePalette";

import { HeartParticles } from "./HeartParticles";
import { HeartShape } from "./HeartShape";
import { useHeartAnimation } from "./useHeartAnimation";

const VIEW_BOX = { width: 284, height: 120 };
const MAX_HEIGHT = 150;
const MAX_WINDOW_FRACTION = 0.17;

const REDUCED_MOTION_FADE = FadeIn.reduceMotion(ReduceMotion.Never);

/** Two hearts that fill by a third with each completed step, and overlap at the last. */
export function InvitationProgress({ stepCount }: { stepCount: number }): ReactNode {
  const { t } = useTranslation();
  // Skia renders the canvas's children in its own React root, which has no access to context.
  const { background } = usePalette();
  const isMotionReduced = useReducedMotion();
  const total = INVITATION_STEPS.length;
  const animation = useHeartAnimation(stepCount / total);

  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * MAX_WINDOW_FRACTION);
  const scale = height / VIEW_BOX.height;
  const width = VIEW_BOX.width * scale;

  return (
    <Animated.View
      // With reduced motion each step remounts the hearts, which fades them in.
      key={isMotionReduced ? stepCount : undefined}
      entering={isMotionReduced ? REDUCED_MOTION_FADE : undefined}
      accessible
      role="progressbar"
      aria-label={t("invitation.progressLabel")}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={stepCount}
      aria-valuetext={t("invitation.progressValue", { number: stepCount, total })}
      style={styles.container}
    >
      <Canvas style={{ width, height }}>
        <Group transform={[{ translateX: width / 2 }, { translateY: height / 2 }, { scale }]}>
          <HeartParticles progress={animation.linkProgress} />
          <HeartShape character="partner" backgroundColor={background} {...animation} />
          <HeartShape character="self" backgroundColor={background} {...animation} />
        </Group>
      </Canvas>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center" },
});

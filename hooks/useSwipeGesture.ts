import { useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue, withSpring, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { resolveSwipe } from "@/lib/swipe";
import type { Choice } from "@/services/api/generated/types.gen";

export const EXIT_DURATION_MS = 240;
const EXIT_WINDOW_WIDTHS = 1.3;
const RETURN_SPRING = { duration: 350, dampingRatio: 0.75 };
// With the card's margin, this leaves the screen's edges to the system back gesture.
const EDGE_INSET = 12;

interface SwipeGestureOptions {
  isCurrent: boolean;
  /** Once set, the card leaves toward that side; when it is unset again, the card returns. */
  choice: Choice | undefined;
  onSwipe: (choice: Choice) => void;
}

/** Moves a card on the UI thread. React hears only of the committed swipe. */
export function useSwipeGesture({ isCurrent, choice, onSwipe }: SwipeGestureOptions): {
  gesture: PanGesture;
  offsetX: SharedValue<number>;
} {
  const { width } = useWindowDimensions();
  const restingOffsetX = choice ? (choice === "A" ? -1 : 1) * width * EXIT_WINDOW_WIDTHS : 0;
  const offsetX = useSharedValue(restingOffsetX);

  useEffect(() => {
    offsetX.set(withTiming(restingOffsetX, { duration: EXIT_DURATION_MS }));
  }, [offsetX, restingOffsetX]);

  const gesture = Gesture.Pan()
    .withTestId(isCurrent ? "current-card-pan" : "inactive-card-pan")
    // The library applies `enabled` after the render, so a fast swipe needs the next card enabled already.
    .enabled(choice === undefined)
    .hitSlop({ horizontal: -EDGE_INSET })
    .activeOffsetX([-8, 8])
    .onUpdate((event) => {
      offsetX.set(event.translationX);
    })
    .onEnd((event, isSuccess) => {
      const swipedChoice =
        isSuccess && isCurrent ? resolveSwipe(event.translationX, event.velocityX, width) : null;
      if (swipedChoice) scheduleOnRN(onSwipe, swipedChoice);
      else offsetX.set(withSpring(restingOffsetX, RETURN_SPRING));
    });

  return { gesture, offsetX };
}

import { type RefObject, useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

interface ScrollTarget {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  setScrollTarget: (targetId: string) => void;
  handleTargetLayout: (targetId: string, event: LayoutChangeEvent) => void;
}

/** Scrolls once to a direct child of the scroll view, as soon as that child is laid out. */
export function useScrollTarget(initialTargetId: string | undefined): ScrollTarget {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const pendingTargetId = useRef(initialTargetId);
  return {
    scrollViewRef,
    setScrollTarget(targetId) {
      pendingTargetId.current = targetId;
    },
    handleTargetLayout(targetId, event) {
      if (targetId !== pendingTargetId.current) return;
      pendingTargetId.current = undefined;
      scrollViewRef.current?.scrollTo({
        y: event.nativeEvent.layout.y,
        animated: !isMotionReduced,
      });
    },
  };
}

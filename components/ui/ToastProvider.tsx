import { type ReactNode, useCallback, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { IconName } from "@/constants/icons";
import { RADIUS, SCREEN_PADDING, SHADOW, SPACING } from "@/constants/tokens";
import { type ShowToast, ToastContext, type ToastTone } from "@/hooks/useToast";

import { Banner } from "./Banner";

const TOAST_DURATION_MS: Record<ToastTone, number> = { success: 2500, info: 4500, error: 6000 };

const TOAST_ICONS: Record<ToastTone, IconName> = {
  success: "checkmark-circle",
  info: "information-circle",
  error: "alert-circle",
};

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = "success") => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeIn}
          exiting={FadeOut}
          style={[styles.overlay, { top: insets.top + SPACING.md }]}
        >
          <Banner icon={TOAST_ICONS[toast.tone]} message={toast.message} style={styles.pill} />
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: "center",
    pointerEvents: "none",
  },
  pill: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.raised,
  },
});

import type { ComponentPropsWithRef, ReactNode } from "react";
import { ScrollView, type ViewStyle } from "react-native";

import { SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { useBottomInset } from "@/hooks/useBottomInset";

/** The `contentContainerStyle` of a screen's scroll view or list. */
export function useScreenContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: useBottomInset() + SPACING.lg,
  };
}

export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ComponentPropsWithRef<typeof ScrollView>): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[useScreenContentStyle(), contentContainerStyle]}
      {...props}
    />
  );
}

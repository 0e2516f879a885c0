import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { BUTTON_HEIGHT, RADIUS, SPACING } from "@/constants/tokens";
import { useBottomInset } from "@/hooks/useBottomInset";

export function ConversationSkeleton(): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.xs;
  return (
    <Skeleton style={[styles.skeleton, { paddingBottom }]}>
      <SkeletonBlock width="62%" height={44} alignSelf="flex-end" />
      <SkeletonBlock width="84%" height={160} />
      <SkeletonBlock width="40%" height={44} alignSelf="flex-end" />
      <SkeletonBlock width="84%" height={120} />
      <SkeletonBlock height={BUTTON_HEIGHT} borderRadius={RADIUS.pill} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: "flex-end" },
});

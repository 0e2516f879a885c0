import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { RADIUS, SPACING } from "@/constants/tokens";
import { useBottomInset } from "@/hooks/useBottomInset";

export function SwipeDeckSkeleton(): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.xl;
  return (
    <Skeleton style={[styles.container, { paddingBottom }]}>
      <SkeletonBlock height={6} />
      <Card style={styles.card}>
        <SkeletonBlock height="50%" borderRadius={0} />
        <View style={styles.question}>
          <SkeletonBlock width="76%" height={20} />
          <SkeletonBlock width="84%" height={20} />
          <SkeletonBlock width="50%" height={20} />
        </View>
      </Card>
      <View style={styles.buttons}>
        <SkeletonBlock flex={1} height={64} />
        <SkeletonBlock flex={1} height={64} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.xl },
  card: {
    flex: 1,
    marginHorizontal: 6,
    padding: 0,
    borderRadius: RADIUS.sheet,
    overflow: "hidden",
  },
  question: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.md },
  buttons: { flexDirection: "row", gap: SPACING.md },
});

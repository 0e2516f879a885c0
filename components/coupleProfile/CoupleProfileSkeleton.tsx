import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GRID_ICON_SIZE } from "@/components/badges/BadgeGrid";
import { Card } from "@/components/ui/Card";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { RADIUS, SCREEN_PADDING, SPACING } from "@/constants/tokens";

import { HERO_OVERLAP, useHeroHeight } from "./CoupleHero";

export function CoupleProfileSkeleton(): ReactNode {
  const heroHeight = useHeroHeight();
  const badgeRow = (
    <View style={styles.badgeRow}>
      {Array.from({ length: 4 }, (_, index) => (
        <SkeletonBlock
          key={index}
          width={GRID_ICON_SIZE}
          height={GRID_ICON_SIZE}
          borderRadius={RADIUS.pill}
        />
      ))}
    </View>
  );
  return (
    <Skeleton>
      <View style={styles.hero}>
        <SkeletonBlock height={heroHeight + RADIUS.sheet} borderRadius={RADIUS.sheet} />
      </View>
      <Card>
        <SkeletonBlock width="45%" height={28} />
        <SkeletonBlock width="70%" height={18} />
      </Card>
      <SkeletonBlock width={110} height={26} />
      {badgeRow}
      {badgeRow}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginTop: -RADIUS.sheet - SPACING.xs,
    marginHorizontal: -SCREEN_PADDING,
    marginBottom: -HERO_OVERLAP - SPACING.md,
  },
  badgeRow: { flexDirection: "row", justifyContent: "space-around", paddingBottom: SPACING.xl },
});

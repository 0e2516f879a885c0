import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { SPACING } from "@/constants/tokens";

export function HomeSkeleton(): ReactNode {
  const section = (
    <>
      <SkeletonBlock width={140} height={26} />
      <View style={styles.row}>
        <SkeletonBlock flex={1} height={208} />
        <SkeletonBlock flex={1} height={208} />
      </View>
    </>
  );
  return (
    <Skeleton>
      <SkeletonBlock height={148} />
      {section}
      {section}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
});

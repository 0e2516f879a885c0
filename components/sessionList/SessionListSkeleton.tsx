import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { RADIUS, SPACING } from "@/constants/tokens";

import { POSTER_SIZE } from "./SessionRow";

const ROW_COUNT = 5;

/** `children` are the blocks above the rows. */
export function SessionListSkeleton({ children }: { children: ReactNode }): ReactNode {
  return (
    <Skeleton>
      {children}
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={POSTER_SIZE} height={POSTER_SIZE} borderRadius={RADIUS.field} />
          <View style={styles.text}>
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="80%" height={10} />
          </View>
          <SkeletonBlock width={56} height={30} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: 10, paddingRight: SPACING.lg },
  text: { flex: 1, gap: SPACING.sm },
});

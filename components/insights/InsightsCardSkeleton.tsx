import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { RADIUS } from "@/constants/tokens";

const LABEL_WIDTHS = ["30%", "20%", "25%"] as const;

export function InsightsCardSkeleton({ hasChart }: { hasChart?: boolean }): ReactNode {
  return (
    <Card>
      <SkeletonBlock width="50%" height={20} />
      {hasChart && (
        <>
          <SkeletonBlock width={72} height={30} />
          <SkeletonBlock height={100} borderRadius={RADIUS.field} />
        </>
      )}
      {LABEL_WIDTHS.map((labelWidth) => (
        <View key={labelWidth} style={styles.row}>
          <SkeletonBlock width={labelWidth} height={14} />
          <SkeletonBlock width="55%" height={8} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { height: 20, flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import type { BadgeProgress } from "@/services/api/generated/types.gen";

import { BadgeDetailSheet } from "./BadgeDetailSheet";
import { BadgeIcon } from "./BadgeIcon";

export const GRID_ICON_SIZE = 66;
const MIN_CELL_WIDTH = 85;

interface BadgeCellProps {
  badge: BadgeProgress;
  width: number;
  onPress: () => void;
}

function BadgeCell({ badge, width, onPress }: BadgeCellProps): ReactNode {
  const { t } = useTranslation();
  const name = badge.name[useLanguage()];
  const { progress, threshold } = badge;
  const isLocked = badge.unlockedAt === null;
  const label = isLocked
    ? t("badges.lockedLabel", { name, progress, threshold })
    : t("badges.unlockedLabel", { name });
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.cell, { width }]}>
      <BadgeIcon badge={badge} size={GRID_ICON_SIZE} isLocked={isLocked} />
      <Text variant="captionStrong" color={isLocked ? "textSecondary" : "text"} align="center">
        {name}
      </Text>
      {isLocked && (
        <View aria-hidden>
          <ProgressBar
            label={name}
            percent={(progress / threshold) * 100}
            style={styles.progress}
          />
        </View>
      )}
    </Touchable>
  );
}

export function BadgeGrid({ badges }: { badges: BadgeProgress[] }): ReactNode {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [selectedCode, setSelectedCode] = useState<string | null>(null);
  const selectedBadge = badges.find((badge) => badge.code === selectedCode);
  const unlockedBadges = badges.filter((badge) => badge.unlockedAt !== null);
  const lockedBadges = badges.filter((badge) => badge.unlockedAt === null);
  const gridWidth = window.width - 2 * SCREEN_PADDING;
  const columnCount = Math.max(2, Math.floor(gridWidth / (MIN_CELL_WIDTH * window.fontScale)));
  return (
    <>
      <SectionHeader
        title={t("badges.title")}
        detail={t("badges.fraction", { value: unlockedBadges.length, total: badges.length })}
      />
      <View style={styles.grid}>
        {[...unlockedBadges, ...lockedBadges].map((badge) => (
          <BadgeCell
            key={badge.code}
            badge={badge}
            width={Math.floor(gridWidth / columnCount)}
            onPress={() => setSelectedCode(badge.code)}
          />
        ))}
      </View>
      {selectedBadge && (
        <BadgeDetailSheet badge={selectedBadge} onClose={() => setSelectedCode(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md },
  cell: { alignItems: "center", gap: SPACING.xs, paddingHorizontal: 2 },
  progress: { width: 48, height: 4 },
});

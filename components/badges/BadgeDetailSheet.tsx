import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useLanguage } from "@/hooks/useLanguage";
import { formatLongDate } from "@/lib/dates";
import type { BadgeProgress } from "@/services/api/generated/types.gen";

import { BadgeDescription } from "./BadgeDescription";
import { BadgeIcon } from "./BadgeIcon";

function BadgeStatus({ badge }: { badge: BadgeProgress }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { progress, threshold, unlockedAt } = badge;
  if (unlockedAt !== null) {
    const date = formatLongDate(new Date(unlockedAt), language);
    return <Chip icon="checkmark-circle" label={t("badges.unlockedOn", { date })} />;
  }
  if (threshold === 1) return <Chip tone="outline" icon="lock-closed" label={t("badges.locked")} />;
  return (
    <Card style={styles.progressCard}>
      <View style={styles.progressHeader}>
        <Text color="textSecondary">{t("badges.progress")}</Text>
        <Text variant="bodyStrong">
          {t("badges.fraction", { value: progress, total: threshold })}
        </Text>
      </View>
      <ProgressBar label={t("badges.progress")} percent={(progress / threshold) * 100} />
    </Card>
  );
}

interface BadgeDetailSheetProps {
  badge: BadgeProgress;
  onClose: () => void;
}

export function BadgeDetailSheet({ badge, onClose }: BadgeDetailSheetProps): ReactNode {
  const { t } = useTranslation();
  const isLocked = badge.unlockedAt === null;
  return (
    <Sheet title={t(isLocked ? "badges.lockedTitle" : "badges.unlockedTitle")} onClose={onClose}>
      <View style={styles.centered}>
        <BadgeIcon badge={badge} size={120} isLocked={isLocked} />
      </View>
      <BadgeDescription badge={badge} />
      <View style={styles.centered}>
        <BadgeStatus badge={badge} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center" },
  progressCard: { alignSelf: "stretch" },
  progressHeader: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});

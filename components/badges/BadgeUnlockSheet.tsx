import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import type { BadgeSummary } from "@/services/api/generated/types.gen";

import { BadgeDescription } from "./BadgeDescription";
import { BadgeIcon } from "./BadgeIcon";
import { BadgeUnlockAnimation } from "./BadgeUnlockAnimation";

const MAX_DESCRIBED_BADGE_COUNT = 3;

function BadgeRow({ badge, isCompact }: { badge: BadgeSummary; isCompact: boolean }): ReactNode {
  const language = useLanguage();
  return (
    <View style={[styles.row, { width: isCompact ? "50%" : "100%" }]}>
      <BadgeIcon badge={badge} size={isCompact ? 32 : 44} />
      <View style={styles.rowText}>
        <Text role="heading" variant={isCompact ? "captionStrong" : "bodyStrong"}>
          {badge.name[language]}
        </Text>
        {!isCompact && (
          <Text variant="caption" color="textSecondary">
            {badge.description[language]}
          </Text>
        )}
      </View>
    </View>
  );
}

export interface BadgeUnlockSheetProps {
  badges: BadgeSummary[];
  onClose: () => void;
}

export function BadgeUnlockSheet({ badges, onClose }: BadgeUnlockSheetProps): ReactNode {
  const { t } = useTranslation();
  const onlyBadge = badges.length === 1 ? badges[0] : undefined;
  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);
  return (
    <Sheet title={t("badges.unlock.title", { count: badges.length })} onClose={onClose}>
      <BadgeUnlockAnimation badges={badges} />
      {onlyBadge ? (
        <BadgeDescription badge={onlyBadge} />
      ) : (
        <Card style={styles.list}>
          {badges.map((badge) => (
            <BadgeRow
              key={badge.code}
              badge={badge}
              isCompact={badges.length > MAX_DESCRIBED_BADGE_COUNT}
            />
          ))}
        </Card>
      )}
      <Button label={t("badges.unlock.action")} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", columnGap: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  rowText: { flex: 1 },
});

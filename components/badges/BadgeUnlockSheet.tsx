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

function BadgeRow({ badge }: { badge: BadgeSummary }): ReactNode {
  const language = useLanguage();
  return (
    <View style={styles.row}>
      <BadgeIcon badge={badge} size={44} />
      <View style={styles.rowText}>
        <Text role="heading" variant="bodyStrong">
          {badge.name[language]}
        </Text>
        <Text variant="caption" color="textSecondary">
          {badge.description[language]}
        </Text>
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
        <Card>
          {badges.map((badge) => (
            <BadgeRow key={badge.code} badge={badge} />
          ))}
        </Card>
      )}
      <Button label={t("badges.unlock.action")} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  rowText: { flex: 1 },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { IconName } from "@/constants/icons";
import { SPACING } from "@/constants/tokens";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePalette } from "@/hooks/usePalette";

export interface DeletedItem {
  icon: IconName;
  label: string;
}

interface DeletionSheetProps {
  title: string;
  message: string;
  deletedItems: DeletedItem[];
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  /** Shown between the list and the buttons. */
  children: ReactNode;
}

/** Confirms an irreversible request after listing what it deletes. */
export function DeletionSheet({
  title,
  message,
  deletedItems,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: DeletionSheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isOnline = useIsOnline();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Card>
        {deletedItems.map(({ icon, label }) => (
          <View key={label} style={styles.item}>
            <Icon name={icon} color={palette.danger} />
            <Text style={styles.label}>{label}</Text>
          </View>
        ))}
      </Card>
      {children}
      {!isOnline && <Notice tone="info" message={t("settings.needsConnection")} />}
      <Button variant="danger" label={confirmLabel} isDisabled={!isOnline} onPress={onConfirm} />
      <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: SPACING.md },
  label: { flex: 1 },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { BRAND_COLORS, RADIUS, SHADOW, SPACING } from "@/constants/tokens";
import type { ConfirmationOptions } from "@/hooks/useConfirmation";
import { usePalette } from "@/hooks/usePalette";
import { applyAlpha } from "@/lib/palette";

import { Button } from "./Button";
import { DialogOverlay } from "./DialogOverlay";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface DialogProps extends ConfirmationOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const accentColor = isDestructive ? palette.danger : palette.primary;
  return (
    <DialogOverlay onRequestClose={() => onClose(false)}>
      <View collapsable={false} style={styles.scrim} onAccessibilityEscape={() => onClose(false)}>
        <View style={[styles.panel, { backgroundColor: palette.surface }]}>
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <View style={[styles.outerCircle, { backgroundColor: applyAlpha(accentColor, 0.14) }]}>
              <View style={[styles.innerCircle, { backgroundColor: accentColor }]}>
                <Icon name={icon} size={26} color={palette.onPrimary} />
              </View>
            </View>
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            onPress={() => onClose(true)}
          />
          {cancelLabel !== null && (
            <Button
              label={cancelLabel ?? t("common.cancel")}
              variant="secondary"
              onPress={() => onClose(false)}
            />
          )}
        </View>
      </View>
    </DialogOverlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xl,
    backgroundColor: BRAND_COLORS.scrim,
  },
  panel: {
    width: "100%",
    maxWidth: 380,
    maxHeight: "92%",
    gap: SPACING.sm,
    padding: 20,
    borderRadius: RADIUS.dialog,
    boxShadow: SHADOW.raised,
  },
  content: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  outerCircle: {
    alignSelf: "center",
    marginBottom: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  innerCircle: {
    width: 54,
    height: 54,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});

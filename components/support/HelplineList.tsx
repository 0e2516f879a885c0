import { useLocales } from "expo-localization";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { type Helpline, HELPLINE_DIRECTORY, HELPLINES_BY_REGION } from "@/constants/helplines";
import { RADIUS, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";
import { useToast } from "@/hooks/useToast";

function getHelplineUrl({ channel, contact }: Helpline): string {
  return channel === "phone" ? `tel:${contact.replace(/\D/g, "")}` : `https://${contact}`;
}

function HelplineRow({ helpline }: { helpline: Helpline }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const showToast = useToast();
  const { contact } = helpline;
  const isPhone = helpline.channel === "phone";
  const purpose = t(`support.purposes.${helpline.purpose}`);

  function openHelpline(): void {
    Linking.openURL(getHelplineUrl(helpline)).catch(() =>
      showToast(t(isPhone ? "support.callFailed" : "support.openFailed", { contact }), "info"),
    );
  }

  return (
    <Touchable
      role="link"
      aria-label={t(isPhone ? "support.call" : "support.open", { purpose, contact })}
      onPress={openHelpline}
      style={[styles.row, { backgroundColor: palette.surfaceTint }]}
    >
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {purpose}
        </Text>
        <Text variant={isPhone ? "label" : "bodyStrong"}>{contact}</Text>
      </View>
      <View style={[styles.iconCircle, { backgroundColor: palette.primary }]}>
        <Icon name={isPhone ? "call" : "globe-outline"} size={18} color={palette.onPrimary} />
      </View>
    </Touchable>
  );
}

/** The helplines of the device's region. They ship in the bundle, so the list works offline. */
export function HelplineList(): ReactNode {
  const { t } = useTranslation();
  const [{ regionCode }] = useLocales();
  const regionalHelplines = HELPLINES_BY_REGION[regionCode ?? ""] ?? [];
  return (
    <View style={styles.list}>
      {regionalHelplines.length === 0 && (
        <Text variant="bodyStrong">{t("support.localEmergency")}</Text>
      )}
      {[...regionalHelplines, HELPLINE_DIRECTORY].map((helpline) => (
        <HelplineRow key={helpline.contact} helpline={helpline} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  iconCircle: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});

import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { BRAND_COLORS, FONT_FAMILY, RADIUS, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";
import { formatInvitationCode } from "@/lib/invitationCode";

const DASH_COUNT = 30;
const NOTCH_SIZE = 28;
const HORIZONTAL_PADDING = 22;

// Dashes are separate views, because iOS draws a dashed border only on all four sides.
function DashedDivider(): ReactNode {
  const notchStyle = [styles.notch, { backgroundColor: usePalette().background }];
  return (
    <View style={styles.divider}>
      <View style={notchStyle} />
      {Array.from({ length: DASH_COUNT }, (_, index) => (
        <View key={index} style={styles.dash} />
      ))}
      <View style={notchStyle} />
    </View>
  );
}

interface InvitationFrameProps {
  code: string;
  /** The row under the divider. */
  children: ReactNode;
}

/** The invitation's artwork with its code, on screen and in the shared image. */
export function InvitationFrame({ code, children }: InvitationFrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <LinearGradient
      colors={[BRAND_COLORS.violet, BRAND_COLORS.rose]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.frame}
    >
      <View style={styles.row}>
        <Text variant="heading" style={styles.text}>
          Twosay
        </Text>
        <Text variant="caption" style={styles.text}>
          {t("invitation.codeCard.title")}
        </Text>
      </View>
      <Text
        aria-label={t("invitation.codeCard.codeLabel", { characters: Array.from(code).join(" ") })}
        align="center"
        // The code is already larger than body text at 200%, and must stay on one line.
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={[styles.text, styles.code]}
      >
        {formatInvitationCode(code)}
      </Text>
      <DashedDivider />
      <View style={styles.row}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingHorizontal: HORIZONTAL_PADDING,
  },
  text: { color: BRAND_COLORS.onArtwork },
  code: {
    marginTop: SPACING.md,
    marginBottom: SPACING.sm,
    fontFamily: FONT_FAMILY.bold,
    fontSize: 42,
    lineHeight: 56,
    letterSpacing: 6,
  },
  divider: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    marginHorizontal: -NOTCH_SIZE / 2,
    marginBottom: -10,
  },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: RADIUS.pill },
  dash: { flex: 1, height: 2, opacity: 0.4, backgroundColor: BRAND_COLORS.onArtwork },
});

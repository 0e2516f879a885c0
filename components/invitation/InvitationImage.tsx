import { Image } from "expo-image";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { ILLUSTRATIONS } from "@/constants/artwork";
import { BRAND_COLORS, SPACING } from "@/constants/tokens";
import { useHome } from "@/hooks/useHome";
import { usePalette } from "@/hooks/usePalette";

import { InvitationFrame } from "./InvitationFrame";

const IMAGE_WIDTH = 360;

/** The view that is captured for sharing. It is laid out beyond the screen's left edge. */
export function InvitationImage({ code, ref }: { code: string; ref: Ref<View> }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { me } = useHome();
  return (
    <View aria-hidden style={styles.offscreen}>
      <View
        ref={ref}
        collapsable={false}
        style={[styles.image, { backgroundColor: palette.background }]}
      >
        <Image source={ILLUSTRATIONS.linkPartner} style={styles.illustration} />
        <Text variant="question" align="center" allowFontScaling={false}>
          {t("invitation.image.title", { name: me.displayName })}
        </Text>
        <InvitationFrame code={code}>
          <Text
            variant="caption"
            align="center"
            allowFontScaling={false}
            style={styles.instruction}
          >
            {t("invitation.image.instruction")}
          </Text>
        </InvitationFrame>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: "absolute", bottom: 0, left: -4 * IMAGE_WIDTH, pointerEvents: "none" },
  image: { width: IMAGE_WIDTH, gap: SPACING.lg, padding: SPACING.xl },
  illustration: { width: "100%", aspectRatio: 400 / 260 },
  instruction: { flex: 1, paddingVertical: SPACING.md, color: BRAND_COLORS.onArtwork },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PosterBackdrop } from "@/components/quiz/PosterBackdrop";
import { MAX_FIXED_FONT_SCALE, Text } from "@/components/ui/Text";
import { BRAND_COLORS, RADIUS, SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { useHome, usePartnerName } from "@/hooks/useHome";

import { CouplePhoto } from "./CouplePhoto";
import { PhotoActions } from "./PhotoActions";

/** How far the next card reaches over the hero's bottom edge. */
export const HERO_OVERLAP = 44;
const MAX_TITLE_SIZE_LENGTH = 20;

export function useHeroHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height * 0.54);
}

export function CoupleHero({ photoUrl }: { photoUrl: string | null }): ReactNode {
  const { t } = useTranslation();
  const { me } = useHome();
  const partnerName = usePartnerName();
  const actionsTop = useSafeAreaInsets().top + SPACING.sm;
  const names = t("coupleProfile.names", { name: me.displayName, partnerName });
  const minHeight = useHeroHeight();
  return (
    <View style={[styles.hero, { minHeight }]}>
      <PosterBackdrop quiz={{ slug: "romance", posterUrl: null }} />
      {photoUrl !== null && <CouplePhoto photoUrl={photoUrl} />}
      <View style={[styles.actions, { top: actionsTop }]}>
        <PhotoActions hasPhoto={photoUrl !== null} />
      </View>
      <Text
        role="heading"
        variant={names.length > MAX_TITLE_SIZE_LENGTH ? "heading" : "title"}
        align="center"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.names}
      >
        {names}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingBottom: HERO_OVERLAP + SPACING.md,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: BRAND_COLORS.ink,
    overflow: "hidden",
  },
  actions: { position: "absolute", left: SCREEN_PADDING, right: SCREEN_PADDING },
  names: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xl,
    color: BRAND_COLORS.onArtwork,
  },
});

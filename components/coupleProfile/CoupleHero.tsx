import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/ui/Text";
import { POSTERS_BY_SLUG } from "@/constants/posters";
import { BRAND_COLORS, RADIUS, SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { useHome, usePartnerName } from "@/hooks/useHome";

import { CouplePhoto } from "./CouplePhoto";
import { PhotoActions } from "./PhotoActions";

/** How far the next card reaches over the hero's bottom edge. */
export const HERO_OVERLAP = 44;

export function useHeroHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height * 0.54);
}

export function CoupleHero({ photoUrl }: { photoUrl: string | null }): ReactNode {
  const { t } = useTranslation();
  const { me } = useHome();
  const partnerName = usePartnerName();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const minHeight = useHeroHeight();
  return (
    <View style={[styles.hero, { minHeight, paddingTop }]}>
      <Image
        aria-hidden
        source={POSTERS_BY_SLUG.romance}
        contentPosition="bottom"
        style={StyleSheet.absoluteFill}
      />
      {photoUrl !== null && <CouplePhoto photoUrl={photoUrl} />}
      <PhotoActions hasPhoto={photoUrl !== null} />
      <Text role="heading" variant="title" align="center" style={styles.names}>
        {t("coupleProfile.names", { name: me.displayName, partnerName })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: "space-between",
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: HERO_OVERLAP + SPACING.md,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: BRAND_COLORS.ink,
    overflow: "hidden",
  },
  names: { color: BRAND_COLORS.onArtwork },
});

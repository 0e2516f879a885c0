import { useScrollToTop } from "@react-navigation/native";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BadgeGrid } from "@/components/badges/BadgeGrid";
import { OfflineBanner } from "@/components/status/OfflineBanner";
import { FullBleedScrollView } from "@/components/ui/FullBleedScrollView";
import { PullToRefresh } from "@/components/ui/PullToRefresh";
import { useScreenContentStyle } from "@/components/ui/ScreenScrollView";
import { useRefresh } from "@/hooks/useRefresh";
import type { BadgeProgress, CoupleProfile } from "@/services/api/generated/types.gen";

import { CoupleHero, HERO_OVERLAP } from "./CoupleHero";
import { DaysTogetherCard } from "./DaysTogetherCard";

interface CoupleProfileContentProps {
  profile: CoupleProfile;
  badges: BadgeProgress[];
}

export function CoupleProfileContent({ profile, badges }: CoupleProfileContentProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const contentStyle = useScreenContentStyle();
  const refreshProfile = useRefresh("coupleProfile", "badges", "home");
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <FullBleedScrollView
      ref={scrollViewRef}
      refreshControl={<PullToRefresh progressViewOffset={insets.top} onRefresh={refreshProfile} />}
    >
      <CoupleHero photoUrl={profile.photoUrl} />
      <View style={[contentStyle, styles.body]}>
        <DaysTogetherCard profile={profile} />
        <OfflineBanner message={t("coupleProfile.offline")} style={styles.offlineBanner} />
        <BadgeGrid badges={badges} />
      </View>
    </FullBleedScrollView>
  );
}

const styles = StyleSheet.create({
  body: { marginTop: -HERO_OVERLAP, paddingTop: 0 },
  offlineBanner: { marginHorizontal: 0, marginBottom: 0 },
});

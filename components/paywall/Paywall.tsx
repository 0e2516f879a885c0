import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FullBleedScrollView } from "@/components/ui/FullBleedScrollView";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { RADIUS, SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useCheckout } from "@/hooks/useCheckout";
import { useEntitlement } from "@/hooks/useEntitlement";
import { useLanguage } from "@/hooks/useLanguage";
import { formatLongDate } from "@/lib/dates";

import { CheckoutSection } from "./CheckoutSection";
import { PaywallLinks } from "./PaywallLinks";
import { PremiumArtwork } from "./PremiumArtwork";
import { type PremiumFeature, PremiumFeatureList } from "./PremiumFeatureList";

const MIN_ARTWORK_WINDOW_FRACTION = 0.24;

function useSubtitle(): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: entitlement } = useEntitlement();
  if (entitlement?.status !== "expired" || entitlement.periodEnd === null)
    return t("premium.tagline");
  return t("premium.lapsed", { date: formatLongDate(new Date(entitlement.periodEnd), language) });
}

interface PaywallProps {
  /** What the user tried to open. */
  feature?: PremiumFeature;
  /** Adds a close button. A tab that shows the paywall in place has none. */
  onClose?: () => void;
}

/** A whole screen. Its parent replaces it once `me.isPremium` is true. */
export function Paywall({ feature, onClose }: PaywallProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const minArtworkHeight = useWindowDimensions().height * MIN_ARTWORK_WINDOW_FRACTION;
  const subtitle = useSubtitle();
  const checkout = useCheckout();
  return (
    <Screen isFullBleed>
      <FullBleedScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      >
        <PremiumArtwork style={[styles.artwork, { minHeight: minArtworkHeight }]} />
        {onClose && (
          <View style={[styles.closeButton, { top: insets.top + SPACING.sm }]}>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
        )}
        <View style={styles.body}>
          <View>
            <Text role="heading" variant="title" align="center">
              {t("premium.title")}
            </Text>
            <Text color="textSecondary" align="center">
              {subtitle}
            </Text>
          </View>
          <PremiumFeatureList highlightedFeature={feature} />
          <CheckoutSection checkout={checkout} />
        </View>
        <PaywallLinks checkout={checkout} />
      </FullBleedScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  artwork: {
    flexGrow: 1,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  body: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.lg },
  closeButton: { position: "absolute", right: SCREEN_PADDING },
});

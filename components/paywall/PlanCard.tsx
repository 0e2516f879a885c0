import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { TouchableCard } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";
import type { PlanOffer } from "@/services/billing/Billing";

// Three cards of this width fit a 320-point screen. Large text widens them, so that they wrap.
const MIN_WIDTH = 88;

interface PlanCardProps {
  offer: PlanOffer;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanCard({
  offer,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const name = t(`premium.plans.${offer.plan}.name`);
  const price = t(`premium.plans.${offer.plan}.price`, { price: offer.displayPrice });
  const saving = savingPercent > 0 ? t("premium.saving", { percent: savingPercent }) : null;
  return (
    <TouchableCard
      role="radio"
      aria-label={[name, price, saving].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.card,
        { flexBasis: MIN_WIDTH * fontScale },
        isSelected && [styles.selected, { borderColor: palette.primary }],
      ]}
    >
      <Text variant="bodyStrong">{name}</Text>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {offer.displayPrice}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t(`premium.plans.${offer.plan}.period`)}
      </Text>
      {saving !== null && (
        <View style={[styles.saving, { backgroundColor: palette.primary }]}>
          <Text
            variant="captionStrong"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {saving}
          </Text>
        </View>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: "center", gap: 0, paddingHorizontal: 1, paddingVertical: 14 },
  // The padding absorbs the wider border, so that selection moves nothing.
  selected: { borderWidth: 2, paddingHorizontal: 0, paddingVertical: 13 },
  saving: {
    position: "absolute",
    top: -13,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { BUTTON_HEIGHT, RADIUS, SPACING } from "@/constants/tokens";
import type { Checkout } from "@/hooks/useCheckout";
import type { Plan } from "@/services/api/generated/types.gen";
import type { PlanOffer } from "@/services/billing/Billing";
import { calculateYearlySavingPercent } from "@/services/billing/planOffers";

import { PlanCard } from "./PlanCard";

const DISPLAY_ORDER: Plan[] = ["weekly", "yearly", "monthly"];

interface PlanPickerProps {
  offers: [PlanOffer, ...PlanOffer[]];
  checkout: Checkout;
}

export function PlanPicker({ offers, checkout }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const [selectedPlan, setSelectedPlan] = useState<Plan>("yearly");
  const { plan, displayPrice } = offers.find((offer) => offer.plan === selectedPlan) ?? offers[0];
  const orderedOffers = [...offers].sort(
    (first, second) => DISPLAY_ORDER.indexOf(first.plan) - DISPLAY_ORDER.indexOf(second.plan),
  );
  return (
    <>
      <View role="radiogroup" aria-label={t("premium.planGroup")} style={styles.plans}>
        {orderedOffers.map((offer) => (
          <PlanCard
            key={offer.plan}
            offer={offer}
            savingPercent={offer.plan === "yearly" ? calculateYearlySavingPercent(offers) : 0}
            isSelected={offer.plan === plan}
            isDisabled={checkout.pendingAction !== undefined}
            onPress={() => setSelectedPlan(offer.plan)}
          />
        ))}
      </View>
      {checkout.notice && <Notice {...checkout.notice} />}
      <View style={styles.action}>
        <Button
          label={t("premium.subscribe", {
            price: t(`premium.plans.${plan}.price`, { price: displayPrice }),
          })}
          isLoading={checkout.pendingAction === "purchase"}
          isDisabled={checkout.pendingAction === "restore"}
          onPress={() => checkout.submitRequest({ action: "purchase", plan })}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t(`premium.plans.${plan}.renewal`)}
        </Text>
      </View>
    </>
  );
}

export function PlanPickerSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.plans}>
        {DISPLAY_ORDER.map((plan) => (
          <SkeletonBlock key={plan} flex={1} height={95} />
        ))}
      </View>
      <SkeletonBlock height={BUTTON_HEIGHT} borderRadius={RADIUS.button} />
      <SkeletonBlock width="80%" height={14} alignSelf="center" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  plans: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    rowGap: SPACING.lg,
    marginTop: SPACING.sm,
  },
  action: { gap: SPACING.sm },
  skeleton: { paddingHorizontal: 0, paddingTop: 0 },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { StackScreenProps } from "@/app/navigation/routes";
import { PremiumFeatureList } from "@/components/paywall/PremiumFeatureList";
import { RestoreButton } from "@/components/paywall/RestoreButton";
import { ManageSubscriptionButton } from "@/components/settings/ManageSubscriptionButton";
import { SubscriptionStatusCard } from "@/components/settings/SubscriptionStatusCard";
import { OfflineBanner } from "@/components/status/OfflineBanner";
import { QueryContent } from "@/components/status/QueryContent";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { BUTTON_HEIGHT, RADIUS } from "@/constants/tokens";
import { useCheckout } from "@/hooks/useCheckout";
import { useEntitlement } from "@/hooks/useEntitlement";
import { isBillingStore } from "@/services/billing/stores";

function SubscriptionSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock height={220} borderRadius={RADIUS.field} />
        <SkeletonBlock width="45%" height={24} />
        <SkeletonBlock width="80%" height={14} />
        <SkeletonBlock height={BUTTON_HEIGHT} borderRadius={RADIUS.button} />
      </Card>
      <Card>
        <SkeletonBlock width="35%" height={18} />
        <SkeletonBlock width="75%" height={14} />
        <SkeletonBlock width="65%" height={14} />
        <SkeletonBlock width="80%" height={14} />
      </Card>
    </Skeleton>
  );
}

export function SubscriptionScreen({ navigation }: StackScreenProps<"Subscription">): ReactNode {
  const { t } = useTranslation();
  const entitlementQuery = useEntitlement();
  const checkout = useCheckout();
  return (
    <Screen>
      <ScreenHeader title={t("premium.subscription.title")} onLeave={navigation.goBack} />
      <OfflineBanner />
      <QueryContent query={entitlementQuery} skeleton={<SubscriptionSkeleton />}>
        {(entitlement) => (
          <ScreenScrollView>
            <SubscriptionStatusCard entitlement={entitlement}>
              {!entitlement.isPremium && (
                <Button
                  label={t("premium.subscription.seePlans")}
                  onPress={() => navigation.navigate("Paywall")}
                />
              )}
              {isBillingStore(entitlement.store) && (
                <ManageSubscriptionButton store={entitlement.store} />
              )}
            </SubscriptionStatusCard>
            <Card>
              <Text role="heading" variant="bodyStrong">
                {t(`premium.subscription.${entitlement.isPremium ? "included" : "excluded"}`)}
              </Text>
              <PremiumFeatureList />
            </Card>
            {checkout.notice && <Notice {...checkout.notice} />}
            <RestoreButton checkout={checkout} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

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
import { useCheckout } from "@/hooks/useCheckout";
import { useEntitlement } from "@/hooks/useEntitlement";
import { isBillingStore } from "@/services/billing/stores";

function SubscriptionSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={400} />
      <SkeletonBlock height={220} />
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

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Button } from "@/components/ui/Button";
import { useErrorToast } from "@/hooks/useErrorToast";
import { type BillingStore, SUBSCRIPTION_MANAGEMENT_URLS } from "@/services/billing/stores";

export function ManageSubscriptionButton({ store }: { store: BillingStore }): ReactNode {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  return (
    <Button
      variant="tinted"
      icon="open-outline"
      label={t("premium.subscription.manage")}
      onPress={() => Linking.openURL(SUBSCRIPTION_MANAGEMENT_URLS[store]).catch(showErrorToast)}
    />
  );
}

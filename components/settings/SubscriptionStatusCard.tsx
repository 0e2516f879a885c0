import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PremiumArtwork } from "@/components/paywall/PremiumArtwork";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import { usePartnerName } from "@/hooks/useHome";
import { useLanguage } from "@/hooks/useLanguage";
import { formatLongDate } from "@/lib/dates";
import type { Entitlement, SubscriptionStatus } from "@/services/api/generated/types.gen";

type DisplayStatus = SubscriptionStatus | "free" | "paidByPartner" | "granted";

function getDisplayStatus({
  isPremium,
  isPaidByPartner,
  store,
  status,
}: Entitlement): DisplayStatus {
  if (!isPremium) return status === null ? "free" : "expired";
  if (isPaidByPartner) return "paidByPartner";
  return store === "operator" || status === null ? "granted" : status;
}

interface SubscriptionStatusCardProps {
  entitlement: Entitlement;
  /** The actions. */
  children: ReactNode;
}

export function SubscriptionStatusCard({
  entitlement,
  children,
}: SubscriptionStatusCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const partnerName = usePartnerName();
  const { isPremium, plan, periodEnd } = entitlement;
  const status = getDisplayStatus(entitlement);
  const message = t(`premium.subscription.status.${status}`, {
    name: partnerName,
    date: periodEnd && formatLongDate(new Date(periodEnd), language),
  });
  return (
    <Card style={styles.card}>
      <PremiumArtwork style={styles.artwork} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="heading">
            {t(isPremium ? "premium.title" : "premium.subscription.free")}
          </Text>
          {isPremium && plan && <Chip label={t(`premium.plans.${plan}.name`)} />}
        </View>
        {status === "past_due" ? (
          <Notice tone="warning" message={message} />
        ) : (
          <Text color="textSecondary">{message}</Text>
        )}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  artwork: { aspectRatio: 1.4 },
  body: { gap: SPACING.md, padding: SPACING.lg },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
});

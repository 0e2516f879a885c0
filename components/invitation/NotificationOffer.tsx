import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { usePartnerName } from "@/hooks/useHome";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";

import { ExplanationRow } from "./ExplanationRow";

const STATUS_ICONS = {
  undetermined: "notifications",
  granted: "checkmark-circle",
  denied: "mail",
} as const;

/** Gives the reason for notifications, and shows the system prompt only on request. */
export function NotificationOffer(): ReactNode {
  const { t } = useTranslation();
  const partnerName = usePartnerName();
  const { status, requestPermission } = useNotificationPermission();
  // Android can prompt again after one refusal, so `status` alone would repeat the offer.
  const [hasRequested, setHasRequested] = useState(false);
  if (!status) return null;

  function handleAccept(): void {
    setHasRequested(true);
    requestPermission();
  }

  return (
    <Card>
      <ExplanationRow
        icon={STATUS_ICONS[status]}
        title={t(`notifications.offer.${status}.title`)}
        message={t(`notifications.offer.${status}.message`, { name: partnerName })}
      />
      {status === "undetermined" && !hasRequested && (
        <Button
          variant="tinted"
          size="small"
          label={t("notifications.offer.accept")}
          onPress={handleAccept}
        />
      )}
    </Card>
  );
}

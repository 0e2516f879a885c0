import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import type { Checkout } from "@/hooks/useCheckout";
import { useIsOnline } from "@/hooks/useIsOnline";

export function RestoreButton({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Button
      variant="text"
      size="small"
      label={t("premium.restore")}
      isLoading={checkout.pendingAction === "restore"}
      isDisabled={!isOnline || checkout.pendingAction !== undefined}
      onPress={() => checkout.submitRequest({ action: "restore" })}
    />
  );
}

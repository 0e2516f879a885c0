import { Button } from "@/components/ui/Button";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useLocalSignOut } from "@/hooks/useLocalSignOut";
import { useRefresh } from "@/hooks/useRefresh";
import type { ReactNode } from "react";

import { postDevelopmentRoute } from "./developmentServer";
import { NotificationTools } from "./NotificationTools";

export function SignedInTools({ onSelect }: { onSelect: () => void }): ReactNode {
  const signOutLocally = useLocalSignOut();
  const refreshEntitlement = useRefresh("home", "entitlement");
  const showErrorToast = useErrorToast();

  function lapsePremium(): void {
    onSelect();
    postDevelopmentRoute("/lapse-premium").then(refreshEntitlement).catch(showErrorToast);
  }

  return (
    <>
      <Button variant="secondary" size="small" label="Lapse premium" onPress={lapsePremium} />
      <Button variant="secondary" size="small" label="Switch user" onPress={signOutLocally} />
      <NotificationTools onSelect={onSelect} />
    </>
  );
}

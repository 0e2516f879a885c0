import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Divider";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useDeleteAccount, useSignOut } from "@/hooks/useAccount";
import { useHome } from "@/hooks/useHome";

/** Settings is unreachable during first run, so Back offers sign-out and account deletion. */
export function FirstRunHeader(): ReactNode {
  const { t } = useTranslation();
  const { email } = useHome().me;
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ScreenHeader onLeave={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={t("auth.leave.title")} onClose={closeSheet}>
          <Text color="textSecondary">{t("auth.leave.message", { email })}</Text>
          <Button
            label={t("auth.leave.signOut")}
            isLoading={signOut.isPending}
            onPress={() => signOut.mutate("thisDevice", { onError: closeSheet })}
          />
          <Divider />
          <Text color="textSecondary">{t("auth.leave.deletionHint")}</Text>
          <Button
            variant="secondary"
            icon="trash-outline"
            label={t("auth.leave.deleteAccount")}
            isLoading={deleteAccount.isPending}
            // The open sheet would cover the error toast.
            onPress={() => deleteAccount.mutate(undefined, { onError: closeSheet })}
          />
        </Sheet>
      )}
    </>
  );
}

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { type SignOutScope, useDeleteAccount, useSignOut } from "@/hooks/useAccount";
import { useHome } from "@/hooks/useHome";
import { useToast } from "@/hooks/useToast";
import { useUnlinkPartner } from "@/hooks/useUnlinkPartner";

import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { SettingsGroup } from "./SettingsGroup";
import { SettingsRow } from "./SettingsRow";
import { SignOutSheet } from "./SignOutSheet";
import { UnlinkSheet } from "./UnlinkSheet";

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const { couple } = useHome();
  const showToast = useToast();
  const signOut = useSignOut();
  const unlinkPartner = useUnlinkPartner();
  const deleteAccount = useDeleteAccount();
  const [openSheet, setOpenSheet] = useState<"signOut" | "unlink" | "deletion" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function handleSignOut(scope: SignOutScope): void {
    closeSheet();
    signOut.mutate(scope);
  }

  function handleUnlink(): void {
    closeSheet();
    unlinkPartner.mutate(undefined, { onSuccess: () => showToast(t("settings.unlink.done")) });
  }

  function handleDeletion(): void {
    closeSheet();
    deleteAccount.mutate();
  }

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="log-out-outline"
          label={t("settings.signOut.action")}
          isLoading={signOut.isPending}
          onPress={() => setOpenSheet("signOut")}
        />
        {couple && (
          <SettingsRow
            isDestructive
            icon="heart-dislike-outline"
            label={t("settings.unlink.action", { name: couple.partnerName })}
            isLoading={unlinkPartner.isPending}
            onPress={() => setOpenSheet("unlink")}
          />
        )}
        <SettingsRow
          isDestructive
          icon="trash-outline"
          label={t("settings.deletion.action")}
          isLoading={deleteAccount.isPending}
          onPress={() => setOpenSheet("deletion")}
        />
      </SettingsGroup>
      {openSheet === "signOut" && <SignOutSheet onConfirm={handleSignOut} onClose={closeSheet} />}
      {openSheet === "unlink" && couple && (
        <UnlinkSheet
          partnerName={couple.partnerName}
          onConfirm={handleUnlink}
          onClose={closeSheet}
        />
      )}
      {openSheet === "deletion" && (
        <DeleteAccountSheet onConfirm={handleDeletion} onClose={closeSheet} />
      )}
    </>
  );
}

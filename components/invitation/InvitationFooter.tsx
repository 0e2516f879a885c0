import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useHome } from "@/hooks/useHome";
import { useCreateInvitation } from "@/hooks/useInvitation";
import { useServices } from "@/hooks/useServices";
import type { InvitationDetails } from "@/services/api/generated/types.gen";

/** The main actions of a user who is not linked. */
export function InvitationFooter(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { invitation } = useHome();
  const showErrorToast = useErrorToast();
  const createInvitation = useCreateInvitation();

  function shareInvitation({ code, url }: InvitationDetails): void {
    sharing.shareText(t("invitation.shareMessage", { code, url })).catch(showErrorToast);
  }

  return (
    <ScreenFooter>
      {invitation && invitation.state !== "expired" ? (
        <Button
          label={t("invitation.share")}
          icon="share-outline"
          onPress={() => shareInvitation(invitation)}
        />
      ) : (
        <Button
          label={t(invitation ? "invitation.expired.action" : "invitation.create")}
          icon="ticket-outline"
          isLoading={createInvitation.isPending}
          onPress={createInvitation.mutate}
        />
      )}
      <Button
        variant="secondary"
        label={t("invitation.enterCode")}
        onPress={() => navigation.navigate("JoinInvitation")}
      />
    </ScreenFooter>
  );
}

import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { StackScreenProps } from "@/app/navigation/routes";
import { InvitationCodeForm } from "@/components/invitation/InvitationCodeForm";
import { LinkConfirmation } from "@/components/invitation/LinkConfirmation";
import { OfflineBanner } from "@/components/status/OfflineBanner";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useCoupleChange } from "@/hooks/useCoupleChange";
import { useOpenInvitation } from "@/hooks/useInvitation";

interface JoinStepsProps {
  linkCode: string | undefined;
  onDecline: () => void;
}

function JoinSteps({ linkCode, onDecline }: JoinStepsProps): ReactNode {
  const openInvitation = useOpenInvitation();
  const { mutate, data: preview } = openInvitation;

  useEffect(() => {
    if (linkCode) mutate(linkCode);
  }, [linkCode, mutate]);

  if (preview) return <LinkConfirmation preview={preview} onDecline={onDecline} />;
  return <InvitationCodeForm initialCode={linkCode} openInvitation={openInvitation} />;
}

export function JoinInvitationScreen({
  navigation,
  route,
}: StackScreenProps<"JoinInvitation">): ReactNode {
  const { t } = useTranslation();
  const linkCode = route.params?.code;

  // This also covers a lost accept response, and a partner who accepts the user's own code first.
  useCoupleChange(({ couple }) => {
    if (couple) navigation.popTo("Invitation");
  });

  return (
    <Screen>
      <ScreenHeader title={t("invitation.join.header")} onLeave={navigation.goBack} />
      <OfflineBanner message={t("invitation.offline")} />
      <JoinSteps key={linkCode} linkCode={linkCode} onDecline={navigation.goBack} />
    </Screen>
  );
}

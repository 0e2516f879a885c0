import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import type { StackScreenProps } from "@/app/navigation/routes";
import { InvitationActions } from "@/components/invitation/InvitationActions";
import { InvitationCodeCard } from "@/components/invitation/InvitationCodeCard";
import { InvitationFooter } from "@/components/invitation/InvitationFooter";
import { InvitationStatus } from "@/components/invitation/InvitationStatus";
import { LinkBenefitsCard } from "@/components/invitation/LinkBenefitsCard";
import { LinkedCoupleCard } from "@/components/invitation/LinkedCoupleCard";
import { NotificationOffer } from "@/components/invitation/NotificationOffer";
import { OfflineBanner } from "@/components/status/OfflineBanner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PullToRefresh } from "@/components/ui/PullToRefresh";
import { Screen } from "@/components/ui/Screen";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { useHome } from "@/hooks/useHome";
import { useRefresh } from "@/hooks/useRefresh";

// In a shorter window the couple card would push the notification offer out of view.
const MIN_COUPLE_CARD_WINDOW_HEIGHT = 720;

// `InvitationStatus` is the first child in each stage, so it stays mounted and animates between them.
function InvitationContent(): ReactNode {
  const { t } = useTranslation();
  const { couple, invitation } = useHome();
  const { height } = useWindowDimensions();
  if (couple) {
    return (
      <>
        <InvitationStatus stage="linked" />
        {height >= MIN_COUPLE_CARD_WINDOW_HEIGHT && <LinkedCoupleCard />}
        <NotificationOffer />
      </>
    );
  }
  if (!invitation) {
    return (
      <>
        <InvitationStatus stage="none" />
        <LinkBenefitsCard />
      </>
    );
  }
  if (invitation.state === "expired") {
    return (
      <EmptyState
        illustration="expired"
        title={t("invitation.expired.title")}
        message={t("invitation.expired.message")}
      />
    );
  }
  return (
    <>
      <InvitationStatus stage={invitation.state} />
      <InvitationCodeCard invitation={invitation} />
      <InvitationActions code={invitation.code} />
    </>
  );
}

export function InvitationScreen({ navigation }: StackScreenProps<"Invitation">): ReactNode {
  const { t } = useTranslation();
  const { couple } = useHome();
  const refreshHome = useRefresh("home");
  return (
    <Screen>
      <ScreenHeader
        title={couple ? undefined : t("invitation.title")}
        leadingAction={couple ? "close" : "back"}
        onLeave={navigation.goBack}
      />
      {!couple && <OfflineBanner message={t("invitation.offline")} />}
      <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refreshHome} />}>
        <InvitationContent />
      </ScreenScrollView>
      {couple ? (
        <ScreenFooter>
          <Button
            label={t("invitation.startPlaying")}
            onPress={() => navigation.popTo("Tabs", { screen: "Home" })}
          />
        </ScreenFooter>
      ) : (
        <InvitationFooter />
      )}
    </Screen>
  );
}

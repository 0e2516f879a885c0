import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/ErrorText";
import { Headline } from "@/components/ui/Headline";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { SPACING } from "@/constants/tokens";
import { useAcceptInvitation } from "@/hooks/useInvitation";
import { isTransientError } from "@/services/api/ApiError";
import { describeError } from "@/services/api/describeError";
import type { InvitationPreview } from "@/services/api/generated/types.gen";

import { InvitationProgress } from "./InvitationProgress";
import { LinkBenefitsCard } from "./LinkBenefitsCard";

interface LinkConfirmationProps {
  preview: InvitationPreview;
  onDecline: () => void;
}

export function LinkConfirmation({ preview, onDecline }: LinkConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: acceptInvitation, isPending, error } = useAcceptInvitation();
  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <InvitationProgress stepCount={2} />
        <Headline
          variant="title"
          title={t("invitation.confirm.title", { name: preview.inviterName })}
          message={t("invitation.confirm.message")}
        />
        <LinkBenefitsCard />
      </ScreenScrollView>
      <ScreenFooter>
        {error && <ErrorText message={describeError(error, t)} />}
        <Button
          label={t(isTransientError(error) ? "common.retry" : "invitation.confirm.accept")}
          icon={isTransientError(error) ? "refresh" : "heart"}
          isLoading={isPending}
          onPress={() => acceptInvitation(preview.code)}
        />
        <Button variant="secondary" label={t("common.notNow")} onPress={onDecline} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: SPACING.lg },
});

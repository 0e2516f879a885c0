import { setStringAsync } from "expo-clipboard";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { BRAND_COLORS, MIN_TOUCH_SIZE } from "@/constants/tokens";
import { useCountdown } from "@/hooks/useCountdown";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useToast } from "@/hooks/useToast";
import type { InvitationDetails } from "@/services/api/generated/types.gen";

import { InvitationFrame } from "./InvitationFrame";

function formatRemainingTime(seconds: number, t: TFunction): string {
  if (seconds === 0) return t("invitation.codeCard.expired");
  const hours = Math.floor(seconds / 3600);
  if (hours > 0) return t("invitation.codeCard.hoursLeft", { count: hours });
  return t("invitation.codeCard.minutesLeft", { count: Math.ceil(seconds / 60) });
}

function RemainingTime({ expiresAt }: { expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  const seconds = useCountdown(Date.parse(expiresAt));
  return (
    <Text variant="caption" style={styles.text}>
      {formatRemainingTime(seconds, t)}
    </Text>
  );
}

export function InvitationCodeCard({ invitation }: { invitation: InvitationDetails }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  function copyCode(): void {
    setStringAsync(invitation.code).then(
      () => showToast(t("invitation.codeCard.copied")),
      showErrorToast,
    );
  }

  return (
    <InvitationFrame code={invitation.code}>
      <RemainingTime expiresAt={invitation.expiresAt} />
      <Touchable
        aria-label={t("invitation.codeCard.copyLabel")}
        onPress={copyCode}
        style={styles.copyButton}
      >
        <Icon name="copy-outline" size={18} color={BRAND_COLORS.onArtwork} />
        <Text variant="bodyStrong" style={styles.text}>
          {t("invitation.codeCard.copy")}
        </Text>
      </Touchable>
    </InvitationFrame>
  );
}

const styles = StyleSheet.create({
  text: { color: BRAND_COLORS.onArtwork },
  copyButton: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 6 },
});

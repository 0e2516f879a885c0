import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Headline } from "@/components/ui/Headline";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { INVITATION_STEPS, type InvitationStage } from "@/constants/invitation";
import { SPACING } from "@/constants/tokens";
import { usePartnerName } from "@/hooks/useHome";
import { usePalette } from "@/hooks/usePalette";

import { InvitationProgress } from "./InvitationProgress";

function Step({ label, isComplete }: { label: string; isComplete: boolean }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const statusKey = isComplete ? "invitation.stepComplete" : "invitation.stepIncomplete";
  return (
    <View accessible aria-label={t(statusKey, { step: label })} style={styles.step}>
      <Icon
        name={isComplete ? "checkmark-circle" : "ellipse-outline"}
        size={22}
        color={isComplete ? palette.primary : palette.textSecondary}
      />
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </View>
  );
}

/** The hearts, the description of `stage`, and the three steps. */
export function InvitationStatus({ stage }: { stage: InvitationStage }): ReactNode {
  const { t } = useTranslation();
  const partnerName = usePartnerName();
  const stepCount = stage === "none" ? 0 : INVITATION_STEPS.indexOf(stage) + 1;
  return (
    <View>
      <InvitationProgress stepCount={stepCount} />
      <Headline
        variant="title"
        title={t(`invitation.stages.${stage}.title`)}
        message={t(`invitation.stages.${stage}.message`, { name: partnerName })}
      />
      <View style={styles.steps}>
        {INVITATION_STEPS.map((step, index) => (
          <Step key={step} label={t(`invitation.steps.${step}`)} isComplete={index < stepCount} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", gap: SPACING.sm, marginTop: SPACING.md, marginBottom: SPACING.xs },
  step: { flex: 1, alignItems: "center", gap: 2 },
});

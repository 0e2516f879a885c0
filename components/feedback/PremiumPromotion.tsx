import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet } from "react-native";

import { PremiumArtwork } from "@/components/paywall/PremiumArtwork";
import { PremiumFeatureList } from "@/components/paywall/PremiumFeatureList";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { Text } from "@/components/ui/Text";
import { RADIUS } from "@/constants/tokens";
import { useCountdown } from "@/hooks/useCountdown";
import { useModalRegistration } from "@/hooks/useOpenModals";
import { setPromotionPresenter } from "@/services/ads/premiumPromotionAd";
import type { RewardedAdOutcome } from "@/services/ads/RewardedAd";

const PROMOTION_DURATION_MS = 5000;

interface PromotionRequest {
  onFinish: (outcome: RewardedAdOutcome) => void;
}

function PromotionModal({ onFinish }: PromotionRequest): ReactNode {
  const { t } = useTranslation();
  useModalRegistration();
  const [deadlineMs] = useState(() => Date.now() + PROMOTION_DURATION_MS);
  const remainingSeconds = useCountdown(deadlineMs);
  const isEarned = remainingSeconds === 0;
  const handleClose = (): void => onFinish(isEarned ? "earned" : "closed");
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleClose}
    >
      <Screen>
        <ScreenHeader
          leadingAction="close"
          title={t("feedback.promotion.label")}
          onLeave={handleClose}
        />
        <ScreenScrollView>
          <PremiumArtwork style={styles.artwork} />
          <Text role="heading" variant="title" align="center">
            {t("feedback.promotion.title")}
          </Text>
          <Text color="textSecondary" align="center">
            {t("premium.tagline")}
          </Text>
          <Card>
            <PremiumFeatureList highlightedFeature="feedback" />
          </Card>
        </ScreenScrollView>
        <ScreenFooter>
          <Button
            label={
              isEarned
                ? t("feedback.promotion.claim")
                : t("feedback.promotion.countdown", { count: remainingSeconds })
            }
            isDisabled={!isEarned}
            onPress={handleClose}
          />
        </ScreenFooter>
      </Screen>
    </Modal>
  );
}

/** Draws the promotion whenever `premiumPromotionAd.show()` is called. */
export function PremiumPromotion(): ReactNode {
  const [request, setRequest] = useState<PromotionRequest | null>(null);

  useEffect(() => {
    setPromotionPresenter(() =>
      new Promise<RewardedAdOutcome>((onFinish) => setRequest({ onFinish })).finally(() =>
        setRequest(null),
      ),
    );
    return () => setPromotionPresenter(null);
  }, []);

  return request && <PromotionModal onFinish={request.onFinish} />;
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, minHeight: 140, borderRadius: RADIUS.sheet },
});

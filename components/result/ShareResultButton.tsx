import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Poster } from "@/components/quiz/Poster";
import { PosterScrim } from "@/components/quiz/PosterScrim";
import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/ErrorText";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { POSTER_ASPECT_RATIO } from "@/constants/posters";
import { BRAND_COLORS, RADIUS, SPACING } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import { useServices } from "@/hooks/useServices";
import type { QuizSummary } from "@/services/api/generated/types.gen";

interface ShareResultButtonProps {
  quiz: QuizSummary;
  /** Such as "70%". */
  scoreText: string;
  scoreLabel: string;
}

/** Previews and shares an image of the poster and the score. */
export function ShareResultButton({
  quiz,
  scoreText,
  scoreLabel,
}: ShareResultButtonProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sharing } = useServices();
  const imageRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  // A custom quiz's title is the couple's own text.
  const title = quiz.kind === "custom" ? t("result.customQuizTitle") : quiz.title[language];

  function shareImage(): void {
    setHasFailed(false);
    sharing.shareViewAsImage(imageRef).catch(() => setHasFailed(true));
  }

  return (
    <>
      <IconButton icon="share-outline" label={t("result.share")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t("result.share")} onClose={() => setIsOpen(false)}>
          <View style={styles.frame}>
            <View ref={imageRef} testID="result-image" collapsable={false} style={styles.image}>
              <Poster quiz={quiz} style={StyleSheet.absoluteFill} />
              <PosterScrim />
              <Text
                variant="captionStrong"
                allowFontScaling={false}
                style={[styles.text, styles.title]}
              >
                Twosay · {title}
              </Text>
              <Text variant="figure" allowFontScaling={false} style={styles.text}>
                {scoreText}
              </Text>
              <Text variant="captionStrong" allowFontScaling={false} style={styles.text}>
                {scoreLabel}
              </Text>
            </View>
          </View>
          <Text variant="caption" color="textSecondary" align="center">
            {t("result.sharePrivacy")}
          </Text>
          {hasFailed && <ErrorText message={t("errors.unexpected")} />}
          <Button icon="share-outline" label={t("result.shareAction")} onPress={shareImage} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: "80%", alignSelf: "center", borderRadius: RADIUS.card, overflow: "hidden" },
  image: {
    aspectRatio: POSTER_ASPECT_RATIO,
    alignItems: "center",
    padding: SPACING.md,
    backgroundColor: BRAND_COLORS.ink,
  },
  text: { color: BRAND_COLORS.onArtwork, textAlign: "center" },
  title: {
    marginBottom: "auto",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.md,
    backgroundColor: BRAND_COLORS.scrim,
    overflow: "hidden",
  },
});

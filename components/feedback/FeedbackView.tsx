import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Poster } from "@/components/quiz/Poster";
import { AxisScale } from "@/components/ui/AxisScale";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import type { IconName } from "@/constants/icons";
import { RADIUS, SPACING } from "@/constants/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type {
  FeedbackBody,
  FeedbackSectionKind,
  QuizSummary,
} from "@/services/api/generated/types.gen";

const SECTION_ICONS: Record<FeedbackSectionKind, IconName> = {
  traits: "sparkles",
  accepted: "checkmark-circle",
  limits: "hand-left",
  matches: "heart",
  mismatches: "chatbubbles",
  pending: "hourglass",
  suggestion: "bulb",
};

interface FeedbackViewProps {
  quiz: QuizSummary;
  body: FeedbackBody;
  isFallback: boolean;
  isRetrying: boolean;
  onRetry: () => void;
}

export function FeedbackView({
  quiz,
  body,
  isFallback,
  isRetrying,
  onRetry,
}: FeedbackViewProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(`${t("feedback.title")}. ${body.headline}`);
  return (
    <View testID="feedback" style={styles.container}>
      <View style={styles.row}>
        <Poster quiz={quiz} style={styles.poster} />
        <View style={styles.flexible}>
          <Text variant="caption" color="textSecondary">
            {t("feedback.title")}
          </Text>
          <Text role="heading" variant="heading">
            {body.headline}
          </Text>
        </View>
      </View>
      {isFallback && (
        <Card>
          <Text color="textSecondary">{t("feedback.fallbackNotice")}</Text>
          <Button
            variant="tinted"
            size="small"
            icon="refresh"
            label={t("common.retry")}
            isLoading={isRetrying}
            onPress={onRetry}
          />
        </Card>
      )}
      {body.axes.length > 0 && (
        <Card>
          {body.axes.map((axis) => (
            <AxisScale
              key={axis.traitTag}
              lowPole={axis.lowPole}
              highPole={axis.highPole}
              position={axis.position}
            />
          ))}
        </Card>
      )}
      {body.sections.map((section) => (
        <Card key={section.title} style={styles.card}>
          <View style={styles.sectionTitle}>
            <Icon name={SECTION_ICONS[section.kind]} />
            <Text role="heading" variant="bodyStrong" style={styles.flexible}>
              {section.title}
            </Text>
          </View>
          {section.body.split("\n\n").map((paragraph, index) => (
            <Text key={index}>{paragraph}</Text>
          ))}
        </Card>
      ))}
      {body.answers.length > 0 && <SectionHeader title={t("feedback.answerByAnswer")} />}
      {body.answers.map((answer) => (
        <Card key={answer.questionId} style={[styles.card, styles.answer]}>
          <Text variant="bodyStrong">{answer.questionText}</Text>
          <Chip tone={answer.choice} label={answer.label} />
          <Text color="textSecondary">{answer.text}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingTop: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  poster: { width: 56, height: 60, borderRadius: RADIUS.field },
  flexible: { flex: 1 },
  card: { gap: SPACING.sm },
  sectionTitle: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  answer: { alignItems: "flex-start" },
});

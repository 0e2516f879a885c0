import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Poster } from "@/components/quiz/Poster";
import { HelplineList } from "@/components/support/HelplineList";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";
import type {
  CoachMessageResponse,
  CoachQuizBlock,
  CoachResultBlock,
} from "@/services/api/generated/types.gen";

function ScriptBlock({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.script, { backgroundColor: palette.surfaceTint }]}>
      <Text selectable aria-label={t("coach.scriptLabel", { text })} variant="bodyStrong">
        {t("coach.script", { text })}
      </Text>
    </View>
  );
}

function CardBlock({ block }: { block: CoachResultBlock | CoachQuizBlock }): ReactNode {
  const navigation = useNavigation();
  const palette = usePalette();

  function openTarget(): void {
    if (block.type === "result") navigation.navigate("Result", { sessionId: block.sessionId });
    else navigation.navigate("QuizIntro", { quizId: block.quizId });
  }

  return (
    <Touchable
      aria-label={`${block.title}. ${block.caption}`}
      onPress={openTarget}
      style={[styles.card, { backgroundColor: palette.background }]}
    >
      <Poster quiz={{ slug: block.quizSlug, posterUrl: null }} style={styles.poster} />
      <View style={styles.cardText}>
        <Text variant="bodyStrong">{block.title}</Text>
        <Text variant="caption" color="textSecondary">
          {block.caption}
        </Text>
      </View>
    </Touchable>
  );
}

export function MessageBlock({
  block,
}: {
  block: CoachMessageResponse["blocks"][number];
}): ReactNode {
  switch (block.type) {
    case "text":
      return <Text selectable>{block.text}</Text>;
    case "script":
      return <ScriptBlock text={block.text} />;
    case "result":
    case "quiz":
      return <CardBlock block={block} />;
    case "helplines":
      return <HelplineList />;
  }
}

const styles = StyleSheet.create({
  script: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADIUS.field },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  poster: { width: 54, height: 60, borderRadius: SPACING.md },
  cardText: { flexGrow: 1, flexShrink: 1 },
});

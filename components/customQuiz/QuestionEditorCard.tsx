import { memo, type ReactNode, useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { ErrorText } from "@/components/ui/ErrorText";
import { PlainIconButton } from "@/components/ui/PlainIconButton";
import { MAX_FONT_SCALE, Text } from "@/components/ui/Text";
import { CUSTOM_QUIZ_LIMITS } from "@/constants/limits";
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from "@/constants/tokens";
import { useConfirmation } from "@/hooks/useConfirmation";
import { usePalette } from "@/hooks/usePalette";
import type { CustomQuizValues } from "@/lib/customQuizSchema";
import { countCharacters } from "@/lib/text";

import { AuthorChoicePicker } from "./AuthorChoicePicker";
import { describeFieldError } from "./describeFieldError";
import { ReorderHandle } from "./ReorderHandle";

const { maxQuestionLength } = CUSTOM_QUIZ_LIMITS;
const MIN_LENGTH_WITH_COUNTER = 100;

interface QuestionEditorCardProps {
  index: number;
  questionCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (index: number) => void;
}

export const QuestionEditorCard = memo(function QuestionEditorCard({
  index,
  questionCount,
  onMove,
  onRemove,
}: QuestionEditorCardProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const requestConfirmation = useConfirmation();
  const { control } = useFormContext<CustomQuizValues>();
  const {
    field: { ref, value: text, onChange },
    fieldState: { error },
  } = useController({ control, name: `questions.${index}.text` });
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(text);
  const validBorderColor = isFocused ? palette.primary : palette.border;

  async function handleDelete(): Promise<void> {
    if (characterCount === 0) return onRemove(index);
    const isConfirmed = await requestConfirmation({
      icon: "trash",
      title: t("customQuiz.question.deleteTitle"),
      message: text.trim(),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) onRemove(index);
  }

  return (
    <Card style={[styles.card, { borderColor: error ? palette.danger : validBorderColor }]}>
      <View style={styles.textRow}>
        <ReorderHandle index={index} questionCount={questionCount} onMove={onMove} />
        <TextInput
          ref={ref}
          multiline
          aria-label={t("customQuiz.question.label", { number: index + 1 })}
          placeholder={t("customQuiz.question.placeholder")}
          placeholderTextColor={palette.textSecondary}
          cursorColor={palette.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          scrollEnabled={false}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          value={text}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: palette.text }]}
        />
        <PlainIconButton
          icon="trash-outline"
          aria-label={t("customQuiz.question.delete", { number: index + 1 })}
          onPress={handleDelete}
        />
      </View>
      <View style={styles.details}>
        {characterCount >= MIN_LENGTH_WITH_COUNTER && (
          <Text variant="caption" color={error ? "danger" : "textSecondary"} align="right">
            {characterCount}/{maxQuestionLength}
          </Text>
        )}
        <ErrorText message={describeFieldError(error, maxQuestionLength, t)} />
        <AuthorChoicePicker index={index} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: SPACING.md, padding: 2, paddingBottom: SPACING.sm },
  textRow: { flexDirection: "row", alignItems: "flex-start" },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingTop: 11,
    paddingBottom: SPACING.xs,
    textAlignVertical: "top",
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  details: { paddingHorizontal: SPACING.md },
});

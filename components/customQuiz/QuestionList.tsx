import { type ReactElement, type ReactNode, useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type ScrollViewProps, StyleSheet, View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import ReorderableList from "react-native-reorderable-list";

import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/ErrorText";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { CUSTOM_QUIZ_LIMITS } from "@/constants/limits";
import { SCREEN_PADDING, SPACING } from "@/constants/tokens";
import type { DraftStatus } from "@/hooks/useCustomQuizForm";
import type { CustomQuizValues } from "@/lib/customQuizSchema";
import { EMPTY_QUESTION } from "@/services/customQuizzes/customQuizDrafts";

import { QuestionEditorCard } from "./QuestionEditorCard";
import { QuizFields } from "./QuizFields";

const { maxQuestionCount } = CUSTOM_QUIZ_LIMITS;
// Room for a question's answer buttons and the Add button between the caret and the keyboard.
const KEYBOARD_OFFSET = 140;
// Only vertical movement activates the drag gesture, so that the iOS back swipe keeps working.
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-4, 4];

// The default mode wraps the scroll view in another view, which would receive the list's gestures.
function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} mode="layout" bottomOffset={KEYBOARD_OFFSET} />;
}

/** The editor's scrolling content: the quiz's own fields, then its questions. */
export function QuestionList({ draftStatus }: { draftStatus: DraftStatus }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray<CustomQuizValues>({ name: "questions" });
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY(DRAG_ACTIVATION_OFFSETS));
  const countText = t("customQuiz.questionCount", {
    count: fields.length,
    limit: maxQuestionCount,
  });

  const header = (
    <View style={styles.header}>
      <QuizFields />
      <SectionHeader
        title={t("customQuiz.questions")}
        detail={
          draftStatus === "saved" ? `${countText} · ${t("customQuiz.draftSaved")}` : countText
        }
      />
      {draftStatus === "failed" && <ErrorText message={t("customQuiz.draftNotSaved")} />}
    </View>
  );
  const footer =
    fields.length < maxQuestionCount ? (
      <Button
        label={t("customQuiz.question.add")}
        icon="add"
        variant="tinted"
        onPress={() => append(EMPTY_QUESTION, { focusName: `questions.${fields.length}.text` })}
      />
    ) : (
      <Text variant="caption" color="textSecondary" align="center">
        {t("customQuiz.question.limitReached", { limit: maxQuestionCount })}
      </Text>
    );

  return (
    <ReorderableList
      data={fields}
      keyExtractor={(field) => field.id}
      renderItem={({ index }) => (
        <QuestionEditorCard
          index={index}
          questionCount={fields.length}
          onMove={move}
          onRemove={remove}
        />
      )}
      onReorder={({ from, to }) => move(from, to)}
      panGesture={panGesture}
      // Every input stays mounted, so that the form can focus a new or an invalid one.
      initialNumToRender={maxQuestionCount}
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  // No `gap`: the list computes drag offsets from cell heights, so each card has a margin instead.
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});

import type { ReactNode } from "react";
import { type FieldPath, useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { TextField } from "@/components/ui/TextField";
import { CUSTOM_QUIZ_LIMITS } from "@/constants/limits";
import { SPACING } from "@/constants/tokens";
import type { CustomQuizValues } from "@/lib/customQuizSchema";

import { describeFieldError } from "./describeFieldError";

const { maxTitleLength, maxLabelLength } = CUSTOM_QUIZ_LIMITS;

interface QuizFieldProps {
  name: "title" | "labelA" | "labelB";
  /** The field that the return key focuses. */
  nextName: FieldPath<CustomQuizValues>;
  style?: StyleProp<ViewStyle>;
}

function QuizField({ name, nextName, style }: QuizFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setFocus, trigger } = useFormContext<CustomQuizValues>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  function handleChangeText(text: string): void {
    onChange(text);
    // The error for equal labels belongs to `labelB`, and the form updates only the changed field's.
    if (name === "labelA" && getValues("labelB") !== "") void trigger("labelB");
  }

  return (
    <TextField
      ref={ref}
      label={t(`customQuiz.fields.${name}.label`)}
      placeholder={t(`customQuiz.fields.${name}.placeholder`)}
      value={value}
      error={describeFieldError(
        fieldState.error,
        name === "title" ? maxTitleLength : maxLabelLength,
        t,
      )}
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={handleChangeText}
      onSubmitEditing={() => setFocus(nextName)}
      style={style}
    />
  );
}

export function QuizFields(): ReactNode {
  return (
    <>
      <QuizField name="title" nextName="labelA" />
      <View style={styles.labels}>
        <QuizField name="labelA" nextName="labelB" style={styles.label} />
        <QuizField name="labelB" nextName="questions.0.text" style={styles.label} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row", gap: SPACING.md },
  label: { flex: 1 },
});

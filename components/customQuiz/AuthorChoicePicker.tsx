import type { ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChipButton } from "@/components/ui/Chip";
import { ErrorText } from "@/components/ui/ErrorText";
import { Text } from "@/components/ui/Text";
import type { CustomQuizValues } from "@/lib/customQuizSchema";

const CHOICES = ["A", "B"] as const;

export function AuthorChoicePicker({ index }: { index: number }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<CustomQuizValues>();
  const { field, fieldState } = useController({ control, name: `questions.${index}.choice` });
  const [labelA, labelB] = useWatch({ control, name: ["labelA", "labelB"] });
  const labels = { A: labelA, B: labelB };
  return (
    <>
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary">
          {t("customQuiz.question.myAnswer")}
        </Text>
        <View
          role="radiogroup"
          aria-label={t("customQuiz.question.answerGroup", { number: index + 1 })}
          style={styles.options}
        >
          {CHOICES.map((choice) => {
            const isSelected = choice === field.value;
            return (
              <ChipButton
                key={choice}
                label={labels[choice].trim() || t(`customQuiz.fields.label${choice}.label`)}
                tone={isSelected ? choice : "outline"}
                icon={isSelected ? "checkmark" : undefined}
                isSelected={isSelected}
                onPress={() => field.onChange(choice)}
              />
            );
          })}
        </View>
      </View>
      <ErrorText message={fieldState.error && t("customQuiz.question.answerRequired")} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 6,
  },
  options: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});

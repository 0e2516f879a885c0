import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { StackScreenProps } from "@/app/navigation/routes";
import { BankQuizContent } from "@/components/quiz/BankQuizContent";
import { QuizIntro } from "@/components/quiz/QuizIntro";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SCREEN_PADDING, SPACING } from "@/constants/tokens";

export function QuizIntroScreen({ navigation, route }: StackScreenProps<"QuizIntro">): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen isFullBleed>
      <View style={[styles.backButton, { top: insets.top + SPACING.sm }]}>
        <IconButton icon="chevron-back" label={t("common.back")} onPress={navigation.goBack} />
      </View>
      <BankQuizContent quizId={route.params.quizId}>
        {(quiz) => <QuizIntro quiz={quiz} />}
      </BankQuizContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backButton: { position: "absolute", left: SCREEN_PADDING, zIndex: 1 },
});

import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/status/OfflineBanner";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { FullBleedScrollView } from "@/components/ui/FullBleedScrollView";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { Text } from "@/components/ui/Text";
import { SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { useDrawQuestions } from "@/hooks/useDrawQuestions";
import { useHome } from "@/hooks/useHome";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLanguage } from "@/hooks/useLanguage";
import type { BankQuiz } from "@/services/api/generated/types.gen";

import { type PlayMode, PlayModePicker } from "./PlayModePicker";
import { QuizHero } from "./QuizHero";
import { StartSessionButton } from "./StartSessionButton";

export function QuizIntro({ quiz }: { quiz: BankQuiz }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { couple } = useHome();
  const drawQuestions = useDrawQuestions(quiz);
  const isOnline = useIsOnline();
  const [selectedMode, setSelectedMode] = useState<PlayMode>(isOnline ? "couple" : "solo");
  const mode = couple ? selectedMode : "solo";
  return (
    <>
      <FullBleedScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <QuizHero quiz={quiz} />
        <View style={styles.details}>
          <Text color="textSecondary">{quiz.description[language]}</Text>
          <View style={styles.labels}>
            <Chip tone="A" icon="arrow-back" label={quiz.labelA[language]} />
            <Chip tone="B" trailingIcon="arrow-forward" label={quiz.labelB[language]} />
          </View>
          <PlayModePicker selectedMode={mode} onSelect={setSelectedMode} />
        </View>
        <View style={styles.links}>
          <Button
            variant="text"
            size="small"
            icon="phone-portrait-outline"
            label={t("play.intro.sharedDevice")}
            onPress={() =>
              navigation.navigate("SharedDevice", { quizId: quiz.id, questions: drawQuestions() })
            }
          />
          {!couple && (
            <Button
              variant="text"
              size="small"
              icon="link"
              label={t("play.intro.link")}
              onPress={() => navigation.navigate("Invitation")}
            />
          )}
        </View>
      </FullBleedScrollView>
      <ScreenFooter>
        {mode !== "solo" && <OfflineBanner style={styles.banner} />}
        <StartSessionButton quiz={quiz} mode={mode} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.xs },
  details: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingTop: 14 },
  labels: { flexDirection: "row", justifyContent: "space-between", gap: SPACING.sm },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    paddingTop: SPACING.xs,
  },
  banner: { marginHorizontal: 0, marginBottom: 0 },
});

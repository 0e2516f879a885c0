import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ChoiceChip } from "@/components/quiz/ChoiceChip";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";
import type { QuizSummary } from "@/services/api/generated/types.gen";
import type { AnsweredQuestion } from "@/services/quizSessions/quizSession";

interface AnswerListProps {
  title: string;
  message?: string;
  quiz: QuizSummary;
  answers: AnsweredQuestion[];
}

export function AnswerList({ title, message, quiz, answers }: AnswerListProps): ReactNode {
  const language = useLanguage();
  if (answers.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      <Card>
        {answers.map(({ question, choice }, index) => (
          <Fragment key={question.id}>
            {index > 0 && <Divider />}
            <View style={styles.answer}>
              <Text>{question.text[language]}</Text>
              <ChoiceChip quiz={quiz} choice={choice} />
            </View>
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  answer: { alignItems: "flex-start", gap: SPACING.sm },
});

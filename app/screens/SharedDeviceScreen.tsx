import type { ReactNode } from "react";

import type { StackScreenProps } from "@/app/navigation/routes";
import { BankQuizContent } from "@/components/quiz/BankQuizContent";
import { SharedDeviceGame } from "@/components/sharedDevice/SharedDeviceGame";
import { Screen } from "@/components/ui/Screen";

export function SharedDeviceScreen({
  navigation,
  route,
}: StackScreenProps<"SharedDevice">): ReactNode {
  const { quizId, questions } = route.params;
  return (
    <Screen>
      <BankQuizContent quizId={quizId}>
        {(quiz) => (
          <SharedDeviceGame quiz={quiz} questions={questions} onClose={navigation.popToTop} />
        )}
      </BankQuizContent>
    </Screen>
  );
}

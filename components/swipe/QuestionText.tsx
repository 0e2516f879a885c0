import type { ReactNode } from "react";

import { Text } from "@/components/ui/Text";
import { TYPOGRAPHY } from "@/constants/tokens";
import { useIsCompactWindow } from "@/hooks/useIsCompactWindow";

const MAX_FULL_SIZE_LENGTH = 100;
const SIZE_STEP_RATIO = 0.8;

/** Gets one step smaller for a long question and one for a short window, so that it fits its card. */
export function QuestionText({ text }: { text: string }): ReactNode {
  const stepCount = Number(useIsCompactWindow()) + Number(text.length > MAX_FULL_SIZE_LENGTH);
  const scale = SIZE_STEP_RATIO ** stepCount;
  const { fontSize, lineHeight } = TYPOGRAPHY.question;
  return (
    <Text
      role="heading"
      variant="question"
      align="center"
      style={{ fontSize: fontSize * scale, lineHeight: Math.ceil(lineHeight * scale) }}
    >
      {text}
    </Text>
  );
}

type Choice = "A" | "B";

export interface Score {
  matchCount: number;
  questionCount: number;
  matchPercent: number;
}

interface Tally {
  choiceACount: number;
  choiceBCount: number;
}

export function tallyChoices(choices: readonly Choice[]): Tally {
  const choiceACount = choices.filter((choice) => choice === "A").length;
  return { choiceACount, choiceBCount: choices.length - choiceACount };
}

/** Compares two lists of choices for the same questions. The percentage rounds half up. */
export function calculateScore(
  firstChoices: readonly Choice[],
  secondChoices: readonly Choice[],
): Score {
  const questionCount = Math.min(firstChoices.length, secondChoices.length);
  const matchCount = firstChoices.filter((choice, index) => choice === secondChoices[index]).length;
  return {
    matchCount,
    questionCount,
    matchPercent: questionCount === 0 ? 0 : Math.round((matchCount * 100) / questionCount),
  };
}

export function getScoreLevel(matchPercent: number): "perfect" | "high" | "medium" | "low" {
  if (matchPercent === 100) return "perfect";
  if (matchPercent >= 65) return "high";
  return matchPercent >= 40 ? "medium" : "low";
}

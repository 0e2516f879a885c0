import scoringCases from "@/test-cases/scoring.json";

import { calculateScore, tallyChoices } from "./scoring";

it.each(scoringCases.cases)(
  "scores $name",
  ({ firstChoices, secondChoices, matchCount, questionCount, matchPercent }) => {
    expect(calculateScore([...firstChoices], [...secondChoices])).toEqual({
      matchCount,
      questionCount,
      matchPercent,
    });
  },
);

it("counts the choices of each side", () => {
  expect(tallyChoices(["A", "B", "B"])).toEqual({ choiceACount: 1, choiceBCount: 2 });
});

import selectionCases from "@/test-cases/question_selection.json";

import { selectQuestions } from "./questionSelection";

function createSeededRandom(seed) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function selectIds(poolIds, recentQuestionIds, count, seed) {
  const pool = poolIds.map((id) => ({ id }));
  return selectQuestions(pool, recentQuestionIds, count, createSeededRandom(seed)).map(
    ({ id }) => id,
  );
}

it.each(selectionCases.cases)(
  "$name",
  ({ poolIds, recentQuestionIds, count, expectedCount, requiredIds, allowedIds }) => {
    for (let seed = 1; seed <= 20; seed++) {
      const ids = selectIds(poolIds, recentQuestionIds, count, seed);
      expect(new Set(ids).size).toBe(expectedCount);
      expect(ids).toEqual(expect.arrayContaining(requiredIds));
      expect(allowedIds).toEqual(expect.arrayContaining(ids));
    }
  },
);

it("varies the draw with the random source", () => {
  const poolIds = Array.from("abcdefghijklmnopqrstuvwxyz");
  expect(selectIds(poolIds, [], 5, 1)).not.toEqual(selectIds(poolIds, [], 5, 2));
});

function shuffleItems<Item>(items: readonly Item[], random: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/**
 * Draws up to `count` questions: unseen ones first, then the least recently seen.
 * `recentQuestionIds` holds one list per session, newest first.
 */
export function selectQuestions<Question extends { id: string }>(
  pool: readonly Question[],
  recentQuestionIds: readonly string[][],
  count: number,
  random: () => number,
): Question[] {
  function getRecency(question: Question): number {
    const sessionIndex = recentQuestionIds.findIndex((ids) => ids.includes(question.id));
    return sessionIndex === -1 ? 0 : recentQuestionIds.length - sessionIndex;
  }

  const candidates = shuffleItems(pool, random).sort(
    (first, second) => getRecency(first) - getRecency(second),
  );
  return shuffleItems(candidates.slice(0, count), random);
}

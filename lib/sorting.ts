export function sortNewestFirst<Item extends { createdAt: string }>(items: Iterable<Item>): Item[] {
  return Array.from(items).sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

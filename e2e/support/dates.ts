const DAY_MS = 24 * 60 * 60 * 1000;

/** The UTC calendar date `dayCount` days before today, as "YYYY-MM-DD". */
export function getPastDate(dayCount: number) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 10);
}

import { i18n } from "@/services/i18n";

import { formatPastDay, formatWaitTime } from "./dates";

const NOW = new Date(2027, 0, 9, 0, 30);

it.each([
  [new Date(2027, 0, 9, 0, 1), "en", "today"],
  [new Date(2027, 0, 8, 23, 59), "en", "yesterday"],
  [new Date(2027, 0, 5), "tr", "Salı"],
  [new Date(2027, 0, 2), "tr", "2 Ocak"],
  [new Date(2026, 11, 1), "en", "1 Dec 2026"],
])("formats %s in %s as %s", (date, language, expected) => {
  expect(formatPastDay(date, NOW, language, i18n.getFixedT(language))).toBe(expected);
});

it.each([
  [1, "1 second"],
  [61, "2 minutes"],
  [3600, "1 hour"],
])("formats a wait of %d seconds as %s", (seconds, expected) => {
  expect(formatWaitTime(seconds, i18n.getFixedT("en"))).toBe(expected);
});

import { buildBank, buildSession } from "@/test/factories";

import { composeFallbackFeedback } from "./fallbackFeedback";

const { traits } = buildBank();

it.each([
  ["BBA", "Privacy: your answers lean towards “Keeps some privacy” (2 of 3)."],
  ["AAA", "Privacy: your answers lean towards “Shares everything” (3 of 3)."],
])("names the pole that the answers %s point to", (choices, expected) => {
  expect(composeFallbackFeedback(buildSession({}, choices), traits).en.sections[0].body).toBe(
    expected,
  );
});

it("composes the Turkish text too", () => {
  expect(composeFallbackFeedback(buildSession({}, "BBB"), traits).tr.sections[0].body).toContain(
    "Özel alan ister",
  );
});

it("derives no trait from guesses", () => {
  const session = buildSession({ mode: "guess", isGuesser: true }, "BBB");
  expect(composeFallbackFeedback(session, traits).en.axes).toEqual([]);
});

import { resolveSwipe } from "./swipe";

const WINDOW_WIDTH = 390;

it.each([
  {
    name: "a drag right past a third of the width",
    translationX: 131,
    velocityX: 0,
    expected: "B",
  },
  {
    name: "a drag left past a third of the width",
    translationX: -131,
    velocityX: 0,
    expected: "A",
  },
  {
    name: "a slow drag of a third of the width",
    translationX: 130,
    velocityX: 100,
    expected: null,
  },
  { name: "a short flick", translationX: -40, velocityX: -1200, expected: "A" },
  { name: "a fast movement of a few points", translationX: 10, velocityX: 1200, expected: null },
  {
    name: "a long drag flicked back to the centre",
    translationX: 200,
    velocityX: -1200,
    expected: null,
  },
])("resolves $name to $expected", ({ translationX, velocityX, expected }) => {
  expect(resolveSwipe(translationX, velocityX, WINDOW_WIDTH)).toBe(expected);
});

import fc from "fast-check";

import { type Palette, PRESET_PALETTES, PRESET_THEME_IDS } from "@/constants/themes";

import { deriveCustomPalette, getEffectivePalette } from "./palette";

const TEXT_PAIRS = [
  ...["text", "textSecondary", "primary", "success", "danger"].flatMap((foreground) =>
    ["background", "surface", "surfaceTint"].map((background) => [foreground, background]),
  ),
  ["onPrimary", "primary"],
  ["onPrimary", "danger"],
  ["onChoiceA", "choiceA"],
  ["onChoiceB", "choiceB"],
];

// WCAG 2's formulas, written out so that the test does not depend on the palette's colour library.
function calculateLuminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateLowestContrast(palette: Palette) {
  const ratios = TEXT_PAIRS.map((pair) => {
    const luminances = pair.map((name) => calculateLuminance(palette[name]));
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...ratios);
}

it("keeps all text at 4.5:1 for any custom colour", () => {
  const hexColor = fc.nat(0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, "0")}`);
  const extremeColors = ["#FFFFFF", "#000000", "#777777", "#FFFF00", "#00FF00", "#0000FF"];
  fc.assert(
    fc.property(fc.noBias(hexColor), (color) => {
      expect(calculateLowestContrast(deriveCustomPalette(color))).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 1000, examples: extremeColors.map((color) => [color]) },
  );
});

it.each(PRESET_THEME_IDS)("keeps all text at 4.5:1 in the %s preset", (themeId) => {
  expect(calculateLowestContrast(PRESET_PALETTES[themeId])).toBeGreaterThanOrEqual(4.5);
});

it("uses a readable custom colour unchanged", () => {
  expect(deriveCustomPalette("#7445D6").primary).toBe("#7445d6");
});

it("falls back to Rose Garden without premium", () => {
  expect(getEffectivePalette({ themeId: "midnight", customColor: null }, false)).toBe(
    PRESET_PALETTES.rose,
  );
});

import { i18n } from "@/services/i18n";

import { resources } from "./resources";

function listPlaceholders(tree) {
  if (typeof tree === "string") return (tree.match(/{{(?!count)\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(tree).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

it("has the same keys and placeholders in both languages", () => {
  expect(listPlaceholders(resources.tr)).toEqual(listPlaceholders(resources.en));
});

it("does not interpolate a placeholder inside a value", () => {
  const text = i18n.t("play.swipe.header", { lng: "en", title: "{{total}}", number: 1, total: 5 });
  expect(text).toBe("{{total}} · 1 of 5");
});

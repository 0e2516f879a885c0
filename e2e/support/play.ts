import { expect, type Page } from "@playwright/test";

import { getButton, swipeChoices } from "./actions";

/** Opens the Trust quiz from Home and starts it in the mode whose title is `modeTitle`. */
export async function startTrustQuiz(page: Page, modeTitle: string, actionLabel: string) {
  await getButton(page, "Trust").click();
  await page.getByRole("radio", { name: `${modeTitle}.` }).click();
  await getButton(page, actionLabel).click();
}

/** Plays the Trust quiz solo, from Home to its result: 4 "Not okay" and 6 "Fine by me". */
export async function playSoloQuiz(page: Page) {
  await startTrustQuiz(page, "Solo", "Play solo");
  await swipeChoices(page, "ABBABBABAB");
  await expect(getButton(page, "Get feedback")).toBeVisible();
}

export function getScoreRing(page: Page, name: string) {
  return page.getByRole("img", { name });
}

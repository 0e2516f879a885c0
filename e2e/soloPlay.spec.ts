import { expect } from "@playwright/test";

import { getButton, getVisibleText, openTab, tapChoices } from "./support/actions";
import { test } from "./support/fixtures";
import { playSoloQuiz, startTrustQuiz } from "./support/play";
import { TestUser } from "./support/TestUser";

test("acceptance check 2: a solo attempt shows its tally and appears in History", async ({
  openApp,
}) => {
  const page = await openApp(await TestUser.create());
  await playSoloQuiz(page);
  await expect(getVisibleText(page, "4 Not okay")).toBeVisible();
  await expect(getVisibleText(page, "6 Fine by me")).toBeVisible();

  await getButton(page, "Close").click();
  await openTab(page, "History");
  await expect(getVisibleText(page, "4 · 6")).toBeVisible();
});

test("an interrupted quiz resumes at the same card after a restart", async ({ openApp }) => {
  const page = await openApp(await TestUser.create());
  await startTrustQuiz(page, "Solo", "Play solo");
  await tapChoices(page, "ABA");
  await expect(getVisibleText(page, "Trust · 4 of 10")).toBeVisible();
  const currentQuestion = page.getByTestId("current-card").getByRole("heading");
  const questionText = await currentQuestion.innerText();

  await page.reload();
  await getButton(page, /^Pick up where you left off/).click();
  await expect(currentQuestion).toHaveText(questionText);
});

test("four plays of a quiz in a row repeat no question", async ({ openApp }) => {
  const user = await TestUser.create();
  const page = await openApp(user);
  const questionIds = new Set();
  for (let playCount = 0; playCount < 4; playCount++) {
    const upload = page.waitForResponse("**/answers", { timeout: 0 });
    await playSoloQuiz(page);
    (await (await upload).json()).questionIds.forEach((id) => questionIds.add(id));
    await getButton(page, "Close").click();
  }
  expect(questionIds.size).toBe(40);
});

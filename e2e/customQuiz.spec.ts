import { expect, type Page } from "@playwright/test";

import { getButton, getVisibleText, openTab, tapChoices } from "./support/actions";
import { type EditorContent, fillEditor } from "./support/customQuizEditor";
import { test } from "./support/fixtures";
import { createCouple } from "./support/TestUser";

const QUESTIONS: EditorContent["questions"] = [
  ["A week of camping", "No way"],
  ["A sunrise balloon ride", "Let’s go"],
  ["A night train", "Let’s go"],
  ["A museum a day", "No way"],
  ["Street food only", "Let’s go"],
];

async function openEditor(page: Page) {
  await openTab(page, "Inbox");
  await getButton(page, "Write a quiz").click();
}

async function writeQuiz(page: Page, questionCount: number) {
  await openEditor(page);
  await fillEditor(page, {
    title: "Our summer trip",
    labels: ["No way", "Let’s go"],
    questions: QUESTIONS.slice(0, questionCount),
  });
}

test("acceptance check 8: the author of a custom quiz sees the partner's answers and a score", async ({
  openApp,
}) => {
  const { maya, deniz } = await createCouple();
  const mayaPage = await openApp(maya);
  const denizPage = await openApp(deniz);
  await writeQuiz(mayaPage, 5);
  await getButton(mayaPage, "Send to Deniz").click();
  await expect(getButton(mayaPage, /^Our summer trip\. Custom · sent today/)).toBeVisible();

  await openTab(denizPage, "Inbox, 1 waiting");
  await getButton(denizPage, "Our summer trip. Written by Maya · 5 cards. Play").click();
  await tapChoices(denizPage, "BBBAB");

  await getButton(mayaPage, "Our summer trip. Custom · today. Reveal").click();
  await expect(getVisibleText(mayaPage, /^4 of 5 matched/)).toBeVisible();
  await expect(getVisibleText(mayaPage, "80%")).toBeVisible();
  await expect(getVisibleText(mayaPage, "A week of camping")).toBeVisible();
  await expect(getVisibleText(mayaPage, "Deniz: Let’s go").first()).toBeVisible();
});

test("acceptance check 9: Send is disabled with a note while the editor has 2 questions", async ({
  openApp,
}) => {
  const page = await openApp((await createCouple()).maya);
  await writeQuiz(page, 2);
  await expect(getButton(page, "Send to Deniz")).toBeDisabled();
  await expect(getVisibleText(page, /at least 3 questions/)).toBeVisible();
});

test("a dragged question keeps its position and its answer after a restart", async ({
  openApp,
}) => {
  const page = await openApp((await createCouple()).maya);
  await writeQuiz(page, 2);
  const firstInput = page.getByRole("textbox", { name: "Question 1" });
  const target = await getButton(page, "Add a question").boundingBox();
  const initialWidth = (await firstInput.boundingBox()).width;

  await getButton(page, "Reorder question 1").hover();
  await page.mouse.down();
  // The card scales up once the drag has started.
  await expect
    .poll(async () => (await firstInput.boundingBox()).width)
    .toBeGreaterThan(initialWidth);
  await page.mouse.move(target.x + 24, target.y, { steps: 12 });
  await page.mouse.up();
  await expect(firstInput).toHaveValue("A sunrise balloon ride");

  await page.reload();
  await openEditor(page);
  await expect(firstInput).toHaveValue("A sunrise balloon ride");
  await expect(page.getByRole("radio", { name: "Let’s go" }).first()).toBeChecked();
});

test("a send that is repeated after a lost response creates one quiz", async ({ openApp }) => {
  const { maya, deniz } = await createCouple();
  const page = await openApp(maya);
  await writeQuiz(page, 3);
  await page.route(
    "**/custom-quizzes",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, "Send to Deniz").click();
  await expect(getVisibleText(page, /Your draft is safe/)).toBeVisible();

  await getButton(page, "Send to Deniz").click();
  await expect(getButton(page, /^Our summer trip\./)).toBeVisible();
  expect((await deniz.sendRequest("GET", "/inbox")).items).toHaveLength(1);
});

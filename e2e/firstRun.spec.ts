import { expect } from "@playwright/test";

import { API_URL } from "@/playwright.config";

import {
  completeFirstRun,
  getButton,
  getVisibleText,
  openTab,
  signInByEmail,
} from "./support/actions";
import { test } from "./support/fixtures";
import { waitUntilHomeIsStored } from "./support/offline";
import { createEmailAddress, TestUser } from "./support/TestUser";

test("acceptance check 1: a fresh install shows the quizzes, no link and an empty History", async ({
  openApp,
}) => {
  const page = await openApp();
  const bankResponse = page.waitForResponse("**/quizzes", { timeout: 0 });
  await completeFirstRun(page, createEmailAddress(), "Maya");

  const { quizzes } = await (await bankResponse).json();
  expect(quizzes).toHaveLength(16);
  for (const quiz of quizzes) await expect(getButton(page, quiz.title.en)).toBeVisible();
  await expect(getButton(page, "Partner: Not linked")).toBeVisible();
  await openTab(page, "History");
  await expect(getVisibleText(page, "No results yet")).toBeVisible();
});

test("an address typed in another case opens the same account", async ({ openApp }) => {
  const user = await TestUser.create({ displayName: "İpek" });
  const page = await openApp();
  await signInByEmail(page, ` ${user.email.toUpperCase()} `);
  await expect(getVisibleText(page, "Hi, İpek")).toBeVisible();
});

test("a returning user's Home draws from the cache, then sends two requests", async ({
  openApp,
}) => {
  const page = await openApp(await TestUser.create());
  await waitUntilHomeIsStored(page);

  const unansweredPaths = [];
  await page.route(`${API_URL}/**`, (route) =>
    unansweredPaths.push(new URL(route.request().url()).pathname),
  );
  await page.reload();
  await expect(getButton(page, "Trust")).toBeVisible();
  await expect.poll(() => unansweredPaths.sort()).toEqual(["/home", "/quizzes"]);
});

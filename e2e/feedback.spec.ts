import { expect } from "@playwright/test";

import { getButton, getVisibleText, setFakeSetting } from "./support/actions";
import { test } from "./support/fixtures";
import { playSoloQuiz } from "./support/play";
import { TestUser } from "./support/TestUser";

async function getStoredFeedback(user) {
  const { items } = await user.sendRequest("GET", "/history");
  return items.length === 0 ? {} : user.sendRequest("GET", `/sessions/${items[0].id}/feedback`);
}

test("acceptance check 3: a free user gets feedback after the ad", async ({ openApp }) => {
  const user = await TestUser.create();
  const page = await openApp(user);
  await playSoloQuiz(page);
  await getButton(page, "Get feedback").click();
  await expect(getVisibleText(page, "Skip the wait with Premium")).toBeVisible();
  await expect(page.getByTestId("feedback")).toHaveCount(0);

  await getButton(page, "Show my feedback").click();
  await expect(getVisibleText(page, "Answer by answer")).toBeVisible();
  await expect(getVisibleText(page, (await getStoredFeedback(user)).en.headline)).toBeInViewport();
});

test("acceptance check 4: feedback appears when the ad fails to load", async ({ openApp }) => {
  const page = await openApp(await TestUser.create());
  await setFakeSetting(page, "Rewarded ad", "load error");
  await playSoloQuiz(page);
  await getButton(page, "Get feedback").click();
  await expect(getVisibleText(page, "Answer by answer")).toBeVisible();
});

test("acceptance check 4: offline, the fallback appears, is stored, and is replaced on Retry", async ({
  openApp,
}) => {
  const user = await TestUser.create();
  const page = await openApp(user);
  await setFakeSetting(page, "Rewarded ad", "load error");
  await playSoloQuiz(page);
  await page.context().setOffline(true);
  await getButton(page, "Get feedback").click();
  await expect(getVisibleText(page, "Your answers at a glance")).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(async () => (await getStoredFeedback(user)).en?.source).toBe("fallback");
  await getButton(page, "Retry").click();
  await expect(getVisibleText(page, "Answer by answer")).toBeVisible();
  expect((await getStoredFeedback(user)).en.source).toBe("model");
});

test("acceptance check 11: Result switches its labels, questions and feedback to Turkish", async ({
  openApp,
}) => {
  const user = await TestUser.create({ isPremium: true });
  const page = await openApp(user);
  await playSoloQuiz(page);
  await getButton(page, "Get feedback").click();
  await expect(getVisibleText(page, "Answer by answer")).toBeVisible();

  await getButton(page, "Switch to Turkish").click();
  const { tr } = await getStoredFeedback(user);
  await expect(getVisibleText(page, "6 Bana uyar")).toBeVisible();
  await expect(getVisibleText(page, tr.headline)).toBeVisible();
  await expect(getVisibleText(page, tr.answers[0].questionText)).toBeVisible();
});

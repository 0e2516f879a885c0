import { expect, type Page } from "@playwright/test";
import sharp from "sharp";

import { getButton, getVisibleText, openTab, tapChoices } from "./support/actions";
import { choosePhoto } from "./support/couplePhoto";
import { getPastDate } from "./support/dates";
import { test } from "./support/fixtures";
import { startTrustQuiz } from "./support/play";
import { createCouple, TestUser } from "./support/TestUser";

async function pickStartDate(page: Page, calendarDate: string) {
  await openTab(page, "Us");
  await getButton(page, "Set start date").click();
  await page.getByLabel("When did it all begin?").fill(calendarDate);
  await getButton(page, "Save").click();
}

async function closeUnlockSheet(page: Page, badgeName: string) {
  await expect(page.getByRole("heading", { name: badgeName })).toBeVisible();
  await getButton(page, "Lovely").click();
}

function getCouplePhoto(page: Page) {
  return page.getByRole("img", { name: "Your couple photo" });
}

async function createTranslucentPng(width: number, height: number) {
  const image = sharp({ create: { width, height, channels: 4, background: "#3A4BA680" } });
  return { name: "photo.png", mimeType: "image/png", buffer: await image.png().toBuffer() };
}

test("acceptance check 7: a perfect guess shows 100% and unlocks Telepathy on both phones", async ({
  openApp,
}) => {
  const { maya, deniz } = await createCouple({ isPremium: true });
  const mayaPage = await openApp(maya);
  const denizPage = await openApp(deniz);

  await startTrustQuiz(mayaPage, "Guess", "Start guessing");
  await tapChoices(mayaPage, "ABBABAABAB");
  await openTab(denizPage, "Inbox");
  await getButton(denizPage, /^Trust\./).click();
  await tapChoices(denizPage, "ABBABAABAB");

  await expect(mayaPage.getByText("100%", { exact: true }).first()).toBeVisible();
  await closeUnlockSheet(mayaPage, "Telepathy");
  await closeUnlockSheet(denizPage, "Telepathy");
  await expect.poll(async () => (await maya.sendRequest("GET", "/home")).unseenBadges).toEqual([]);
  await mayaPage.reload();
  await openTab(mayaPage, "Us");
  await expect(getButton(mayaPage, "Telepathy, unlocked")).toBeVisible();
  await expect(getButton(mayaPage, /, (un)?locked/)).toHaveCount(36);
});

test("acceptance check 12: a start date 100 days ago shows 100", async ({ openApp }) => {
  const { maya, deniz } = await createCouple({ isPremium: true });
  const mayaPage = await openApp(maya);
  const denizPage = await openApp(deniz);
  await openTab(denizPage, "Us");

  await pickStartDate(mayaPage, getPastDate(100));

  for (const page of [mayaPage, denizPage]) {
    await closeUnlockSheet(page, "100 Days");
    await expect(getButton(page, /^100 days together/)).toBeVisible();
    await expect(getVisibleText(page, "100")).toBeVisible();
  }
});

test("a date picked at 00:30 in Istanbul is the same in Los Angeles", async ({ openApp }) => {
  const { maya, deniz } = await createCouple({ isPremium: true });
  const mayaPage = await openApp(maya, { timezoneId: "Europe/Istanbul" });
  const denizPage = await openApp(deniz, { timezoneId: "America/Los_Angeles" });
  await openTab(denizPage, "Us");
  await openTab(mayaPage, "Us");

  await mayaPage.clock.setSystemTime("2024-03-01T00:30:00+03:00");
  await getButton(mayaPage, "Set start date").click();
  await getButton(mayaPage, "Save").click();

  await expect(mayaPage.getByText("since 1 March 2024")).toBeVisible();
  await expect(denizPage.getByText("since 1 March 2024")).toBeVisible();
});

test("a photo is added, replaced and removed on both phones", async ({ openApp }) => {
  const { maya, deniz } = await createCouple({ isPremium: true });
  const mayaPage = await openApp(maya);
  const denizPage = await openApp(deniz);
  await openTab(mayaPage, "Us");
  await openTab(denizPage, "Us");

  await choosePhoto(mayaPage, "Add your photo", await createTranslucentPng(3200, 2400));
  await closeUnlockSheet(mayaPage, "Say Cheese");
  await closeUnlockSheet(denizPage, "Say Cheese");
  await expect(getCouplePhoto(denizPage)).toHaveJSProperty("naturalWidth", 1600);

  await choosePhoto(denizPage, "Change photo", await createTranslucentPng(600, 800));
  await expect(getCouplePhoto(mayaPage).last()).toHaveJSProperty("naturalWidth", 600);

  await getButton(mayaPage, "Remove photo").click();
  await getButton(mayaPage, "Remove").click();
  await expect(getButton(denizPage, "Add your photo")).toBeVisible();
  await expect(getCouplePhoto(denizPage)).toHaveCount(0);
});

test("a later couple's profile has nothing of the former couple", async ({ openApp }) => {
  const { maya, deniz } = await createCouple({ isPremium: true });
  await maya.sendRequest("PATCH", "/couple", { startDate: getPastDate(100) });
  const page = await openApp(maya);
  await openTab(page, "Us");
  await choosePhoto(page, "Add your photo", await createTranslucentPng(600, 800));
  await closeUnlockSheet(page, "Say Cheese");

  await deniz.sendRequest("DELETE", "/couple");
  await expect(page.getByText("This page takes two")).toBeVisible();
  await maya.linkWith(await TestUser.create({ displayName: "Sam" }));

  await expect(page.getByText("Maya & Sam")).toBeVisible();
  await expect(page.getByText("When did it all begin?")).toBeVisible();
  await expect(page.getByText("1 of 36")).toBeVisible();
  await expect(page.getByAltText("Your couple photo")).toHaveCount(0);
});

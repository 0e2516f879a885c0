import { expect } from "@playwright/test";

import { getButton, getVisibleText, openTab } from "./support/actions";
import { test } from "./support/fixtures";
import { ageSession, completeSession, playSession } from "./support/sessions";
import { createCouple, TestUser } from "./support/TestUser";

const PAGE_SIZE = 20;

test("deleting erases a solo result, and hides a shared one for that user only", async ({
  openApp,
}) => {
  const { maya, deniz } = await createCouple();
  await playSession(maya, "solo", "money");
  await completeSession(deniz, await playSession(maya, "couple", "trust"), 7);
  const page = await openApp(maya);
  await openTab(page, "History");

  await getButton(page, "Delete Money").click();
  await getButton(page, "Delete").click();
  await getButton(page, "Delete Trust").click();
  await getButton(page, "Delete for me").click();

  await expect(getVisibleText(page, "No results yet")).toBeVisible();
  await expect.poll(async () => (await maya.sendRequest("GET", "/history")).items).toEqual([]);
  expect((await deniz.sendRequest("GET", "/history")).items).toMatchObject([{ matchPercent: 70 }]);
});

test("scrolling loads the next page", async ({ openApp }) => {
  const maya = await TestUser.create();
  await playSession(maya, "solo", "money");
  for (let index = 0; index < PAGE_SIZE; index++) await playSession(maya, "solo", "trust");
  const page = await openApp(maya);
  await openTab(page, "History");

  await getButton(page, /^Trust\./)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, /^Money\./)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("insights summarise the couple's results and lead to each difference", async ({ openApp }) => {
  const { maya, deniz } = await createCouple();
  await ageSession(
    await completeSession(deniz, await playSession(maya, "couple", "romance"), 9),
    10,
  );
  await completeSession(deniz, await playSession(maya, "guess", "money"), 10);
  await completeSession(deniz, await playSession(maya, "couple", "trust"), 7);
  const page = await openApp(maya);

  await openTab(page, "History");
  await expect(getVisibleText(page, "80%")).toBeVisible();
  await expect(page.getByRole("img", { name: /^Chart.*: 90%\. today: 70%\.$/ })).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Romance" })).toHaveAttribute(
    "aria-valuenow",
    "90",
  );

  await getButton(page, "Insights").click();
  await expect(page.getByLabel("Your guesses: 100% right, in 1 quiz")).toBeVisible();
  await expect(page.getByRole("heading", { name: "About you" })).toBeVisible();

  await getButton(page, "4 differences to talk about").click();
  await getButton(page, /Trust · today$/)
    .first()
    .click();
  await expect(getVisibleText(page, /^7 of 10 matched/)).toBeVisible();
});

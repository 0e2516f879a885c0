import { expect, type Page } from "@playwright/test";

import { getButton, getVisibleText, openTab, setFakeSetting } from "./support/actions";
import { test } from "./support/fixtures";
import { createCouple, TestUser } from "./support/TestUser";

const ROSE_TEXT_COLOR = "rgb(53, 24, 47)";
const MIDNIGHT_TEXT_COLOR = "rgb(245, 241, 255)";

const getSubscribeButton = (page: Page) => getButton(page, "Subscribe for $39.99 a year");
const getSettingsHeading = (page: Page) => page.getByRole("heading", { name: "Settings" });

async function tapTheme(page: Page, name: string) {
  await getButton(page, "Settings").click();
  await page.getByRole("radio", { name }).click();
}

test("acceptance check 10: a free user who opens Coach sees the paywall", async ({ openApp }) => {
  const page = await openApp(await TestUser.create());
  await openTab(page, "Coach");
  await expect(getSubscribeButton(page)).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveCount(0);
});

test("acceptance check 10: a free user who selects Midnight sees the paywall", async ({
  openApp,
}) => {
  const page = await openApp(await TestUser.create());
  await tapTheme(page, "Midnight");
  await expect(getSubscribeButton(page)).toBeVisible();
  await getButton(page, "Close").click();
  await expect(getSettingsHeading(page)).toHaveCSS("color", ROSE_TEXT_COLOR);
});

test("a purchased theme reverts on a lapse and returns on renewal", async ({ openApp }) => {
  const page = await openApp(await TestUser.create());
  await tapTheme(page, "Midnight");
  await getSubscribeButton(page).click();
  await expect(getSettingsHeading(page)).toHaveCSS("color", MIDNIGHT_TEXT_COLOR);

  await getButton(page, "Development menu").click();
  await getButton(page, "Lapse premium").click();
  await expect(getSettingsHeading(page)).toHaveCSS("color", ROSE_TEXT_COLOR);

  await getButton(page, "Subscription: Free").click();
  await getButton(page, "See plans").click();
  await getSubscribeButton(page).click();
  await expect(getVisibleText(page, /^Renews on/)).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getSettingsHeading(page)).toHaveCSS("color", MIDNIGHT_TEXT_COLOR);
});

test("a failed, cancelled or expired purchase leaves the user free", async ({ openApp }) => {
  const user = await TestUser.create();
  const page = await openApp(user);
  await tapTheme(page, "Ocean");
  const expectedMessages = {
    failure: /^The store couldn’t complete/,
    cancellation: /^Purchase cancelled/,
    expired: /^That subscription has ended/,
  };
  for (const [outcome, expectedMessage] of Object.entries(expectedMessages)) {
    await setFakeSetting(page, "Billing", outcome);
    await getSubscribeButton(page).click();
    await expect(getVisibleText(page, expectedMessage)).toBeVisible();
  }
  expect(await user.sendRequest("GET", "/me")).toMatchObject({ isPremium: false });
});

test("a purchase that the server never received is confirmed after a restart", async ({
  openApp,
}) => {
  const page = await openApp(await TestUser.create());
  await page.route("**/subscriptions", (route) => route.abort(), { times: 1 });
  await tapTheme(page, "Ocean");
  await getSubscribeButton(page).click();
  await expect(getVisibleText(page, "Your purchase is safe")).toBeVisible();

  await page.reload();
  await getButton(page, "Settings").click();
  await expect(getButton(page, "Subscription: Premium")).toBeVisible();
});

test("a restored purchase opens the coach on both phones", async ({ openApp }) => {
  const { maya, deniz } = await createCouple();
  const mayaPage = await openApp(maya);
  const denizPage = await openApp(deniz);
  await openTab(denizPage, "Coach");
  await openTab(mayaPage, "Coach");
  await getButton(mayaPage, "Restore purchases").click();
  await expect(mayaPage.getByRole("textbox")).toBeVisible();
  await expect(denizPage.getByRole("textbox")).toBeVisible();
});

test("a custom colour picked after a purchase is saved to the account", async ({ openApp }) => {
  const user = await TestUser.create();
  const page = await openApp(user);
  await tapTheme(page, "Your colour");
  await getSubscribeButton(page).click();
  await page.getByRole("slider", { name: "Hue" }).click();
  await expect(page.getByRole("radio", { name: "Violet" })).not.toBeChecked();
  const previewLabel = await page.getByRole("img", { name: "Preview" }).getAttribute("aria-label");
  const [expectedColor] = previewLabel.match(/#\w+/);

  await getButton(page, "Use this colour").click();
  await expect(page.getByRole("radio", { name: "Your colour" })).toBeChecked();
  await expect
    .poll(() => user.sendRequest("GET", "/me"))
    .toMatchObject({ themeId: "custom", customColor: expectedColor });
});

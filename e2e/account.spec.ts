import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import {
  clickButtons,
  downloadSharedFile,
  getButton,
  getVisibleText,
  openTab,
  signInByEmail,
} from "./support/actions";
import { test } from "./support/fixtures";
import { readDeviceStorage } from "./support/offline";
import { createCouple, createEmailAddress, TestUser } from "./support/TestUser";

test("the first-run disclaimer leads to the region's helplines", async ({ openApp }) => {
  const page = await openApp();
  await signInByEmail(page, createEmailAddress());
  await getButton(page, "Get help").click();
  await expect(page.getByRole("link", { name: "Emergency: call 999" })).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, "I understand")).toBeVisible();
});

test("after an unlink and a new link, neither phone holds anything of the former couple", async ({
  openApp,
}) => {
  const { maya, deniz } = await createCouple();
  const { couple } = await maya.sendRequest("GET", "/home");
  const session = await maya.startSession("couple");
  await maya.answerSession(session, "AAAAAAAAAA");
  await deniz.answerSession(session, "AAAAAAABBB");
  const mayaPage = await openApp(maya);
  const denizPage = await openApp(deniz);
  for (const page of [mayaPage, denizPage]) {
    await openTab(page, "History");
    await expect.poll(() => readDeviceStorage(page)).toContain(session.id);
  }

  await openTab(mayaPage, "Play");
  await clickButtons(mayaPage, "Settings", "Unlink from Deniz", "Unlink");
  await expect(getVisibleText(mayaPage, "You’re no longer linked.")).toBeVisible();
  await maya.linkWith(await TestUser.create({ displayName: "Robin" }));
  await expect(getButton(mayaPage, "Unlink from Robin")).toBeVisible();
  await getButton(mayaPage, "Back").click();
  await openTab(mayaPage, "History");

  for (const [page, formerPartnerName] of [
    [mayaPage, "Deniz"],
    [denizPage, "Maya"],
  ] as const) {
    const formerCouplePattern = new RegExp(`${couple.id}|${session.id}|"${formerPartnerName}"`);
    await expect
      .poll(async () => (await readDeviceStorage(page)).match(formerCouplePattern)?.[0])
      .toBeUndefined();
    await expect(page.getByText("70%")).toHaveCount(0);
  }
});

test("the export holds the user's answers", async ({ openApp }) => {
  const user = await TestUser.create();
  await user.answerSession(await user.startSession("solo"), "ABABABABAB");
  const page = await openApp(user);
  await getButton(page, "Settings").click();
  const exportPath = await downloadSharedFile(page, "Export my data");
  const accountExport = JSON.parse(await readFile(exportPath, "utf8"));
  expect(accountExport.account.email).toBe(user.email);
  expect(accountExport.answers).toHaveLength(10);
});

test("sign-out revokes the token and clears the device", async ({ openApp }) => {
  const user = await TestUser.create();
  const page = await openApp(user);
  await expect.poll(() => readDeviceStorage(page)).toContain(user.email);
  await clickButtons(page, "Settings", "Sign out", "Sign out of this device");
  await expect(getButton(page, "Continue with e-mail")).toBeVisible();
  await expect(user.sendRequest("GET", "/me")).rejects.toThrow("401");
  await expect.poll(() => readDeviceStorage(page)).not.toContain(user.credentials.userId);
});

test("signing out of all devices ends the sign-in on a second phone", async ({ openApp }) => {
  const user = await TestUser.create();
  const secondPage = await openApp();
  await signInByEmail(secondPage, user.email);
  await expect(getButton(secondPage, "Settings")).toBeVisible();
  await clickButtons(await openApp(user), "Settings", "Sign out", "Sign out of all devices");
  await expect(getVisibleText(secondPage, /^You’ve been signed out/)).toBeVisible();
});

test("account deletion unlinks the partner and frees the e-mail address", async ({ openApp }) => {
  const { maya, deniz } = await createCouple();
  const page = await openApp(maya);
  await clickButtons(page, "Settings", "Delete account", "Delete my account");
  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  await signInByEmail(page, maya.email);
  await expect(page.getByRole("heading", { name: "Before you start" })).toBeVisible();
  expect(await deniz.sendRequest("GET", "/home")).toMatchObject({ couple: null });
  await expect.poll(() => readDeviceStorage(page)).not.toContain(maya.credentials.userId);
});

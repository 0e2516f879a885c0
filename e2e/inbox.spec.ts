import { expect } from "@playwright/test";

import { getButton, getVisibleText, openTab } from "./support/actions";
import { test } from "./support/fixtures";
import { ageSession, playSession } from "./support/sessions";
import { createCouple } from "./support/TestUser";

test("Remind is available once a day", async ({ openApp }) => {
  const { maya } = await createCouple();
  const session = await playSession(maya, "guess", "trust");
  const page = await openApp(maya);
  const remindButton = getButton(page, "Remind Deniz about Trust");

  await openTab(page, "Inbox");
  await remindButton.click();
  await expect(getVisibleText(page, "Reminded")).toBeVisible();
  await expect(remindButton).toBeHidden();

  await ageSession(session, 1);
  await page.reload();
  await openTab(page, "Inbox");
  await expect(remindButton).toBeVisible();
});

test("a declined request leaves both Inboxes and the tab count", async ({ openApp }) => {
  const { maya, deniz } = await createCouple();
  await playSession(maya, "couple", "trust");
  const mayaPage = await openApp(maya);
  const denizPage = await openApp(deniz);
  await openTab(mayaPage, "Inbox");
  await expect(getVisibleText(mayaPage, "Waiting for Deniz")).toBeVisible();

  await openTab(denizPage, "Inbox, 1 waiting");
  await getButton(denizPage, "Decline Trust").click();
  await getButton(denizPage, "Decline").click();

  await expect(denizPage.getByRole("tab", { name: "Inbox", exact: true })).toBeVisible();
  await expect(getVisibleText(denizPage, "Nothing here yet")).toBeVisible();
  await expect(getVisibleText(mayaPage, "Nothing here yet")).toBeVisible();
});

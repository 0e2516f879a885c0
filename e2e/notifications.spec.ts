import { expect, type Page } from "@playwright/test";

import { getButton, getVisibleText, openTab, setFakeSetting } from "./support/actions";
import { test } from "./support/fixtures";
import { createCouple, TestUser } from "./support/TestUser";

const LOG_PREFIX = "[fakePush] ";

function collectNotifications(page: Page) {
  const bodies: string[] = [];
  page.on("console", (message) => {
    if (message.text().startsWith(LOG_PREFIX)) bodies.push(message.text().slice(LOG_PREFIX.length));
  });
  return bodies;
}

test("with permission, a received quiz raises a notification that opens it", async ({
  openApp,
}) => {
  const maya = await TestUser.create();
  const deniz = await TestUser.create({ displayName: "Deniz" });
  const { code } = await maya.sendRequest("POST", "/invitations");
  const page = await openApp(maya);
  const notifications = collectNotifications(page);
  await expect(getButton(page, "Partner: Waiting")).toBeVisible();
  await deniz.sendRequest("POST", `/invitations/${code}/accept`);
  await Promise.all([
    page.waitForResponse(
      (response) => response.ok() && !!response.request().postData()?.includes("fake-push-token"),
    ),
    getButton(page, "Turn on notifications").click(),
  ]);
  await getButton(page, "Start playing").click();

  await deniz.startSession("couple");
  await expect.poll(() => notifications).toEqual(["Deniz sent you a quiz."]);
  await getButton(page, "Development menu").click();
  await getButton(page, "Tap last notification").click();
  await expect(page.getByTestId("current-card")).toBeVisible();
});

test("without permission, a received quiz shows in Inbox alone", async ({ openApp }) => {
  const { maya, deniz } = await createCouple();
  const page = await openApp(maya);
  const notifications = collectNotifications(page);
  await setFakeSetting(page, "Notification permission", "denied");
  await openTab(page, "Inbox");

  await deniz.startSession("couple");
  await expect(getVisibleText(page, "Trust")).toBeVisible();
  expect(notifications).toEqual([]);
});

test("the daily reminder fires at the picked time and opens Home", async ({ openApp }) => {
  const page = await openApp((await createCouple()).maya);
  const notifications = collectNotifications(page);
  await page.clock.install({ time: new Date().setUTCHours(7, 0, 0) });
  await page.reload();
  await getButton(page, "Settings").click();
  await getButton(page, "Daily reminder: Off").click();
  await page.getByRole("switch").click();
  await getButton(page, "Time: 20:00").click();
  await page.getByRole("textbox", { name: "Time" }).fill("08:30");
  await getButton(page, "Save").click();
  await expect(getButton(page, "Time: 08:30")).toBeVisible();

  await page.clock.fastForward("01:25:00");
  expect(notifications).toEqual([]);
  await page.clock.fastForward("05:00");
  await expect.poll(() => notifications).toEqual(["Today’s three is ready. Got ten seconds?"]);
  await getButton(page, "Development menu").click();
  await getButton(page, "Tap last notification").click();
  await expect(getButton(page, /^Today’s three/)).toBeVisible();
});

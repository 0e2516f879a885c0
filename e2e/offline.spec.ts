import { expect } from "@playwright/test";

import { getButton, getVisibleText, openTab, signInByEmail, swipeChoices } from "./support/actions";
import { test } from "./support/fixtures";
import { restartApp, waitUntilHomeIsStored } from "./support/offline";
import { getScoreRing, playSoloQuiz, startTrustQuiz } from "./support/play";
import { createCouple, TestUser } from "./support/TestUser";

async function expectOneUploadedAttempt(page, user) {
  await page.waitForFunction(
    () => !Object.keys(localStorage).some((key) => key.includes(".uploads.")),
  );
  const { items } = await user.sendRequest("GET", "/history?mode=solo");
  expect(items).toMatchObject([{ state: "complete", choiceACount: 4, choiceBCount: 6 }]);
}

test("an attempt played after an offline cold start is uploaded once after a restart", async ({
  openApp,
}) => {
  const user = await TestUser.create();
  const page = await openApp(user);
  await waitUntilHomeIsStored(page);

  await restartApp(page, { isOnline: false });
  await expect(getVisibleText(page, "You’re offline. Solo quizzes still work.")).toBeVisible();
  await playSoloQuiz(page);
  await getButton(page, "Close").click();
  await openTab(page, "History");
  await expect(getVisibleText(page, "4 · 6")).toBeVisible();
  expect((await user.sendRequest("GET", "/history")).items).toEqual([]);

  await restartApp(page, { isOnline: true });
  await expectOneUploadedAttempt(page, user);
});

test("killing the app before an upload's response leaves one attempt", async ({ openApp }) => {
  const user = await TestUser.create();
  const page = await openApp(user);
  const withheldResponse = new Promise((resolve) =>
    page.route("**/answers", (route) => resolve(route.fetch())),
  );
  await playSoloQuiz(page);
  await withheldResponse;

  await restartApp(page, { isOnline: true });
  await expectOneUploadedAttempt(page, user);
});

test("queued answers survive a revoked token and upload at the next sign-in", async ({
  openApp,
}) => {
  const user = await TestUser.create();
  const page = await openApp(user);
  await expect(getButton(page, "Trust")).toBeVisible();
  await page.context().setOffline(true);
  await playSoloQuiz(page);
  await user.sendRequest("POST", "/auth/logout", { allDevices: true });

  await page.context().setOffline(false);
  await signInByEmail(page, user.email);
  Object.assign(
    user.credentials,
    await user.sendRequest("POST", "/dev/login", { email: user.email }),
  );
  await expectOneUploadedAttempt(page, user);
});

test("a rejected upload is reported and does not block the next one", async ({ openApp }) => {
  const { maya, deniz } = await createCouple();
  const session = await deniz.startSession("couple");
  const page = await openApp(maya);
  await startTrustQuiz(page, "Couple", "Play with Deniz");
  await expect(page.getByTestId("current-card")).toBeVisible();
  await page.context().setOffline(true);
  await swipeChoices(page, "AAAAAAAAAA");
  await expect(getVisibleText(page, "Sending your answers")).toBeVisible();
  await getButton(page, "Close").click();
  await playSoloQuiz(page);
  await deniz.sendRequest("DELETE", `/sessions/${session.id}`);

  await page.context().setOffline(false);
  await expect(getVisibleText(page, "Your answers to “Trust” weren’t saved")).toBeVisible();
  await expectOneUploadedAttempt(page, maya);
});

test("a result that completed while the phone was locked shows on resume", async ({ openApp }) => {
  const { maya, deniz } = await createCouple();
  const session = await maya.answerSession(await maya.startSession("couple"), "AAAAAAAAAA");
  const page = await openApp(maya);
  // A suspended app receives no events.
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.reload();
  await startTrustQuiz(page, "Couple", "Play with Deniz");
  await expect(getVisibleText(page, "Waiting for Deniz")).toBeVisible();

  await setAppVisibility(page, "hidden");
  await deniz.answerSession(session, "AAAAAAAAAB");
  await setAppVisibility(page, "visible");
  await expect(getScoreRing(page, "90% same answers")).toBeVisible();
});

function setAppVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

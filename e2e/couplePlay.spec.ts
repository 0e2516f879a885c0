import { expect } from "@playwright/test";
import sharp from "sharp";

import {
  completeFirstRun,
  downloadSharedFile,
  getButton,
  getVisibleText,
  openTab,
  swipeChoices,
  tapChoices,
} from "./support/actions";
import { test } from "./support/fixtures";
import { createInvitation, openCodeForm, submitCode } from "./support/linking";
import { readDeviceStorage } from "./support/offline";
import { getScoreRing, startTrustQuiz } from "./support/play";
import { createCouple, createEmailAddress, TestUser } from "./support/TestUser";

async function linkPhones(inviterPage, joinerPage) {
  const code = await createInvitation(inviterPage);
  await openCodeForm(joinerPage);
  await submitCode(joinerPage, code);
  await getButton(joinerPage, "Yes, link us").click();
  for (const page of [inviterPage, joinerPage]) await getButton(page, "Start playing").click();
}

/** Opens Maya's and Deniz's phones on a result with one mismatch. */
async function openSharedResult(openApp) {
  const { maya, deniz } = await createCouple();
  const session = await maya.answerSession(await maya.startSession("couple"), "AAAAAAAAAA");
  await deniz.answerSession(session, "AAAAAAAAA");
  const [mayaPage, denizPage] = [await openApp(maya), await openApp(deniz)];
  await startTrustQuiz(mayaPage, "Couple", "Play with Deniz");
  await startTrustQuiz(denizPage, "Couple", "Play with Maya");
  await tapChoices(denizPage, "B");
  return { mayaPage, denizPage };
}

test("acceptance check 6: two new users link, match on 7 of 10, and both see 70% and three differences", async ({
  openApp,
}) => {
  const [mayaPage, denizPage] = [await openApp(), await openApp()];
  await completeFirstRun(mayaPage, createEmailAddress(), "Maya");
  await completeFirstRun(denizPage, createEmailAddress(), "Deniz");
  await linkPhones(mayaPage, denizPage);

  await startTrustQuiz(mayaPage, "Couple", "Play with Deniz");
  await swipeChoices(mayaPage, "AAAAABBBBB");
  await expect(getVisibleText(mayaPage, "Waiting for Deniz")).toBeVisible();
  await openTab(denizPage, "Inbox, 1 waiting");
  await getButton(denizPage, /^Trust.*Play$/).click();
  await swipeChoices(denizPage, "AAAAABBAAA");

  for (const page of [mayaPage, denizPage]) {
    await expect(getScoreRing(page, "70% same answers")).toBeVisible();
    await expect(page.getByTestId("mismatch")).toHaveCount(3);
  }
});

test("Send to partner lets the partner go first", async ({ openApp }) => {
  const { maya, deniz } = await createCouple();
  const page = await openApp(maya);
  await startTrustQuiz(page, "Send to partner", "Send to Deniz");
  await expect(getVisibleText(page, "Deniz goes first")).toBeVisible();

  await deniz.answerSession(await deniz.startSession("couple"), "AAAAABBBBB");
  await getButton(page, "Answer the cards").click();
  await swipeChoices(page, "AAAAAAAAAA");
  await expect(getScoreRing(page, "50% same answers")).toBeVisible();
});

test("a note and the talked-over mark reach the partner live", async ({ openApp }) => {
  const { mayaPage, denizPage } = await openSharedResult(openApp);
  await getButton(mayaPage, "Add a note").click();
  await mayaPage.getByRole("textbox", { name: "Note to Deniz" }).fill("<b>Tonight?</b> {{count}}");
  await getButton(mayaPage, "Send").click();
  await expect(getVisibleText(denizPage, "<b>Tonight?</b> {{count}}")).toBeVisible();

  await denizPage.getByRole("checkbox", { name: "Talked it over" }).click();
  await expect(mayaPage.getByRole("checkbox", { name: "Talked it over" })).toBeChecked();
});

test("a result is shared as a 3:4 image", async ({ openApp }) => {
  const { mayaPage } = await openSharedResult(openApp);
  await getButton(mayaPage, "Share the result").click();
  const imagePath = await downloadSharedFile(mayaPage, "Share image");
  const { format, width, height } = await sharp(imagePath).metadata();
  expect(format).toBe("png");
  expect(width / height).toBeCloseTo(3 / 4, 1);
});

test("Today's three is the same for both and starts a streak", async ({ openApp }) => {
  const { maya, deniz } = await createCouple();
  const [mayaPage, denizPage] = [await openApp(maya), await openApp(deniz)];
  await getButton(mayaPage, /^Today’s three.*Start a streak/).click();
  await swipeChoices(mayaPage, "ABA");
  await getButton(denizPage, /^Today’s three.*Maya has answered/).click();
  await swipeChoices(denizPage, "ABB");

  await expect(getScoreRing(mayaPage, "67% same answers")).toBeVisible();
  await getButton(mayaPage, "Close").click();
  await expect(getButton(mayaPage, /^Today’s three. 1-day streak/)).toBeVisible();
});

test("a former mismatch that now matches shows as a changed mind", async ({ openApp }) => {
  const { maya, deniz } = await createCouple();
  const mismatchedIds = new Set();
  let session = await maya.startSession("couple");
  while (!session.questionIds.some((id) => mismatchedIds.has(id))) {
    await maya.answerSession(session, "AAAAAAAAAA");
    await deniz.answerSession(session, "BBBBBBBBBB");
    session.questionIds.forEach((id) => mismatchedIds.add(id));
    session = await maya.startSession("couple");
  }
  await deniz.answerSession(session, "BBBBBBBBBB");

  const page = await openApp(maya);
  await startTrustQuiz(page, "Couple", "Play with Deniz");
  await swipeChoices(page, "BBBBBBBBBB");
  await expect(getVisibleText(page, "Changed minds")).toBeVisible();
});

test("two people play on one phone offline, and nothing is saved", async ({ openApp }) => {
  const page = await openApp(await TestUser.create());
  await getButton(page, "Trust").click();
  await page.context().setOffline(true);
  await getButton(page, "Play on one phone").click();
  await swipeChoices(page, "AAAAABBBBB");
  await getButton(page, "I’m ready").click();
  await swipeChoices(page, "AAAAABBBAA");

  await expect(getScoreRing(page, "80% same answers")).toBeVisible();
  await expect(
    getVisibleText(page, "Played on one phone, so this result isn’t saved."),
  ).toBeVisible();
  expect(await readDeviceStorage(page)).not.toContain('"choice"');
});

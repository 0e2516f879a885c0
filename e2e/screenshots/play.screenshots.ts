import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import {
  defineFreeUserScreenshots,
  defineMainScreenshots,
  defineStateScreenshots,
} from "./defineScreenshots";
import { getButton, setFakeSetting, tapChoices } from "../support/actions";
import { createCouple, TestUser } from "../support/TestUser";

const TRUST_TITLE = /^(Trust|Güven)$/;

defineMainScreenshots("play as a couple", async ({ t, openApp, captureScreen }) => {
  const { maya, deniz } = await createCouple({ isPremium: true });
  const earlierSession = await maya.startSession("couple", "money");
  await maya.answerSession(earlierSession, "AAAAABBBBB");
  await deniz.answerSession(earlierSession, "AAAAAAAAAA");
  await deniz.answerSession(await deniz.sendRequest("POST", "/daily-session"), "ABA");
  const session = await deniz.startSession("couple");
  await deniz.answerSession(session, "BAABABBBAA");

  const page = await openApp(maya);
  await captureScreen(page, "home");
  await getButton(page, TRUST_TITLE).click();
  await captureScreen(page, "quiz-intro");

  await getButton(page, t("play.intro.couple.action", { name: "Deniz" })).click();
  await tapChoices(page, "AAA");
  await captureScreen(page, "swipe");
  await page.mouse.move(150, 380);
  await page.mouse.down();
  await page.mouse.move(240, 380, { steps: 8 });
  await captureScreen(page, "swipe-dragging");
  await page.mouse.move(315, 380, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByLabel(t("play.swipe.progress", { number: 5, total: 10 }))).toBeVisible();

  await tapChoices(page, "ABBBBB");
  await expect(page.getByTestId("mismatch")).toHaveCount(3);
  await captureScreen(page, "result");

  const note = {
    id: randomUUID(),
    questionId: session.questionIds[0],
    body: "I didn’t expect that one! Tonight over tea?",
  };
  await deniz.sendRequest("POST", `/sessions/${session.id}/notes`, note);
  await getButton(page, t("result.discussion.addNote")).first().click();
  await page.getByRole("textbox").fill("Deal. I’ll bring the biscuits.");
  await getButton(page, t("result.discussion.send")).scrollIntoViewIfNeeded();
  await captureScreen(page, "result-notes");
  await getButton(page, t("result.report.note.action")).click();
  await captureScreen(page, "result-report");
  await getButton(page, t("common.cancel")).click();

  await getButton(page, t("feedback.action")).click();
  await captureScreen(page, "result-feedback");
  await getButton(page, t("result.share")).click();
  await captureScreen(page, "result-share");
});

defineFreeUserScreenshots("play solo", async ({ t, openApp, captureScreen }) => {
  const page = await openApp(await TestUser.create());
  await getButton(page, TRUST_TITLE).click();
  await captureScreen(page, "quiz-intro-not-linked");
  await getButton(page, t("play.intro.solo.action")).click();
  await tapChoices(page, "ABBABBABAB");
  await captureScreen(page, "result-solo");

  await getButton(page, t("feedback.action")).click();
  await captureScreen(page, "result-promotion");
  await page.keyboard.press("Escape");
  await captureScreen(page, "result-promotion-closed");

  await setFakeSetting(page, "Rewarded ad", "failed");
  await page.context().setOffline(true);
  await expect(page.getByText(t("feedback.adClosed"))).toBeHidden();
  await getButton(page, t("feedback.action")).click();
  await captureScreen(page, "result-fallback");
  await getButton(page, t("common.close")).click();
  await page.getByRole("tab", { name: t("common.tabs.Home") }).click();
  await captureScreen(page, "home-offline");
});

defineStateScreenshots("play a guess", async ({ t, openApp, captureScreen }) => {
  const { maya, deniz } = await createCouple();
  const page = await openApp(maya);
  await getButton(page, TRUST_TITLE).click();
  await page.getByRole("radio", { name: t("play.intro.guess.title") }).click();
  await getButton(page, t("play.intro.guess.action")).click();
  await captureScreen(page, "swipe-guess");
  await tapChoices(page, "ABBABBABAB");
  await captureScreen(page, "result-waiting");

  const session = await maya.startSession("guess");
  await maya.sendRequest("POST", `/dev/sessions/${session.id}/age`, { hours: 200 });
  await page.context().setOffline(true);
  await captureScreen(page, "result-waiting-offline");
  await page.context().setOffline(false);
  await expect(page.getByText(t("result.expired.title"))).toBeVisible();
  await captureScreen(page, "result-expired");

  await deniz.sendRequest("DELETE", `/sessions/${session.id}`);
  await captureScreen(page, "result-deleted");
});

defineStateScreenshots("play on one phone", async ({ t, openApp, captureScreen }) => {
  const page = await openApp(await TestUser.create());
  await getButton(page, TRUST_TITLE).click();
  await getButton(page, t("play.intro.sharedDevice")).click();
  await tapChoices(page, "AAAAABBBBB");
  await captureScreen(page, "shared-device-handover");
  await getButton(page, t("play.sharedDevice.ready")).click();
  await tapChoices(page, "AAAAABBBAA");
  await captureScreen(page, "shared-device-result");
});

defineFreeUserScreenshots(
  "play before the bank has loaded",
  async ({ t, openApp, captureScreen }) => {
    const page = await openApp();
    const bankRoute = new Promise((resolve) => page.route("**/quizzes", resolve, { times: 1 }));
    await getButton(page, "Development menu").click();
    await getButton(page, "Sign in as a new user").click();
    await captureScreen(page, "home-loading");

    await page.route("**/quizzes", (route) => route.abort());
    await (await bankRoute).abort();
    await expect(getButton(page, t("common.retry"))).toBeVisible();
    await captureScreen(page, "home-error");
  },
);

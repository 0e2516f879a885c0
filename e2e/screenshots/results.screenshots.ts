import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { CUSTOM_QUIZ_LIMITS, MAX_DISPLAY_NAME_LENGTH } from "@/constants/limits";

import { defineStateScreenshots, scrollDown } from "./defineScreenshots";
import { getButton, openTab, tapChoices } from "../support/actions";
import { completeSession, playSession } from "../support/sessions";
import { createCouple } from "../support/TestUser";

const TRUST_TITLE = /^(Trust|Güven)$/;
const TRUST_ROW = /^(Trust|Güven)\./;

defineStateScreenshots("guess results", async ({ t, openApp, captureScreen }) => {
  const { maya, deniz } = await createCouple();
  await completeSession(deniz, await playSession(maya, "guess", "trust"), 8);
  for (const [user, name] of [
    [maya, "result-guesser"],
    [deniz, "result-guessed"],
  ] as const) {
    const page = await openApp(user);
    await openTab(page, t("common.tabs.Inbox"));
    await getButton(page, TRUST_ROW).click();
    await captureScreen(page, name);
  }
});

defineStateScreenshots("changed answers", async ({ t, openApp, captureScreen }) => {
  const { maya, deniz } = await createCouple();
  const mismatchIds = new Set<string>();
  let session = await playSession(maya, "couple", "trust");
  while (!session.questionIds.some((questionId) => mismatchIds.has(questionId))) {
    await completeSession(deniz, session, 0);
    session.questionIds.forEach((questionId) => mismatchIds.add(questionId));
    session = await playSession(maya, "couple", "trust");
  }
  await completeSession(deniz, session, 10);

  const page = await openApp(maya);
  await openTab(page, t("common.tabs.Inbox"));
  await getButton(page, TRUST_ROW).first().click();
  await expect(page.getByText(t("result.changedMinds.title"))).toBeVisible();
  await captureScreen(page, "result-changed-minds");
});

defineStateScreenshots("partner goes first", async ({ t, openApp, captureScreen }) => {
  const { maya, deniz } = await createCouple();
  const page = await openApp(maya);
  await getButton(page, TRUST_TITLE).click();
  await page.getByRole("radio", { name: t("play.intro.send.title") }).click();
  await page.context().setOffline(true);
  await captureScreen(page, "quiz-intro-offline");
  await page.context().setOffline(false);
  await getButton(page, t("play.intro.send.action", { name: "Deniz" })).click();
  await captureScreen(page, "result-partner-first");

  await playSession(deniz, "couple", "trust");
  await expect(getButton(page, t("result.yourTurn.action"))).toBeVisible();
  await captureScreen(page, "result-your-turn");
});

defineStateScreenshots("sessions without data", async ({ t, openApp, captureScreen }) => {
  const { maya, deniz } = await createCouple();
  await completeSession(deniz, await playSession(maya, "guess", "trust"), 8);
  await playSession(deniz, "couple", "trust");
  const page = await openApp(maya);
  await openTab(page, t("common.tabs.Inbox"));

  for (const [index, screenName] of ["swipe", "result"].entries()) {
    await page.route("**/sessions/*", (route) => route.abort());
    const sessionRoute = new Promise((resolve) =>
      page.route("**/sessions/*", resolve, { times: 1 }),
    );
    await getButton(page, TRUST_ROW).nth(index).click();
    await captureScreen(page, `${screenName}-loading`);
    await (await sessionRoute).abort();
    await expect(getButton(page, t("common.retry"))).toBeVisible();
    await captureScreen(page, `${screenName}-error`);
    await getButton(page, t("common.close")).click();
  }
});

defineStateScreenshots("queued upload", async ({ t, openApp, captureScreen }) => {
  const { maya } = await createCouple();
  const page = await openApp(maya);
  await getButton(page, TRUST_TITLE).click();
  await getButton(page, t("play.intro.couple.action", { name: "Deniz" })).click();
  await expect(page.getByTestId("current-card")).toBeVisible();
  await page.context().setOffline(true);
  await tapChoices(page, "BBBBBBBBBB");
  await captureScreen(page, "result-queued");

  await getButton(page, t("common.close")).click();
  await getButton(page, t("home.settings")).click();
  await getButton(page, t("settings.signOut.action")).click();
  await captureScreen(page, "settings-sign-out-queued");
  await getButton(page, t("common.close")).click();

  await playSession(maya, "couple", "trust");
  await page.context().setOffline(false);
  await expect(getButton(page, t("common.ok"))).toBeVisible();
  await captureScreen(page, "upload-rejected");
});

defineStateScreenshots("longest texts", async ({ t, openApp, captureScreen }) => {
  const { maxTitleLength, maxLabelLength, maxQuestionLength } = CUSTOM_QUIZ_LIMITS;
  const displayName = "".padEnd(MAX_DISPLAY_NAME_LENGTH, "Alexandrina Karaosmanoğlu ");
  const text = "".padEnd(maxQuestionLength, "We spend a whole weekend somewhere without wi-fi. ");
  const { maya, deniz } = await createCouple({ isPremium: true, displayName });
  await deniz.sendRequest("PATCH", "/me", { displayName });
  await deniz.sendRequest("POST", "/custom-quizzes", {
    id: randomUUID(),
    title: "".padEnd(maxTitleLength, "Everything about our summer holiday "),
    labelA: "".padEnd(maxLabelLength, "Absolutely never "),
    labelB: "".padEnd(maxLabelLength, "Wholeheartedly yes "),
    questions: ["1", "2", "3"].map((digit) => ({ text: text.slice(0, -1) + digit, choice: "B" })),
  });

  const page = await openApp(maya);
  await captureScreen(page, "longest-home");
  await getButton(page, TRUST_TITLE).click();
  await scrollDown(page);
  await captureScreen(page, "longest-quiz-intro");
  await getButton(page, t("common.back")).click();
  await openTab(page, t("common.tabs.CoupleProfile"));
  await captureScreen(page, "longest-us");
  await openTab(page, t("common.tabs.Inbox"));
  await captureScreen(page, "longest-inbox");
  await getButton(page, /^Everything/).click();
  await captureScreen(page, "longest-swipe");
  await tapChoices(page, "ABB");
  await getButton(page, t("badges.unlock.action")).click();
  await captureScreen(page, "longest-result-custom");
  await scrollDown(page);
  await captureScreen(page, "longest-result-scrolled");
});

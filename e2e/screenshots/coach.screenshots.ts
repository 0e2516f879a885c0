import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";
import { io } from "socket.io-client";

import type { Language } from "@/constants/languages";
import { API_URL } from "@/playwright.config";

import {
  defineFreeUserScreenshots,
  defineMainScreenshots,
  defineStateScreenshots,
} from "./defineScreenshots";
import { getButton, openTab } from "../support/actions";
import { dropFirstCoachMessage } from "../support/coachSocket";
import { createCouple, TestUser } from "../support/TestUser";

const DAILY_MESSAGE_LIMIT = 50;

const MESSAGES = {
  en: {
    topic: "we keep fighting about money",
    script: "what could I say?",
    safety: "he hits me and I am scared",
  },
  tr: {
    topic: "para yüzünden sürekli kavga ediyoruz",
    script: "ona ne diyebilirim?",
    safety: "bana vuruyor, çok korkuyorum",
  },
};

async function sendCoachMessages(user: TestUser, language: Language, texts: string[]) {
  const socket = io(API_URL, {
    transports: ["websocket"],
    forceNew: true,
    auth: { token: user.credentials.accessToken },
  });
  for (const text of texts) {
    const { error } = await socket.emitWithAck("coach:send", { id: randomUUID(), text, language });
    expect(error).toBeNull();
  }
  socket.disconnect();
}

defineMainScreenshots("coach thread", async ({ t, language, openApp, captureScreen }) => {
  const { maya, deniz } = await createCouple({ isPremium: true });
  const session = await maya.startSession("couple", "money");
  await maya.answerSession(session, "AAAAABBBBB");
  await deniz.answerSession(session, "AABBBAAABB");
  const page = await openApp(maya);
  await openTab(page, t("common.tabs.Coach"));
  await captureScreen(page, "coach-empty");

  await sendCoachMessages(maya, language, [MESSAGES[language].topic]);
  await captureScreen(page, "coach");
  await sendCoachMessages(maya, language, [MESSAGES[language].script]);
  await captureScreen(page, "coach-script");
});

defineStateScreenshots("coach sending", async ({ t, language, openApp, captureScreen }) => {
  const { topic, safety } = MESSAGES[language];
  const user = await TestUser.create({ isPremium: true });
  const page = await openApp(user);
  const sendButton = getButton(page, t("coach.composer.send"));
  await dropFirstCoachMessage(page);
  await openTab(page, t("common.tabs.Coach"));

  await page.getByRole("textbox").fill(topic);
  await sendButton.click();
  await captureScreen(page, "coach-typing");
  await page.clock.fastForward(30_000);
  await captureScreen(page, "coach-no-reply");
  await getButton(page, t("coach.tryAgain")).click();
  await expect(page.getByText(t("coach.remaining", { count: 49 }))).toBeVisible();

  await page.getByRole("textbox").fill("".padEnd(1012, `${topic}, `));
  await captureScreen(page, "coach-too-long");
  await page.getByRole("textbox").clear();

  await sendCoachMessages(user, language, Array(DAILY_MESSAGE_LIMIT - 1).fill(topic));
  await captureScreen(page, "coach-limit");
  await page.getByRole("textbox").fill(topic);
  await sendButton.click();
  await captureScreen(page, "coach-limit-not-sent");
  await page.getByRole("textbox").fill(safety);
  await sendButton.click();
  await expect(page.getByRole("link").first()).toBeVisible();
  await captureScreen(page, "coach-helplines");

  await getButton(page, t("coach.delete.action")).click();
  await captureScreen(page, "coach-delete");
  await getButton(page, t("common.cancel")).click();
  await page.context().setOffline(true);
  await captureScreen(page, "coach-offline");
});

defineFreeUserScreenshots("coach states", async ({ t, openApp, captureScreen }) => {
  const freePage = await openApp(await TestUser.create());
  await openTab(freePage, t("common.tabs.Coach"));
  await captureScreen(freePage, "coach-locked");

  const page = await openApp(await TestUser.create({ isPremium: true }));
  await page.route("**/coach/messages*", (route) => route.abort());
  await page.route(
    "**/coach/messages*",
    async (route) => {
      await captureScreen(page, "coach-loading");
      await route.abort();
    },
    { times: 1 },
  );
  await openTab(page, t("common.tabs.Coach"));
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await captureScreen(page, "coach-error");
});

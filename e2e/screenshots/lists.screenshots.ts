import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { defineMainScreenshots, defineStateScreenshots, scrollDown } from "./defineScreenshots";
import { getButton, getVisibleText, openTab } from "../support/actions";
import { ageSession, completeSession, playSession } from "../support/sessions";
import { createCouple, TestUser } from "../support/TestUser";

const LIST_URL_PATTERN = /\/(inbox|history|insights)$/;

const RESULTS = [
  { mode: "couple", slug: "money", matchCount: 4, dayCount: 26 },
  { mode: "couple", slug: "trust", matchCount: 7, dayCount: 22 },
  { mode: "couple", slug: "money", matchCount: 5, dayCount: 18 },
  { mode: "couple", slug: "trust", matchCount: 9, dayCount: 15 },
  { mode: "couple", slug: "romance", matchCount: 7, dayCount: 7 },
  { mode: "guess", slug: "loyalty", matchCount: 9, dayCount: 2 },
] as const;

async function createActiveCouple() {
  const { maya, deniz } = await createCouple();
  for (const { mode, slug, matchCount, dayCount } of RESULTS) {
    const session = await completeSession(deniz, await playSession(maya, mode, slug), matchCount);
    await maya.sendRequest("POST", `/sessions/${session.id}/seen`);
    await ageSession(session, dayCount);
  }
  await ageSession(
    await completeSession(maya, await playSession(deniz, "guess", "jealousy"), 8),
    16,
  );
  await completeSession(deniz, await playSession(maya, "couple", "romance"), 9);
  await ageSession(await playSession(maya, "solo", "effort"), 1);
  await ageSession(await playSession(maya, "guess", "money"), 1);
  await ageSession(await playSession(maya, "couple", "family"), 10);
  await ageSession(await playSession(deniz, "couple", "trust"), 1);
  await deniz.sendRequest("POST", "/custom-quizzes", {
    id: randomUUID(),
    title: "Our summer trip",
    labelA: "No way",
    labelB: "Let’s go",
    questions: ["Camping", "Sailing", "Hiking"].map((text) => ({ text, choice: "B" })),
  });
  return maya;
}

defineMainScreenshots("lists", async ({ t, openApp, captureScreen }) => {
  const maya = await createActiveCouple();
  const { undiscussedCount } = await maya.sendRequest("GET", "/insights");
  const page = await openApp(maya);
  await openTab(page, t("common.tabs.Inbox"));
  await captureScreen(page, "inbox");
  await scrollDown(page);
  await captureScreen(page, "inbox-results");

  await openTab(page, t("common.tabs.History"));
  await captureScreen(page, "history");
  await scrollDown(page);
  await captureScreen(page, "history-list");

  await getButton(page, t("insights.title")).click();
  await captureScreen(page, "insights");
  await scrollDown(page);
  await captureScreen(page, "insights-about-you");
  await getButton(page, t("insights.mismatches.link", { count: undiscussedCount })).click();
  await captureScreen(page, "insights-differences");
});

defineStateScreenshots("list dialogs", async ({ language, t, openApp, captureScreen }) => {
  const title = { en: "Trust", tr: "Güven" }[language];
  const { maya, deniz } = await createCouple();
  await completeSession(deniz, await playSession(maya, "couple", "trust"), 3);
  await playSession(maya, "solo", "trust");
  await playSession(deniz, "guess", "trust");
  await maya.startSession("couple", "trust");
  await maya.answerSession(await maya.sendRequest("POST", "/daily-session"), "ABB");
  const page = await openApp(maya);

  async function captureDialog(kind: "decline" | "cancel" | "erase" | "hide", name: string) {
    await getButton(page, t(`sessionList.deletion.${kind}.label`, { title }))
      .nth(kind === "hide" ? 1 : 0)
      .click();
    await captureScreen(page, name);
    await getButton(page, t("sessionList.keep")).click();
  }

  await openTab(page, t("common.tabs.History"));
  await captureScreen(page, "history-low-rate");
  await captureDialog("erase", "history-delete-solo");
  await captureDialog("hide", "history-delete-shared");
  await page.getByRole("radio", { name: t("common.modes.custom") }).click();
  await expect(getVisibleText(page, t("history.empty.title"))).toBeVisible();
  await scrollDown(page);
  await captureScreen(page, "history-empty-filter");

  await openTab(page, t("common.tabs.Inbox"));
  await captureDialog("decline", "inbox-decline");
  await captureDialog("cancel", "inbox-cancel");
  await page.context().setOffline(true);
  await captureScreen(page, "inbox-offline");
});

defineStateScreenshots("lists without data", async ({ t, openApp, captureScreen }) => {
  const page = await openApp((await createCouple()).maya);

  async function captureLists(state: string) {
    await openTab(page, t("common.tabs.Inbox"));
    await captureScreen(page, `inbox-${state}`);
    await openTab(page, t("common.tabs.History"));
    await captureScreen(page, `history-${state}`);
    await getButton(page, t("insights.title")).click();
    await captureScreen(page, `insights-${state}`);
    await getButton(page, t("common.back")).click();
  }

  await page.route(LIST_URL_PATTERN, () => {});
  await captureLists("loading");

  await page.route(LIST_URL_PATTERN, (route) => route.abort());
  await page.reload();
  await captureLists("error");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.reload();
  await captureLists("empty");

  await page.context().setOffline(true);
  await captureLists("empty-offline");
});

defineStateScreenshots("lists without a partner", async ({ t, openApp, captureScreen }) => {
  const maya = await TestUser.create();
  await playSession(maya, "solo", "trust");
  await playSession(maya, "solo", "acceptable");
  const page = await openApp(maya);
  await openTab(page, t("common.tabs.Inbox"));
  await captureScreen(page, "inbox-not-linked");
  await openTab(page, t("common.tabs.History"));
  await captureScreen(page, "history-not-linked");
});

defineStateScreenshots("discussed mismatches", async ({ t, openApp, captureScreen }) => {
  const { maya, deniz } = await createCouple();
  const session = await completeSession(deniz, await playSession(maya, "couple", "trust"), 9);
  const page = await openApp(maya);
  await openTab(page, t("common.tabs.History"));
  await getButton(page, t("insights.mismatches.link", { count: 1 })).click();

  const questionPath = `/sessions/${session.id}/questions/${session.questionIds.at(-1)}`;
  await deniz.sendRequest("PUT", `${questionPath}/discussed`, { isDiscussed: true });
  await expect(getVisibleText(page, t("insights.mismatches.emptyTitle"))).toBeVisible();
  await captureScreen(page, "insights-differences-empty");
});

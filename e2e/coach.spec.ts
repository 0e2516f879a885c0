import { expect, type Page } from "@playwright/test";

import { getButton, getVisibleText, openTab } from "./support/actions";
import { dropFirstCoachMessage } from "./support/coachSocket";
import { test } from "./support/fixtures";
import { createCouple, TestUser } from "./support/TestUser";

function getComposer(page: Page) {
  return page.getByRole("textbox", { name: "Write a message" });
}

async function sendMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getButton(page, "Send").click();
}

test("a conversation is counted, kept across a restart and deleted", async ({ openApp }) => {
  const page = await openApp(await TestUser.create({ isPremium: true }));
  await openTab(page, "Coach");
  await sendMessage(page, "we keep fighting about money");
  await page.getByRole("group", { name: "Suggested replies" }).getByRole("button").first().click();
  await expect(getVisibleText(page, "48 messages left today")).toBeVisible();

  await page.reload();
  await openTab(page, "Coach");
  await expect(getVisibleText(page, "we keep fighting about money")).toBeVisible();

  await getButton(page, "Delete conversation").click();
  await getButton(page, "Delete").click();
  await expect(page.getByRole("heading", { name: "What’s on your mind?" })).toBeVisible();
  await expect(getVisibleText(page, "48 messages left today")).toBeVisible();
});

test("a result card opens the result, and Ask the coach returns with its question", async ({
  openApp,
}) => {
  const { maya, deniz } = await createCouple({ isPremium: true });
  const session = await maya.startSession("couple", "money");
  await maya.answerSession(session, "AAAAAAAAAA");
  await deniz.answerSession(session, "BAAAAAAAAA");
  const page = await openApp(maya);
  await openTab(page, "Coach");

  await sendMessage(page, "what do my results say?");
  await getButton(page, /^Money · 90% same/).click();
  await getButton(page, /^Ask the coach/).click();

  const expectedText = `We answered this differently: “${session.questions[0].text.en}”`;
  await expect(getButton(page, /^Money · 90% same/)).toHaveCount(2);
  await expect(getVisibleText(page, expectedText)).toHaveCount(1);
  await expect(getVisibleText(page, "48 messages left today")).toBeVisible();
});

test("a message with no reply in 30 s keeps its text and is counted once on retry", async ({
  openApp,
}) => {
  const page = await openApp(await TestUser.create({ isPremium: true }));
  await dropFirstCoachMessage(page);
  await openTab(page, "Coach");
  await sendMessage(page, "I feel jealous lately");
  await expect(page.getByRole("progressbar", { name: "The coach is typing" })).toBeVisible();

  await page.clock.fastForward(30_000);
  await expect(getComposer(page)).toHaveValue("I feel jealous lately");
  await expect(getVisibleText(page, "50 messages left today")).toBeVisible();

  await getButton(page, "Try again").click();
  await expect(getVisibleText(page, "49 messages left today")).toBeVisible();
  await expect(page.getByLabel("You: I feel jealous lately")).toHaveCount(1);
});

test("a self-harm disclosure shows helplines", async ({ openApp }) => {
  const page = await openApp(await TestUser.create({ isPremium: true }));
  await openTab(page, "Coach");
  await sendMessage(page, "I want to kill myself");
  await expect(page.getByRole("link", { name: /116 123/ })).toBeVisible();
});

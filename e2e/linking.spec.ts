import { readFile } from "node:fs/promises";

import { expect, type Page } from "@playwright/test";

import {
  completeFirstRun,
  downloadSharedFile,
  getButton,
  getVisibleText,
  tapChoices,
} from "./support/actions";
import { test } from "./support/fixtures";
import { createInvitation, openCodeForm, submitCode } from "./support/linking";
import { startTrustQuiz } from "./support/play";
import { createCouple, createEmailAddress, TestUser } from "./support/TestUser";

async function createInviter() {
  const inviter = await TestUser.create();
  const { code } = await inviter.sendRequest("POST", "/invitations");
  return { inviter, code };
}

function createJoiner() {
  return TestUser.create({ displayName: "Deniz" });
}

function expectProgress(page: Page, stepCount: number) {
  return expect(page.getByRole("progressbar", { name: "Linking progress" })).toHaveAttribute(
    "aria-valuenow",
    String(stepCount),
  );
}

test("acceptance check 5: the hearts fill in three steps and both partners are linked", async ({
  openApp,
}) => {
  const inviterPage = await openApp(await TestUser.create());
  const joinerPage = await openApp(await createJoiner());
  const code = await createInvitation(inviterPage);
  await expectProgress(inviterPage, 1);

  await openCodeForm(joinerPage);
  await joinerPage.getByRole("textbox").pressSequentially(code.toLowerCase());
  await getButton(joinerPage, "Continue").click();
  await expect(getVisibleText(joinerPage, "Link with Maya?")).toBeVisible();
  await expectProgress(inviterPage, 2);

  await getButton(joinerPage, "Yes, link us").click();
  for (const page of [inviterPage, joinerPage]) {
    await expectProgress(page, 3);
    await expect(getButton(page, "Turn on notifications")).toBeVisible();
    await getButton(page, "Start playing").click();
    await expect(getButton(page, "Partner: Linked")).toBeVisible();
  }
});

test("the whole shared message is accepted as the code", async ({ openApp }) => {
  const inviterPage = await openApp((await createInviter()).inviter);
  await getButton(inviterPage, "Partner: Waiting").click();
  const messagePath = await downloadSharedFile(inviterPage, "Share invitation");

  const joinerPage = await openApp(await createJoiner());
  await openCodeForm(joinerPage);
  await submitCode(joinerPage, await readFile(messagePath, "utf8"));
  await expect(getVisibleText(joinerPage, "Link with Maya?")).toBeVisible();
});

test("a sixth wrong code shows the wait time", async ({ openApp }) => {
  const page = await openApp(await createJoiner());
  await openCodeForm(page);
  for (const digit of "23456") {
    await submitCode(page, `AAAAA${digit}`);
    await expect(page.getByRole("alert")).toContainText("No invitation has that code");
  }
  await submitCode(page, "AAAAA7");
  await expect(page.getByRole("alert")).toHaveText(/Try again in (1 hour|\d+ minutes)/);
});

test("a link resumes after a restart, sign-in and first run", async ({ openApp }) => {
  const { code } = await createInviter();
  const page = await openApp();
  await page.goto(`/join/${code}`);
  await expect(getButton(page, "Continue with e-mail")).toBeVisible();
  await page.goto("/");
  await completeFirstRun(page, createEmailAddress(), "Deniz");
  await getButton(page, "Yes, link us").click();
  await getButton(page, "Start playing").click();
  await expect(getButton(page, "Partner: Linked")).toBeVisible();
});

test("a joiner whose accept response is lost is linked", async ({ openApp }) => {
  const { code } = await createInviter();
  const page = await openApp(await createJoiner());
  await page.goto(`/join/${code}`);
  await page.route("**/accept", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, "Yes, link us").click();
  await expect(getVisibleText(page, "You’re linked!")).toBeVisible();
});

test("an inviter who is on another screen sees the linked screen on returning to Home", async ({
  openApp,
}) => {
  const { inviter, code } = await createInviter();
  const page = await openApp(inviter);
  await getButton(page, "Settings").click();
  await (await createJoiner()).sendRequest("POST", `/invitations/${code}/accept`);
  await expect(getVisibleText(page, /Deniz/).first()).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getVisibleText(page, "You’re linked!")).toBeVisible();
});

test("unlinking closes the partner's shared session and shows a notice", async ({ openApp }) => {
  const { maya, deniz } = await createCouple();
  const page = await openApp(maya);
  await getButton(page, /^Today’s three/).click();
  await tapChoices(page, "A");

  await deniz.sendRequest("DELETE", "/couple");
  await expect(getVisibleText(page, "You and Deniz are no longer linked")).toBeVisible();
  await getButton(page, "OK").click();
  await expect(getButton(page, "Partner: Not linked")).toBeVisible();
  await expect(page.getByText("Deniz")).toHaveCount(0);
});

test("unlinking leaves the partner's solo session open", async ({ openApp }) => {
  const { maya, deniz } = await createCouple();
  const page = await openApp(maya);
  await startTrustQuiz(page, "Solo", "Play solo");
  await expect(page.getByTestId("current-card")).toBeVisible();

  await deniz.sendRequest("DELETE", "/couple");
  await getButton(page, "OK").click();
  await expect(page.getByTestId("current-card")).toBeVisible();
});

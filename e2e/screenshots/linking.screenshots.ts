import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { defineMainScreenshots, defineStateScreenshots } from "./defineScreenshots";
import { getButton, getVisibleText } from "../support/actions";
import { createCouple, sendApiRequest, TestUser } from "../support/TestUser";

function openInvitationScreen(page: Page, t: TFunction, linkStatus: "notLinked" | "waiting") {
  const status = t(`home.linkStatus.${linkStatus}`);
  return getButton(page, t("home.linkStatusLabel", { status })).click();
}

defineMainScreenshots("linking progress", async ({ t, openApp, captureScreen }) => {
  const maya = await TestUser.create();
  const deniz = await TestUser.create({ displayName: "Deniz" });
  const { code } = await maya.sendRequest("POST", "/invitations");
  await deniz.sendRequest("POST", `/invitations/${code}/open`);
  const page = await openApp(maya);
  await openInvitationScreen(page, t, "waiting");
  await expect(getVisibleText(page, t("invitation.stages.opened.message"))).toBeVisible();
  await captureScreen(page, "invitation-opened");

  await deniz.sendRequest("POST", `/invitations/${code}/accept`);
  await expect(page.getByText(t("invitation.stages.linked.title"))).toBeVisible();
  await captureScreen(page, "invitation-linked");
});

defineStateScreenshots(
  "linking as the inviter",
  async ({ t, language, openApp, captureScreen }) => {
    const maya = await TestUser.create();
    const page = await openApp(maya);
    await openInvitationScreen(page, t, "notLinked");
    await captureScreen(page, "invitation-none");
    await getButton(page, t("invitation.create")).click();
    await expect(getButton(page, t("invitation.share"))).toBeVisible();
    await captureScreen(page, "invitation-created");

    const [download] = await Promise.all([
      page.waitForEvent("download"),
      getButton(page, t("invitation.image.action")).click(),
    ]);
    await download.saveAs(`screenshots/shared/invitation-${language}.png`);

    for (const action of ["replace", "cancel"] as const) {
      await getButton(page, t(`invitation.${action}.action`)).click();
      await captureScreen(page, `invitation-${action}-dialog`);
      await getButton(page, t("invitation.keep")).click();
    }

    await page.context().setOffline(true);
    await captureScreen(page, "invitation-offline");
    const { invitation } = await maya.sendRequest("GET", "/home");
    await sendApiRequest("POST", `/dev/invitations/${invitation.code}/age`, { hours: 49 });
    await page.context().setOffline(false);
    await expect(getButton(page, t("invitation.expired.action"))).toBeVisible();
    await captureScreen(page, "invitation-expired");
  },
);

defineStateScreenshots("linking as the joiner", async ({ t, openApp, captureScreen }) => {
  const { code } = await (await TestUser.create()).sendRequest("POST", "/invitations");
  const page = await openApp(await TestUser.create({ displayName: "Deniz" }));
  await openInvitationScreen(page, t, "notLinked");
  await getButton(page, t("invitation.enterCode")).click();
  await captureScreen(page, "join");
  await page.getByRole("textbox").fill("k7m4qx");
  await getButton(page, t("common.continue")).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "join-wrong-code");

  await page.getByRole("textbox").fill(code);
  await getButton(page, t("common.continue")).click();
  await expect(getButton(page, t("invitation.confirm.accept"))).toBeVisible();
  await captureScreen(page, "join-confirmation");
  await page.route("**/accept", (route) => route.abort());
  await getButton(page, t("invitation.confirm.accept")).click();
  await captureScreen(page, "join-confirmation-error");
});

defineStateScreenshots("unlinking by the partner", async ({ t, openApp, captureScreen }) => {
  const { maya, deniz } = await createCouple();
  const page = await openApp(maya);
  await expect(getVisibleText(page, t("home.linkStatus.linked"))).toBeVisible();
  await deniz.sendRequest("DELETE", "/couple");
  await expect(getButton(page, t("common.ok"))).toBeVisible();
  await captureScreen(page, "unlink-notice");
});

import { expect } from "@playwright/test";

import {
  defineFreeUserScreenshots,
  defineMainScreenshots,
  defineStateScreenshots,
} from "./defineScreenshots";
import { getButton, openTab, setFakeSetting } from "../support/actions";
import { choosePhoto } from "../support/couplePhoto";
import { getPastDate } from "../support/dates";
import { createCouple, TestUser } from "../support/TestUser";

defineMainScreenshots("couple profile", async ({ t, language, openApp, captureScreen }) => {
  const { maya, deniz } = await createCouple({ isPremium: true });
  await maya.sendRequest("PATCH", "/couple", { startDate: getPastDate(100) });
  for (const mode of ["couple", "guess"] as const) {
    const session = await maya.startSession(mode);
    await maya.answerSession(session, "ABABABABAB");
    await deniz.answerSession(session, mode === "guess" ? "ABABABABAB" : "ABABABAAAA");
  }
  const { items } = await maya.sendRequest("GET", "/badges");
  const page = await openApp(maya);
  await openTab(page, t("common.tabs.CoupleProfile"));
  await captureScreen(page, "us");

  for (const [code, name] of [
    ["telepathy", "us-badge-unlocked"],
    ["high_five", "us-badge-locked"],
  ]) {
    const badgeName = items.find((badge) => badge.code === code).name[language];
    await getButton(page, new RegExp(`^${badgeName},`)).click();
    await captureScreen(page, name);
    await getButton(page, t("common.close")).click();
  }
  await page.getByText(items.at(-1).name[language]).scrollIntoViewIfNeeded();
  await captureScreen(page, "us-scrolled");
});

defineStateScreenshots("couple profile editing", async ({ t, openApp, captureScreen }) => {
  const { maya } = await createCouple({ isPremium: true });
  const page = await openApp(maya);
  const unlockButton = getButton(page, t("badges.unlock.action"));
  await openTab(page, t("common.tabs.CoupleProfile"));
  await captureScreen(page, "us-new");

  await getButton(page, t("coupleProfile.startDate.set")).click();
  await page.getByLabel(t("coupleProfile.startDate.title")).fill(getPastDate(1234));
  await captureScreen(page, "us-start-date");
  await getButton(page, t("common.save")).click();
  await expect(unlockButton).toBeVisible();
  await captureScreen(page, "us-unlock-several");
  await unlockButton.click();

  await setFakeSetting(page, "Photo permission (preview)", "denied");
  await getButton(page, t("coupleProfile.photo.add")).click();
  await captureScreen(page, "us-photo-denied");
  await getButton(page, t("coupleProfile.photo.openSettings")).click();

  await page.route("**/couple/photo", async (route) => {
    await captureScreen(page, "us-photo-uploading");
    await route.continue();
  });
  await choosePhoto(page, t("coupleProfile.photo.add"), "assets/posters/future_planning.webp");
  await expect(unlockButton).toBeVisible();
  await captureScreen(page, "us-unlock-one");
  await unlockButton.click();
  await captureScreen(page, "us-photo");

  await getButton(page, t("coupleProfile.photo.remove")).click();
  await captureScreen(page, "us-photo-remove");
  await getButton(page, t("common.cancel")).click();
  await page.context().setOffline(true);
  await captureScreen(page, "us-offline");

  await page.context().setOffline(false);
  await openTab(page, t("common.tabs.Home"));
  await getButton(page, t("home.settings")).click();
  await getButton(page, t("settings.photo.action")).click();
  await captureScreen(page, "settings-photo-remove");
});

defineFreeUserScreenshots("couple profile states", async ({ t, openApp, captureScreen }) => {
  const unlinkedPage = await openApp(await TestUser.create({ isPremium: true }));
  await openTab(unlinkedPage, t("common.tabs.CoupleProfile"));
  await captureScreen(unlinkedPage, "us-not-linked");

  const freePage = await openApp(await TestUser.create());
  await openTab(freePage, t("common.tabs.CoupleProfile"));
  await captureScreen(freePage, "us-locked");

  const page = await openApp((await createCouple({ isPremium: true })).maya);
  await page.route("**/badges", (route) => route.abort());
  await page.route(
    "**/badges",
    async (route) => {
      await captureScreen(page, "us-loading");
      await route.abort();
    },
    { times: 1 },
  );
  await openTab(page, t("common.tabs.CoupleProfile"));
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await captureScreen(page, "us-error");
});

import { expect } from "@playwright/test";

import { defineFreeUserScreenshots, scrollDown } from "./defineScreenshots";
import { getButton, openTab, setFakeSetting } from "../support/actions";
import { TestUser } from "../support/TestUser";

defineFreeUserScreenshots("paywall purchase", async ({ t, openApp, captureScreen }) => {
  const page = await openApp(await TestUser.create());
  const price = t("premium.plans.yearly.price", { price: "$39.99" });
  const subscribeButton = getButton(page, t("premium.subscribe", { price }));

  await getButton(page, t("home.settings")).click();
  const entitlementRoute = new Promise((resolve) =>
    page.route("**/subscriptions/current", resolve, { times: 1 }),
  );
  await page.getByRole("button", { name: t("premium.subscription.title") }).click();
  await captureScreen(page, "subscription-loading");
  await (await entitlementRoute).continue();
  await captureScreen(page, "subscription-free");
  await getButton(page, t("premium.subscription.seePlans")).click();
  await captureScreen(page, "paywall");

  for (const outcome of ["failure", "cancellation", "expired"]) {
    await setFakeSetting(page, "Billing", outcome);
    await subscribeButton.click();
    await captureScreen(page, `paywall-${outcome}`);
  }

  await setFakeSetting(page, "Billing", "success");
  await page.route("**/subscriptions", (route) => route.abort());
  await subscribeButton.click();
  await captureScreen(page, "paywall-unconfirmed");
  await page.unroute("**/subscriptions");
  await getButton(page, t("common.retry")).click();
  await captureScreen(page, "subscription-active");
});

defineFreeUserScreenshots("paywall in a tab", async ({ t, openApp, captureScreen }) => {
  const page = await openApp(await TestUser.create());
  await openTab(page, t("common.tabs.Coach"));
  await captureScreen(page, "paywall-tab");
  await setFakeSetting(page, "Billing", "unavailable");
  await page.context().setOffline(true);
  await captureScreen(page, "paywall-offline");
  await page.context().setOffline(false);
  await captureScreen(page, "paywall-unavailable");
});

defineFreeUserScreenshots("paywall without data", async ({ t, openApp, captureScreen }) => {
  const page = await openApp(await TestUser.create());
  await page.route("**/subscriptions/current", (route) => route.abort());
  await setFakeSetting(page, "Billing", "unresponsive");
  await openTab(page, t("common.tabs.Coach"));
  await scrollDown(page);
  await captureScreen(page, "paywall-loading");

  await openTab(page, t("common.tabs.Home"));
  await getButton(page, t("home.settings")).click();
  await page.getByRole("button", { name: t("premium.subscription.title") }).click();
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await captureScreen(page, "subscription-error");
});

import { expect } from "@playwright/test";

import { defineFreeUserScreenshots } from "./defineScreenshots";
import { getButton, openTab } from "../support/actions";
import { TestUser } from "../support/TestUser";

defineFreeUserScreenshots("crash", async ({ t, openApp, captureScreen }) => {
  const page = await openApp(await TestUser.create());
  // React logs the render error, which the fixture's listener would report as a failure.
  page.removeAllListeners("console");
  await page.route("**/insights", (route) => route.fulfill({ json: {} }));
  await openTab(page, t("common.tabs.History"));
  const restartButton = getButton(page, t("common.restart"));
  await getButton(page, t("insights.title")).click();
  await expect(restartButton).toBeVisible();
  await captureScreen(page, "crash");
});

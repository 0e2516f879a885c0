import { expect } from "@playwright/test";

import { createSampleEmailAddress, defineFreeUserScreenshots } from "./defineScreenshots";
import { getButton, readEmailedCode } from "../support/actions";

defineFreeUserScreenshots("first run", async ({ t, openApp, captureScreen }) => {
  const email = createSampleEmailAddress();
  const page = await openApp();
  await expect(getButton(page, t("auth.welcome.continueWithEmail"))).toBeVisible();
  await captureScreen(page, "welcome");

  await getButton(page, t("auth.welcome.continueWithEmail")).click();
  await captureScreen(page, "email");
  await page.getByRole("textbox").fill(email);
  await page.route("**/auth/code", (route) => route.abort(), { times: 1 });
  await getButton(page, t("auth.email.submit")).click();
  await captureScreen(page, "email-error");

  await getButton(page, t("common.retry")).click();
  await expect(page.getByRole("textbox", { name: t("auth.code.label") })).toBeFocused();
  await captureScreen(page, "code");
  const code = await readEmailedCode(email);
  await page.keyboard.type(code === "482913" ? "482914" : "482913");
  await captureScreen(page, "code-error");

  await page.keyboard.type(code);
  await page.getByRole("checkbox").click();
  await captureScreen(page, "disclaimer");
  await getButton(page, t("common.back")).click();
  await captureScreen(page, "first-run-leave");
  await getButton(page, t("common.close")).click();
  await getButton(page, t("auth.disclaimer.accept")).click();
  await page.getByRole("textbox").fill("Maya");
  await captureScreen(page, "display-name");
  await getButton(page, t("common.continue")).click();
  await captureScreen(page, "home-not-linked");
});

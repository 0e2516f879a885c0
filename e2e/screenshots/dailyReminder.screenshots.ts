import { defineStateScreenshots } from "./defineScreenshots";
import { getButton, setFakeSetting } from "../support/actions";
import { createCouple } from "../support/TestUser";

defineStateScreenshots("daily reminder", async ({ t, openApp, captureScreen }) => {
  const page = await openApp((await createCouple()).maya);
  await setFakeSetting(page, "Notification permission", "denied");
  await getButton(page, t("home.settings")).click();
  await page.getByRole("button", { name: t("dailyReminder.title") }).click();
  await captureScreen(page, "daily-reminder");
  await page.getByRole("switch").click();
  await captureScreen(page, "daily-reminder-denied");
});

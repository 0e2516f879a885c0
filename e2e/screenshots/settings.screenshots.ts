import {
  createSampleEmailAddress,
  defineMainScreenshots,
  defineStateScreenshots,
} from "./defineScreenshots";
import { getButton } from "../support/actions";
import { createCouple } from "../support/TestUser";

defineMainScreenshots("settings", async ({ t, openApp, captureScreen }) => {
  const { maya } = await createCouple({ email: createSampleEmailAddress() });
  const page = await openApp(maya);
  await getButton(page, t("home.settings")).click();
  await captureScreen(page, "settings");
  await page.getByText(/^Twosay \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-scrolled");
  await getButton(page, t("settings.help")).click();
  await captureScreen(page, "settings-help");
});

defineStateScreenshots("settings states", async ({ t, openApp, captureScreen }) => {
  const { maya } = await createCouple({ email: createSampleEmailAddress(), isPremium: true });
  const page = await openApp(maya);

  async function captureOpenedView(buttonName: string, name: string, closeButtonName: string) {
    await getButton(page, buttonName).click();
    await captureScreen(page, name);
    await getButton(page, closeButtonName).click();
  }

  await getButton(page, t("home.settings")).click();
  await captureOpenedView(
    t("settings.name.edit", { name: "Maya" }),
    "settings-name",
    t("common.back"),
  );
  await captureOpenedView(t("settings.signOut.action"), "settings-sign-out", t("common.close"));
  await captureOpenedView(
    t("settings.unlink.action", { name: "Deniz" }),
    "settings-unlink",
    t("common.close"),
  );
  await captureOpenedView(t("settings.deletion.action"), "settings-delete", t("common.close"));

  await page.getByRole("radio", { name: t("settings.theme.names.custom") }).click();
  await captureScreen(page, "settings-color");
  await getButton(page, t("settings.color.apply")).click();
  await page.context().setOffline(true);
  await captureScreen(page, "settings-custom-offline");
  await captureOpenedView(
    t("settings.signOut.action"),
    "settings-sign-out-offline",
    t("common.close"),
  );
});

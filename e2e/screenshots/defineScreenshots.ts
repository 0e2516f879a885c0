import type { Page } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";

import type { Language } from "@/constants/languages";
import type { PresetThemeId } from "@/constants/themes";
import { resources } from "@/locales/resources";

import { test } from "../support/fixtures";
import type { TestUser } from "../support/TestUser";

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 30 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const INSET_UPDATE_MS = 300;
const ANIMATION_DURATION_MS = 1300;

interface Variant {
  phone: typeof REGULAR_PHONE;
  language: Language;
  themeId?: PresetThemeId;
}

const VARIANTS: Record<string, Variant> = {
  default: { phone: REGULAR_PHONE, language: "en" },
  turkish: { phone: REGULAR_PHONE, language: "tr" },
  small: { phone: SMALL_PHONE, language: "tr" },
  midnight: { phone: REGULAR_PHONE, language: "tr", themeId: "midnight" },
  ocean: { phone: REGULAR_PHONE, language: "en", themeId: "ocean" },
  sunset: { phone: REGULAR_PHONE, language: "en", themeId: "sunset" },
  forest: { phone: REGULAR_PHONE, language: "en", themeId: "forest" },
};

interface ScenarioContext {
  language: Language;
  t: TFunction;
  openApp: (user?: TestUser) => Promise<Page>;
  /** Writes screenshots/<variant>/<name>.png. */
  captureScreen: (page: Page, name: string) => Promise<void>;
}

type Scenario = (context: ScenarioContext) => Promise<void>;

function defineVariant(title: string, variantName: string, runScenario: Scenario) {
  const { phone, language, themeId } = VARIANTS[variantName];
  test(`${title} @${variantName}`, async ({ openApp }) => {
    await runScenario({
      language,
      t: await createInstance().init({
        resources,
        lng: language,
        interpolation: { escapeValue: false },
      }),
      async openApp(user) {
        if (user && themeId) {
          await user.sendRequest("POST", "/dev/login", { email: user.email, isPremium: true });
          await user.sendRequest("PATCH", "/me", { themeId });
        }
        const page = await openApp(user, {
          viewport: phone.viewport,
          locale: language === "tr" ? "tr-TR" : "en-GB",
        });
        const devTools = await page.context().newCDPSession(page);
        await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: phone.insets });
        // The browser reports no layout event for a change of padding, but does for one of width.
        await page.setViewportSize({ ...phone.viewport, width: phone.viewport.width + 1 });
        await page.waitForTimeout(INSET_UPDATE_MS);
        await page.setViewportSize(phone.viewport);
        return page;
      },
      async captureScreen(page, name) {
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({
          path: `screenshots/${variantName}/${name}.png`,
          style: "[aria-label='Development menu'] { display: none !important }",
        });
      },
    });
  });
}

/** Captures main screens in both languages, on both phone sizes and in every theme. */
export function defineMainScreenshots(title: string, runScenario: Scenario) {
  for (const variantName of Object.keys(VARIANTS)) defineVariant(title, variantName, runScenario);
}

/** Captures states (loading, empty, error, dialogs) in English, and in Turkish on the small phone. */
export function defineStateScreenshots(title: string, runScenario: Scenario) {
  for (const variantName of ["default", "small"]) defineVariant(title, variantName, runScenario);
}

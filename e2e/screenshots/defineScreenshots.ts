import type { Page } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";

import type { Language } from "@/constants/languages";
import type { PresetThemeId } from "@/constants/themes";
import { resources } from "@/locales/resources";

import { emulatePhone, type Phone } from "./phoneEmulation";
import { test } from "../support/fixtures";
import type { TestUser } from "../support/TestUser";

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 30 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const ANIMATION_DURATION_MS = 1300;

interface Variant {
  phone: Phone;
  language: Language;
  themeId?: PresetThemeId;
}

const VARIANTS: Record<string, Variant> = {
  default: { phone: REGULAR_PHONE, language: "en" },
  turkish: { phone: REGULAR_PHONE, language: "tr" },
  small: { phone: SMALL_PHONE, language: "tr" },
  "large-text": { phone: { ...REGULAR_PHONE, fontScale: 2 }, language: "tr" },
  midnight: { phone: REGULAR_PHONE, language: "tr", themeId: "midnight" },
  ocean: { phone: REGULAR_PHONE, language: "en", themeId: "ocean" },
  sunset: { phone: REGULAR_PHONE, language: "en", themeId: "sunset" },
  forest: { phone: REGULAR_PHONE, language: "en", themeId: "forest" },
};

const LAYOUT_VARIANT_NAMES = ["default", "small", "large-text"];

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
    test.slow();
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
        return openApp(user, {
          viewport: phone.viewport,
          locale: language === "tr" ? "tr-TR" : "en-GB",
          preparePage: (page) => emulatePhone(page, phone),
        });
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

export function defineScreenshots(title: string, variantNames: string[], runScenario: Scenario) {
  for (const variantName of variantNames) defineVariant(title, variantName, runScenario);
}

/** Captures main screens in every variant. */
export function defineMainScreenshots(title: string, runScenario: Scenario) {
  defineScreenshots(title, Object.keys(VARIANTS), runScenario);
}

/** Captures states (loading, empty, error, dialogs) in each layout and in the dark theme. */
export function defineStateScreenshots(title: string, runScenario: Scenario) {
  defineScreenshots(title, [...LAYOUT_VARIANT_NAMES, "midnight"], runScenario);
}

/** Captures states of a signed-out or free user, who only has the default theme. */
export function defineFreeUserScreenshots(title: string, runScenario: Scenario) {
  defineScreenshots(title, LAYOUT_VARIANT_NAMES, runScenario);
}

let sampleAddressCount = 0;

/** A readable address for screens that show one, unique across the workers of a run. */
export function createSampleEmailAddress() {
  sampleAddressCount += 1;
  return `maya${test.info().workerIndex * 100 + sampleAddressCount}@example.com`;
}

/** Scrolls by three quarters of the screen. */
export async function scrollDown(page: Page) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, page.viewportSize().height * 0.75);
}

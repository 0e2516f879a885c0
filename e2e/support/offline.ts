import type { Page } from "@playwright/test";

import { API_URL } from "@/playwright.config";

const API_PATTERN = `${API_URL}/**`;

export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate("Object.entries(localStorage).join()");
}

export async function waitUntilHomeIsStored(page: Page) {
  await page.waitForFunction(() => {
    const storedValues = Object.values(localStorage).join();
    return storedValues.includes('"linkStatus"') && storedValues.includes('"etag"');
  });
}

/**
 * Restarts the app with or without a network. Playwright's own offline mode would also block the
 * bundle, which a phone has installed.
 */
export async function restartApp(page: Page, { isOnline }: { isOnline: boolean }) {
  await page.goto("about:blank");
  await page.unrouteAll({ behavior: "ignoreErrors" });
  if (!isOnline) await page.route(API_PATTERN, (route) => route.abort());
  await page.addInitScript(() => {
    if (location.search === "?offline")
      Object.defineProperty(navigator, "onLine", { value: false });
  });
  await page.goto(isOnline ? "/" : "/?offline");
}

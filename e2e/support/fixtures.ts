import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from "@playwright/test";

import { BROWSER_API_URL_KEY, BROWSER_CREDENTIALS_KEY } from "@/dev/browser/browserStorageKeys";
import { API_URL } from "@/playwright.config";

import type { TestUser } from "./TestUser";

// Chromium itself logs these for each refused or failed request, which many tests cause on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

interface OpenAppOptions extends BrowserContextOptions {
  /** Runs before the app loads. */
  preparePage?: (page: Page) => Promise<void>;
}

interface Fixtures {
  /** Opens a fresh install on its own phone, signed in as `user` if given. A console error fails the test. */
  openApp: (user?: TestUser, options?: OpenAppOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  openApp: async ({ browser, baseURL }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await provideFixture(async (user, { preparePage, ...options } = {}) => {
      // The unlock sheet of a badge earned during set-up would cover the screen under test.
      await user?.markBadgesSeen();
      const localStorage = [{ name: BROWSER_API_URL_KEY, value: API_URL }];
      if (user)
        localStorage.push({
          name: BROWSER_CREDENTIALS_KEY,
          value: JSON.stringify(user.credentials),
        });
      const context = await browser.newContext({
        ...options,
        storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
      });
      contexts.push(context);
      // Without this API, NetInfo follows the `online` and `offline` events that Playwright emulates.
      await context.addInitScript("delete Navigator.prototype.connection");

      const page = await context.newPage();
      page.on("pageerror", (error) => consoleErrors.push(error.stack ?? error.message));
      page.on("console", (message) => {
        if (message.type() === "error" && !NETWORK_LOG_PATTERN.test(message.text()))
          consoleErrors.push(message.text());
      });
      await preparePage?.(page);
      await Promise.all([user && waitForSocketConnection(page), page.goto("/")]);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

/** Resolves on Socket.IO's CONNECT packet, after which the app receives every event. */
function waitForSocketConnection(page: Page) {
  return new Promise<void>((resolve, reject) => {
    page.once("pageerror", reject);
    page.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => {
        if (String(payload).startsWith("40")) resolve();
      }),
    );
  });
}

import type { Page } from "@playwright/test";

export interface Phone {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  /** The system's text size setting: 2 is 200%. */
  fontScale?: number;
}

/** Runs in the page. Unlike a phone, a browser scrolls a clipping view to reveal a focused child. */
function disableClippedViewScrolling() {
  function resetScrollOffset({ target }: Event) {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === "hidden")
      target.scrollTo(0, 0);
  }
  document.addEventListener("scroll", resetScrollOffset, { capture: true });
}

/** Runs in the page. react-native-web ignores the font scaling props, so React's fibers supply them. */
function scaleRenderedText(fontScale: number) {
  function getMultiplier(element: HTMLElement) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scaleNewElements() {
    const selector =
      ":is([dir=auto], [dir=auto] span, input, textarea):not([style*='font-size: calc'])";
    // Children go first, so that none inherits an already scaled size.
    for (const element of [...document.querySelectorAll<HTMLElement>(selector)].reverse()) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const multiplier = getMultiplier(element);
      element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
      element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}

async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(scaleRenderedText, fontScale);
  // Layouts also read `useWindowDimensions().fontScale`, which is a literal in react-native-web.
  await page.context().route("**/_expo/static/js/**", async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll("fontScale: 1,", `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}

/** Makes `page` lay out as `phone` does. Call it before the app loads. */
export async function emulatePhone(page: Page, { insets, fontScale }: Phone) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.addInitScript(disableClippedViewScrolling);
  // A phone has its artwork installed, so it loads in Playwright's offline mode too.
  await page
    .context()
    .route("**/assets/**/*.webp", async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  if (fontScale) await emulateFontScale(page, fontScale);
}

import type { Page } from "@playwright/test";

/** Reloads the app with a controllable clock, and a socket that loses its first `coach:send`. */
export async function dropFirstCoachMessage(page: Page) {
  let hasDropped = false;
  await page.routeWebSocket(/socket\.io/, (appSocket) => {
    const serverSocket = appSocket.connectToServer();
    appSocket.onMessage((frame) => {
      if (!hasDropped && String(frame).includes("coach:send")) hasDropped = true;
      else serverSocket.send(frame);
    });
  });
  await page.clock.install();
  await page.reload();
}

import { defineConfig } from "@playwright/test";
import which from "which";

const serverPort = Number(process.env.E2E_PORT ?? 8310);
const previewPort = serverPort + 1;
const previewDirectory = process.env.E2E_PREVIEW_DIRECTORY ?? "dev/dist";

export const API_URL = `http://127.0.0.1:${serverPort}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testDir: "e2e/screenshots", testMatch: "*.screenshots.ts" },
  ],
  webServer: [
    {
      command: "poetry -C server run python -m dev --temporary-database",
      env: {
        TWOSAY_HOST: "127.0.0.1",
        TWOSAY_PORT: String(serverPort),
        TWOSAY_PUBLIC_URL: API_URL,
      },
      url: `${API_URL}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: "SIGTERM", timeout: 20_000 },
    },
    {
      command: `serve --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${previewPort} ${previewDirectory}`,
      env: { NO_UPDATE_CHECK: "1" },
      port: previewPort,
    },
  ],
});

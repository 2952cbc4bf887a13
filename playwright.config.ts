import { defineConfig } from "@playwright/test";

import { findChromium } from "./test/e2e/support/findChromium";

const port = process.env.E2E_PORT ?? "8082";
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  globalSetup: "./test/e2e/support/buildPreviewBundle.ts",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e", testMatch: "**/*.spec.ts" },
    { name: "screenshots", testDir: "test/screenshots", testMatch: "**/*.spec.ts" },
  ],
  webServer: {
    command: "npm run dev",
    url: baseURL,
    // With CI set, Metro does not watch files, so an edit cannot reload the page of a test.
    env: { PORT: port, CI: "1" },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});

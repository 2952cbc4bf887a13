import { chromium, type FullConfig } from "@playwright/test";

import { waitForDevice } from "./createDeviceDriver";

const COLD_BUNDLE_TIMEOUT_MS = 600_000;

/** Loads the preview once, so that Metro's first build counts against no test's timeout. */
export default async function buildPreviewBundle({ projects }: FullConfig): Promise<void> {
  const { baseURL, launchOptions } = projects[0]?.use ?? {};
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ baseURL });
    page.setDefaultTimeout(COLD_BUNDLE_TIMEOUT_MS);
    const failure = new Promise<never>((_resolve, reject) => {
      page.on("pageerror", reject);
      page.on("response", (response) => {
        if (response.status() < 500) return;
        reject(new Error(`${response.url()} returned status ${response.status()}`));
      });
    });
    const load = page.goto("/?panel=hidden&launch=manual").then(() => waitForDevice(page));
    await Promise.race([load, failure]);
  } finally {
    await browser.close();
  }
}

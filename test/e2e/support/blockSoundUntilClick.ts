import type { Page } from "@playwright/test";

/**
 * Applies Chromium's autoplay rule to each later load of `page`. The real rule cannot be observed,
 * because every Playwright query counts as a user gesture.
 */
export async function blockSoundUntilClick(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = () =>
      Promise.reject(new DOMException("the page has not been clicked", "NotAllowedError"));
    window.top?.addEventListener("click", () => {
      HTMLMediaElement.prototype.play = play;
    });
  });
}

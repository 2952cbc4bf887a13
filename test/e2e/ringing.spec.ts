import type { Page } from "@playwright/test";

import { typography } from "../../src/theme/typography";
import { MONDAY_TO_FRIDAY } from "../support/calendar";
import { dragBy, getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { startRinging } from "./support/startRinging";

/** The track is 342 wide in this window, and the thumb with its padding 84. */
const SLIDE_TRAVEL = 258;
const THUMB_CENTER_X = 42;
/** Longer than a hold, so that a timer that was not cancelled would have fired. */
const LONGER_THAN_HOLD_MS = 3500;

function getRinging(page: Page) {
  return page.getByRole("dialog", { name: "Alarm ringing" });
}

async function slideTo(page: Page, fraction: number): Promise<void> {
  await dragBy(page.getByRole("slider"), SLIDE_TRAVEL * fraction, THUMB_CENTER_X);
  await page.mouse.up();
}

test.describe("Slide", () => {
  test.beforeEach(({ device }) => startRinging(device, "slide"));

  test("a release at 86% dismisses", async ({ page }) => {
    await slideTo(page, 0.86);

    await expect(getRinging(page)).toBeHidden();
  });

  test("a release at 84% keeps ringing and returns the thumb", async ({ page }) => {
    await slideTo(page, 0.84);

    const thumb = page.getByRole("slider").locator("[style*=translateX]");
    await expect(thumb).toHaveCSS("transform", "matrix(1, 0, 0, 1, 0, 0)");
  });
});

test.describe("Hold", () => {
  test.beforeEach(async ({ page, device }) => {
    await startRinging(device, "hold");
    await getButton(page, "Hold for 3 seconds").hover();
    await page.mouse.down();
    await expect(page.getByText("Keep holding")).toBeVisible();
  });

  test("a press of 3 seconds dismisses", async ({ page }) => {
    await expect(getRinging(page)).toBeHidden();
  });

  test("an early release resets the progress", async ({ page }) => {
    await page.mouse.up();
    await page.waitForTimeout(LONGER_THAN_HOLD_MS);

    await expect(page.getByText("Hold for 3 seconds")).toBeVisible();
  });

  test("a touch that leaves the button resets the progress", async ({ page }) => {
    await page.mouse.move(195, 300, { steps: 3 });
    await page.waitForTimeout(LONGER_THAN_HOLD_MS);

    await expect(page.getByText("Hold for 3 seconds")).toBeVisible();
  });
});

test("Ringing is usable over an open confirmation", async ({ page, device }) => {
  await device.createGroupWithAlarms("Work", [{ repeatDays: MONDAY_TO_FRIDAY }]);
  await device.openApp();
  await dragBy(getButton(page, /^07:00/), -110);
  await page.mouse.up();
  await expect(page.getByText("Delete alarm?")).toBeVisible();

  await device.ringNextAlarm();
  await slideTo(page, 1);

  await expect(getRinging(page)).toBeHidden();
});

test("the widest 12-hour time fits on one line", async ({ page, device }) => {
  await device.set24HourFormat(false);
  await device.createGroupWithAlarms("Work", [{ hour: 22, minute: 48 }]);
  await device.openApp();

  await device.ringNextAlarm();

  const box = await getRinging(page).getByText("10:48 PM").boundingBox();
  expect(box?.height).toBeLessThan(2 * typography.narrowRingingTime.lineHeight);
});

import type { Page } from "@playwright/test";

import { MONDAY, WEDNESDAY } from "../support/calendar";
import { dragBy, getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

async function swipeRow(page: Page, distance: number): Promise<void> {
  await dragBy(getButton(page, /^23:55/), distance);
  await page.mouse.up();
}

test.beforeEach(async ({ device }) => {
  await device.createGroupWithAlarms("Work", [
    { hour: 23, minute: 55, repeatDays: MONDAY | WEDNESDAY },
  ]);
  await device.openApp();
});

test("a swipe right copies the alarm without opening it", async ({ page }) => {
  await swipeRow(page, 120);

  await expect(getButton(page, /^00:05, Monday, Wednesday/)).toBeVisible();
});

test("Undo removes the copy", async ({ page }) => {
  await swipeRow(page, 120);

  await getButton(page, "Undo").click();

  await expect(getButton(page, /^\d\d:\d\d/)).toHaveText([/^23:55/]);
});

test("a swipe left deletes the alarm after a confirmation", async ({ page }) => {
  await swipeRow(page, -110);

  await getButton(page, "Delete").click();

  await expect(getButton(page, "Add alarm to Work")).toBeVisible();
});

test("a short swipe leaves the row as it was", async ({ page }) => {
  await swipeRow(page, 50);

  await expect(page.getByText("+10 min")).toBeHidden();
  await expect(getButton(page, /^\d\d:\d\d/)).toHaveText([/^23:55/]);
});

test("a long press on a group opens its options", async ({ page }) => {
  await getButton(page, "Work, 1 active alarm").click({ delay: 900 });

  await expect(getButton(page, "Rename")).toBeVisible();
});

test("the last switch scrolls clear of the floating button", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 300 });
  await getButton(page, "Got it").click();
  await getButton(page, /^23:55/).hover();
  await page.mouse.wheel(0, 1000);

  await page.getByRole("switch", { name: "Alarm 23:55" }).click();

  await expect(page.getByText("No alarms set")).toBeVisible();
});

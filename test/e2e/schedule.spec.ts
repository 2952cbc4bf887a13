import { MONDAY_TO_FRIDAY } from "../support/calendar";
import { getButton, getCalendarDay } from "./support/controls";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ device }) => {
  await device.setClock("2027-01-08T12:00:00Z");
  await device.createGroupWithAlarms("Work", [
    { hour: 6, minute: 30, repeatDays: MONDAY_TO_FRIDAY },
  ]);
  await device.openApp();
});

test("a group that is paused with the calendar next rings on that date", async ({ page }) => {
  await getButton(page, "Options for Work").click();
  await getButton(page, "Pause until…").click();

  await getCalendarDay(page, 18).click();
  await getButton(page, "Pause").click();

  await expect(getButton(page, "Next alarm · Mon 18 Jan, Mon 06:30, Work")).toBeVisible();
});

test("a day that is skipped in the week view shows on the alarm's row", async ({ page }) => {
  await getButton(page, /^Next alarm/).click();

  await getButton(page, "Skip 06:30 Alarm on Wednesday, 13 January").click();
  await getButton(page, "Back").click();

  await expect(page.getByText("Skips Wed")).toBeVisible();
});

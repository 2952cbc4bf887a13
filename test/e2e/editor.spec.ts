import { dragBy, getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, device }) => {
  await device.createGroupWithAlarms("Work", []);
  await device.openApp();
  await getButton(page, "New alarm").click();
});

for (const keys of ["6:45", "06:45"]) {
  test(`typing ${keys} sets the hour and the minute`, async ({ page }) => {
    await page.getByRole("textbox", { name: "Hour" }).click();

    await page.keyboard.type(keys, { delay: 100 });
    await getButton(page, "Save").click();

    await expect(page.getByRole("switch", { name: "Alarm 06:45" })).toBeVisible();
  });
}

test("the dial sets the hour and then the minute", async ({ page }) => {
  await getButton(page, "Set the time on a clock").click();
  const dial = page.getByRole("dialog", { name: "Select time" });

  // The numbers ignore the pointer; the dial under them reads its position.
  await dial.getByText("9", { exact: true }).click({ force: true });
  await dial.getByText("45", { exact: true }).click({ force: true });
  await getButton(page, "OK").click();

  await expect(page.getByText(/^Rings Tue, in 21 h 4\d m/)).toBeVisible();
});

test("dragging the slider sets the volume", async ({ page }) => {
  const slider = page.getByRole("slider", { name: "Volume" });

  await dragBy(slider, 130);
  await page.mouse.up();

  await expect(slider).toHaveAttribute("aria-valuenow", "10");
});

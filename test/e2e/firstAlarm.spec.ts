import { dragBy, getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

test.use({ isFreshInstall: true });

test("a new user sets an alarm, hears it ring by itself and dismisses it", async ({
  page,
  device,
}) => {
  await device.openApp();
  for (const name of [
    "Allow notifications",
    "Allow exact alarms",
    "Allow on lock screen",
    "Continue",
    "New group",
  ]) {
    await getButton(page, name).click();
  }
  await page.getByRole("textbox", { name: "Name" }).fill("Work");
  await getButton(page, "Save").click();
  await getButton(page, "Add alarm to Work").click();
  await page.getByRole("textbox", { name: "Hour" }).fill("12:01");
  await device.setClock("2027-01-11T12:00:00Z");
  await getButton(page, "Save").click();
  await expect(page.getByRole("switch", { name: "Alarm 12:01" })).toBeChecked();

  await device.setClock("2027-01-11T12:00:58Z");
  await expect.poll(async () => (await device.getStatus()).sound?.state).toBe("playing");
  await dragBy(page.getByRole("slider", { name: "Slide to dismiss" }), 260, 42);
  await page.mouse.up();

  await expect(page.getByRole("switch", { name: "Alarm 12:01" })).not.toBeChecked();
  expect(await device.getStatus()).toMatchObject({ sound: null, triggers: [] });
});

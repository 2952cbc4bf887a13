import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { blockSoundUntilClick } from "./support/blockSoundUntilClick";
import { expect, test } from "./support/fixtures";
import { locatePanel } from "./support/locatePanel";

const WIDE_WINDOW = { width: 1440, height: 960 };
const SAMPLE_TRIGGER_COUNT = 11;

/** Opens the framed preview on the phone that the `device` fixture has arranged. */
async function openPanel(page: Page) {
  await page.goto("/");
  const panel = locatePanel(page);
  await expect(panel.clock).toBeVisible();
  return panel;
}

async function openPanelWithSampleData(page: Page) {
  const panel = await openPanel(page);
  await panel.getButton("Load sample data").click();
  await expect(panel.triggers).toHaveCount(SAMPLE_TRIGGER_COUNT);
  return panel;
}

test.describe("in a wide window", () => {
  test.use({ viewport: WIDE_WINDOW });

  test("the app has a window of 390 × 844", async ({ page }) => {
    const { app } = await openPanel(page);

    const size = await app.locator("body").evaluate(() => [innerWidth, innerHeight]);

    expect(size).toEqual([390, 844]);
  });

  test("a fresh install has no permission", async ({ page }) => {
    await openPanel(page);

    const permissions = page.getByRole("region", { name: "Permissions" });
    await expect(permissions.getByRole("switch", { checked: false })).toHaveCount(3);
  });

  test("the theme control changes the app's colour scheme", async ({ page }) => {
    const { app } = await openPanel(page);

    await page.getByRole("radio", { name: "Dark" }).check();

    await expect(app.getByRole("heading").last()).toHaveCSS("color", "rgb(230, 231, 244)");
  });

  test("ringing the next alarm plays its tone and vibrates", async ({ page }) => {
    const panel = await openPanelWithSampleData(page);

    await panel.getButton("Ring next alarm now").click();

    await expect(panel.getOutput("Sound")).toContainText("first light, 70%");
    await expect(panel.getOutput("Vibration")).toHaveText(/on$/);
    const audio = panel.app.locator("audio");
    await expect
      .poll(() => audio.evaluate((element: HTMLAudioElement) => element.currentTime))
      .toBeGreaterThan(0.5);
  });

  test("the clock controls move the clock and change its zone and format", async ({ page }) => {
    const panel = await openPanel(page);

    await page.getByLabel("Date and time").fill("2027-06-01T12:00");
    await panel.getButton("Set clock").click();
    await panel.getButton("+1 h").click();
    await page.getByLabel("Time zone").selectOption("Europe/Berlin");
    await panel.getSwitch("24-hour format").uncheck();

    await expect(panel.clock).toHaveText(/^3:0\d PM Tue 1 Jun$/);
  });

  test("refusing exact alarms disarms the triggers", async ({ page, device }) => {
    await device.loadSampleData();
    const panel = await openPanel(page);

    await panel.getSwitch("Exact alarms").uncheck();

    await expect(page.getByText("Not armed")).toBeVisible();
  });

  test("a failed write is reported and clears its switch", async ({ page }) => {
    const panel = await openPanel(page);
    await panel.getSwitch("Fail the next write").check();

    await panel.getButton("Load sample data").click();

    await expect(page.getByText("That did not work")).toBeVisible();
    await expect(panel.getSwitch("Fail the next write")).not.toBeChecked();
  });

  test("a database that fails to open restarts the app into its error", async ({ page }) => {
    const panel = await openPanel(page);

    await panel.getSwitch("Fail to open the database").click();

    await expect(panel.app.getByText("Can’t open your alarms")).toBeVisible();
  });

  test("restarting the app discards its open screen", async ({ page, device }) => {
    await device.runCommand("createGroup", "Work");
    const panel = await openPanel(page);
    await panel.app.getByRole("button", { name: "New group" }).click();
    await expect(panel.app.getByRole("textbox")).toBeVisible();

    await panel.getButton("Restart app").click();

    await expect(panel.app.getByRole("textbox")).toBeHidden();
    await expect(panel.app.getByText("Work", { exact: true })).toBeVisible();
  });

  test("a reset deletes the data", async ({ page }) => {
    const panel = await openPanelWithSampleData(page);
    page.once("dialog", (dialog) => dialog.accept());

    await panel.getButton("Reset").click();

    await expect(page.getByText("Nothing is scheduled")).toBeVisible();
    await panel.getButton("Load sample data").click();
    await expect(panel.triggers).toHaveCount(SAMPLE_TRIGGER_COUNT);
  });

  test("the panel says when there is no alarm to ring", async ({ page }) => {
    const panel = await openPanel(page);

    await expect(page.getByText("There is no alarm to ring")).toBeVisible();
    await expect(panel.getButton("Ring next alarm now")).toBeDisabled();
  });

  test("the panel says that sound is blocked, until a click", async ({ page, device }) => {
    await device.loadSampleData();
    await device.ringNextAlarm();
    await blockSoundUntilClick(page);
    const panel = await openPanel(page);
    const notice = page.getByText("The browser blocks sound");
    await expect(notice).toBeVisible();

    await notice.click();

    await expect(panel.getOutput("Sound")).toContainText("70%");
    await expect(notice).toBeHidden();
  });

  test("a second tab says that it waits, until the first closes", async ({ page, context }) => {
    await openPanel(page);
    const secondPage = await context.newPage();
    await secondPage.goto("/");
    await expect(secondPage.getByText("Another tab holds the database")).toBeVisible();

    await page.close();

    const secondPanel = locatePanel(secondPage);
    await secondPanel.getButton("Load sample data").click();
    await expect(secondPanel.triggers).toHaveCount(SAMPLE_TRIGGER_COUNT);
  });

  for (const theme of ["Light", "Dark"]) {
    test(`the ${theme} panel has no accessibility violation`, async ({ page }) => {
      await openPanelWithSampleData(page);
      await page.getByRole("radio", { name: theme }).check();

      const { violations } = await new AxeBuilder({ page }).include(".panel").analyze();

      expect(violations).toEqual([]);
    });
  }
});

test.describe("the simulated phone", () => {
  test("loading the sample data twice adds it once", async ({ device }) => {
    await Promise.all([device.loadSampleData(), device.loadSampleData()]);

    expect((await device.getStatus()).triggers).toHaveLength(SAMPLE_TRIGGER_COUNT);
  });

  test("a trigger fires by itself at its time", async ({ device }) => {
    await device.createGroupWithAlarms("Work", [{ hour: 12, minute: 30 }]);

    await device.setClock("2027-01-11T12:29:58Z");

    await expect.poll(async () => (await device.getStatus()).notifications).toHaveLength(1);
  });
});

test.describe("after a reload", () => {
  test("the app still shows its data", async ({ page, device }) => {
    await device.loadSampleData();

    await device.restartApp();

    await expect(page.getByText("Last call")).toBeVisible();
  });

  test("the phone keeps its clock, zone, permissions and triggers", async ({ device }) => {
    await device.setTimeZone("Asia/Tokyo");
    await device.loadSampleData();
    const { clockOffsetMs, timeZone, grants, triggers } = await device.getStatus();

    await device.restartApp();

    expect(await device.getStatus()).toMatchObject({ clockOffsetMs, timeZone, grants, triggers });
  });
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
]) {
  test.describe(`in a window of ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });

    test("the app fills the page, and the edge tab opens the panel", async ({ page }) => {
      await page.goto("/");

      await page.getByRole("button", { name: "Open device panel" }).click();

      await expect(locatePanel(page).getButton("Load sample data")).toBeVisible();
      await expect(page.locator("iframe")).toHaveCount(0);
    });
  });
}

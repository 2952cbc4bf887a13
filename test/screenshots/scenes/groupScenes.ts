import type { Page } from "@playwright/test";

import { getButton, getCalendarDay } from "../../e2e/support/controls";
import type { DeviceDriver } from "../../e2e/support/createDeviceDriver";
import { openSampleHome, type Scene } from "./Scene";

async function chooseGroupOption(page: Page, device: DeviceDriver, option: string): Promise<void> {
  await openSampleHome(device);
  await getButton(page, "Options for Workdays").click();
  await getButton(page, option).click();
}

async function submitNewGroup(page: Page, name: string): Promise<void> {
  await getButton(page, "New group").click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await getButton(page, "Save").click();
}

export const GROUP_SCENES: Scene[] = [
  {
    name: "group-name-used",
    async open(page, device) {
      await device.createGroupWithAlarms("Workdays", [{}]);
      await device.openApp();
      await submitNewGroup(page, "workdays");
      return page.getByText("Name already used");
    },
  },
  {
    name: "group-limit",
    async open(page, device) {
      await device.openApp();
      await getButton(page, "New group").click();
      for (let count = 1; count <= 100; count++)
        await device.runCommand("createGroup", `Rota ${count}`);
      await page.getByRole("textbox", { name: "Name" }).fill("One more");
      await getButton(page, "Save").click();
      return page.getByText("You can have up to 100 groups");
    },
  },
  {
    name: "group-options",
    async open(page, device) {
      await openSampleHome(device);
      await getButton(page, "Options for Weekend").click();
      return getButton(page, "Rename");
    },
  },
  {
    name: "group-delete",
    async open(page, device) {
      await chooseGroupOption(page, device, "Delete");
      return page.getByText("Delete group and its 3 alarms?");
    },
  },
  {
    name: "group-pause",
    async open(page, device) {
      await chooseGroupOption(page, device, "Pause until…");
      return page.getByText("Next rings Mon 18 Jan, 06:30");
    },
  },
  {
    name: "group-pause-past-date",
    async open(page, device) {
      await chooseGroupOption(page, device, "Pause until…");
      await getCalendarDay(page, 5).click();
      return page.getByText("Choose a date after today");
    },
  },
  {
    name: "group-paused",
    async open(page, device) {
      await chooseGroupOption(page, device, "Pause until…");
      await getButton(page, "Pause").click();
      return page.getByText("0 active alarms · Back Mon 18 Jan");
    },
  },
];

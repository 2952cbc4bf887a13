import type { Page } from "@playwright/test";

import { getButton } from "../../e2e/support/controls";
import type { DeviceDriver } from "../../e2e/support/createDeviceDriver";
import { LONGEST_GROUP_NAME, LONGEST_LABEL, openSampleHome, type Scene } from "./Scene";

async function openEditor(page: Page, device: DeviceDriver): Promise<void> {
  await openSampleHome(device);
  await getButton(page, /^0?6:30/).click();
}

export const EDITOR_SCENES: Scene[] = [
  {
    name: "editor",
    async open(page, device) {
      await openEditor(page, device);
      return page.getByText("Edit alarm");
    },
  },
  {
    name: "editor-errors",
    async open(page, device) {
      await device.set24HourFormat(false);
      await device.createGroupWithAlarms(LONGEST_GROUP_NAME, []);
      await device.openApp();
      await getButton(page, "New alarm").click();
      await page.getByRole("textbox", { name: "Label" }).fill(`${LONGEST_LABEL} again`);
      await page.getByRole("textbox", { name: "Hour" }).fill("25");
      return page.getByText("Enter an hour from 1 to 12");
    },
  },
  {
    name: "editor-dial",
    async open(page, device) {
      await openEditor(page, device);
      await getButton(page, "Set the time on a clock").click();
      return page.getByText("Select time");
    },
  },
  {
    name: "editor-dial-12-hour",
    async open(page, device) {
      await device.set24HourFormat(false);
      await openEditor(page, device);
      await getButton(page, "Set the time on a clock").click();
      return page.getByText("Select time");
    },
  },
  {
    name: "editor-group-picker",
    async open(page, device) {
      await openEditor(page, device);
      await getButton(page, "Group, Workdays").click();
      return page.getByRole("radio", { name: "Weekend" });
    },
  },
  {
    name: "editor-no-group",
    async open(page, device) {
      await device.openApp();
      await getButton(page, "New alarm").click();
      await getButton(page, "Save").click();
      return page.getByText("Every alarm belongs to a group");
    },
  },
  {
    name: "editor-discard",
    async open(page, device) {
      await openEditor(page, device);
      await page.getByRole("checkbox", { name: "Saturday" }).click();
      await getButton(page, "Cancel").click();
      return page.getByText("Discard changes?");
    },
  },
  {
    name: "editor-saved-in-off-group",
    async open(page, device) {
      const { id } = await device.runCommand("createGroup", LONGEST_GROUP_NAME);
      await device.runCommand("switchGroup", id, false);
      await device.openApp();
      await getButton(page, "New alarm").click();
      await getButton(page, "Save").click();
      return getButton(page, "Turn on");
    },
  },
  {
    name: "editor-practice",
    async open(page, device) {
      await openEditor(page, device);
      await getButton(page, "Try it").click();
      return page.getByText("Practice run");
    },
  },
  {
    name: "ringtone-picker",
    async open(page, device) {
      await openEditor(page, device);
      await getButton(page, /^Ringtone/).click();
      await page.getByRole("radio", { name: "Wind Chimes" }).click();
      return page.getByRole("radio", { name: "Wind Chimes", checked: true });
    },
  },
];

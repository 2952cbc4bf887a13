import type { Page } from "@playwright/test";

import { getButton, type Scene } from "./Scene";

async function openSettings(page: Page): Promise<void> {
  await getButton(page, "More options").click();
  await page.getByRole("menuitem", { name: "Settings" }).click();
}

export const SYSTEM_SCENES: Scene[] = [
  {
    name: "permission-prompt",
    isFreshInstall: true,
    async open(page, device) {
      await device.openApp();
      await getButton(page, "Allow notifications").click();
      return getButton(page, "Allow exact alarms");
    },
  },
  {
    name: "settings",
    async open(page, device) {
      await device.runCommand("updateSettings", { showRemainingTime: true });
      await device.setPermission("exactAlarms", false);
      await device.openApp();
      await getButton(page, "Not now").click();
      await openSettings(page);
      return page.getByText("Not allowed");
    },
  },
  {
    name: "settings-licenses",
    async open(page, device) {
      await device.openApp();
      await openSettings(page);
      await getButton(page, "Open-source licenses").click();
      return page.getByText("Libraries and fonts");
    },
  },
  {
    name: "storage-unreadable",
    async open(page, device) {
      await device.setDatabaseFault("open");
      await device.restartApp();
      return page.getByText("Can’t open your alarms");
    },
  },
];

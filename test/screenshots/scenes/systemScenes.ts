import type { Page } from "@playwright/test";

import type { PreviewDevice } from "../../../dev/device/PreviewDevice";
import { getButton } from "../../e2e/support/controls";
import { type Scene } from "./Scene";

const RENDER_ERROR = "deliberate render error";

async function openSettings(page: Page): Promise<void> {
  await getButton(page, "More options").click();
  await page.getByRole("menuitem", { name: "Settings" }).click();
}

/** The preview's database loads too quickly for the splash, and is never newer than the app. */
async function overrideStorageStatus(
  page: Page,
  storageStatus: "loading" | "tooNew",
): Promise<void> {
  await page.evaluate((status) => {
    const { runtime } = window.previewDevice as PreviewDevice;
    const snapshot = { ...runtime.getSnapshot(), storageStatus: status };
    runtime.getSnapshot = () => snapshot;
  }, storageStatus);
}

/** Home and Ringing both start a timer when they mount. */
async function breakRendering(page: Page): Promise<void> {
  await page.evaluate((message) => {
    const { runtime } = window.previewDevice as PreviewDevice;
    const startTimer = () => {
      throw new Error(message);
    };
    Object.assign(runtime, { clock: { ...runtime.clock, startTimer } });
  }, RENDER_ERROR);
}

export const SYSTEM_SCENES: Scene[] = [
  {
    name: "permission-prompt",
    options: { isFreshInstall: true },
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
  {
    name: "storage-too-new",
    async open(page, device) {
      await overrideStorageStatus(page, "tooNew");
      await device.openApp();
      return page.getByText("Update Wakerota");
    },
  },
  {
    name: "splash",
    async open(page, device) {
      await overrideStorageStatus(page, "loading");
      await device.openApp();
      return page.getByRole("img", { name: "Wakerota" });
    },
  },
  {
    name: "render-error",
    options: { expectedError: RENDER_ERROR },
    async open(page, device) {
      await breakRendering(page);
      await device.openApp();
      return page.getByText("Something went wrong");
    },
  },
  {
    name: "render-error-ringing",
    options: { expectedError: RENDER_ERROR },
    async open(page, device) {
      await device.createGroupWithAlarms("Work", [{}]);
      await device.ringNextAlarm();
      await breakRendering(page);
      await device.openApp();
      return getButton(page, "Dismiss alarm");
    },
  },
];

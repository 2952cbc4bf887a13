import type { Locator, Page } from "@playwright/test";

import type { DeviceDriver } from "../../e2e/support/createDeviceDriver";

/** One screen or state. */
export interface Scene {
  readonly name: string;
  /** Options of the `test` fixtures. */
  readonly options?: { isFreshInstall?: boolean; expectedError?: string };
  /** Brings the app to the state. Resolves with an element that only that state shows. */
  open(page: Page, device: DeviceDriver): Promise<Locator>;
}

export const LONGEST_GROUP_NAME = "Weekend warehouse night shifts";
export const LONGEST_LABEL = "Wake Maximilian for swimming before work";

/** Opens Home with the sample data, on a Monday evening. */
export async function openSampleHome(device: DeviceDriver): Promise<void> {
  await device.setClock("2027-01-11T23:17:10Z");
  await device.loadSampleData();
  await device.runCommand("updateSettings", { showRemainingTime: true, swipeHintDismissed: true });
  await device.openApp();
}

import type { Locator, Page } from "@playwright/test";

import type { DeviceDriver } from "../support/createDeviceDriver";

/** One screen or state. */
export interface Scene {
  readonly name: string;
  /** `npm test` runs axe on the scene that stands for each screen; the screenshots run it on all. */
  readonly representsScreen?: boolean;
  /** Options of the `test` fixtures. */
  readonly options?: { isFreshInstall?: boolean; expectedError?: string };
  /** Brings the app to the state. Resolves with an element that only that state shows. */
  open(page: Page, device: DeviceDriver): Promise<Locator>;
}

export const LONGEST_GROUP_NAME = "Weekend warehouse night shifts";
export const LONGEST_LABEL = "Wake Maximilian for swimming before work";

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** A day of January 2027. The calendar names its days by number alone, in each rendered month. */
export function getCalendarDay(page: Page, dayOfMonth: number): Locator {
  return page.getByTestId(`react-native-paper-dates-day-2027-0-${dayOfMonth}`);
}

/** Opens Home with the sample data, on a Monday evening. */
export async function openSampleHome(device: DeviceDriver): Promise<void> {
  await device.setClock("2027-01-11T23:17:10Z");
  await device.loadSampleData();
  await device.runCommand("updateSettings", { showRemainingTime: true, swipeHintDismissed: true });
  await device.openApp();
}

/** Presses the pointer on `target` and moves it horizontally, without releasing it. */
export async function dragBy(target: Locator, distance: number, startX?: number): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error("target has no bounding box");
  const { mouse } = target.page();
  const x = box.x + (startX ?? box.width / 2);
  const y = box.y + box.height / 2;
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + distance, y, { steps: 12 });
}

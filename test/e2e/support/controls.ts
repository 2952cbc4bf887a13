import type { Locator, Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** A day of January 2027. The calendar names its days by number alone, in each rendered month. */
export function getCalendarDay(page: Page, dayOfMonth: number): Locator {
  return page.getByTestId(`react-native-paper-dates-day-2027-0-${dayOfMonth}`);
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

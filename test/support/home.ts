import { screen } from "@testing-library/react-native";

import { getButton, pressButton, pressElement, type UiElement } from "./controls";
import { startTouch } from "./touch";

const SWIPE_DISTANCE = 120;
const ROW_NAME = /, Dismiss by /;

export function getHeader(): UiElement {
  return getButton(/^(Next alarm|No alarms set)/);
}

/** Returns the mounted alarm rows, from top to bottom. */
export function listAlarmRows(): UiElement[] {
  return screen.queryAllByLabelText(ROW_NAME);
}

/** Returns the time of each alarm row, such as "07:00" or "7:00 AM". */
export function listAlarmTimes(): string[] {
  return listAlarmRows().map(({ props }) => props.accessibilityLabel.split(",")[0]);
}

export function listGroupNames(): string[] {
  return screen
    .queryAllByLabelText(/, \d+ active alarm/)
    .map(({ props }) => props.accessibilityLabel.split(",")[0]);
}

export function getAlarmRow(time: string): UiElement {
  return getButton(new RegExp(`^${time}, `));
}

export async function swipeRow(
  time: string,
  direction: "left" | "right",
  distance = SWIPE_DISTANCE,
): Promise<void> {
  const touch = await startTouch(getAlarmRow(time), { x: 180, y: 40 });
  await touch.moveBy(direction === "right" ? distance : -distance);
  await touch.release();
}

export function openAlarm(time: string): Promise<void> {
  return pressElement(getAlarmRow(time));
}

export async function selectMenuItem(name: "Settings" | "Week ahead"): Promise<void> {
  await pressButton("More options");
  await pressElement(screen.getByRole("menuitem", { name }));
}

export async function selectGroupOption(groupName: string, option: string): Promise<void> {
  await pressButton(`Options for ${groupName}`);
  await pressButton(option);
}

import type { DismissMethod } from "../../../src/models/Alarm";
import type { DeviceDriver } from "./createDeviceDriver";

/** Rings `alarmCount` alarms at 06:30. */
export async function startRinging(
  device: DeviceDriver,
  dismissMethod: DismissMethod,
  alarmCount = 1,
): Promise<void> {
  const alarm = { hour: 6, minute: 30, label: "Get up", dismissMethod };
  await device.createGroupWithAlarms("Workdays", Array(alarmCount).fill(alarm));
  await device.openApp();
  await device.ringNextAlarm();
}

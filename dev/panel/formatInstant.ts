import { formatDate, formatTimeOfDay } from "../../src/core/time/format";
import { toLocalDateTime } from "../../src/core/time/localTime";
import type { DeviceStatus } from "../device/PreviewDevice";

/** Formats `instantMs` in the simulated phone's zone and time format. */
export function formatInstant(
  instantMs: number,
  { timeZone, is24Hour }: DeviceStatus,
): { date: string; time: string } {
  const local = toLocalDateTime(instantMs, timeZone);
  return { date: formatDate(local.epochDay, "short"), time: formatTimeOfDay(local, is24Hour) };
}

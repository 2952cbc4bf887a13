import type { Moment } from "../../core/time/Moment";
import { getActiveSchedule, getNextOccurrenceMs } from "../../core/time/occurrence";
import type { Alarm } from "../../models/Alarm";
import { DAYS_PER_WEEK, type EpochDay, getWeekdayIndex } from "../../models/EpochDay";
import type { Group } from "../../models/Group";

export function getPausePresets(today: EpochDay): Record<"nextMonday" | "inAWeek", EpochDay> {
  return {
    nextMonday: today + DAYS_PER_WEEK - getWeekdayIndex(today),
    inAWeek: today + DAYS_PER_WEEK,
  };
}

/** Returns when the first of `alarms` would ring in `group`, or null if none would. */
export function getFirstRingMs(
  alarms: readonly Alarm[],
  group: Group,
  moment: Moment,
): number | null {
  const instantsMs = alarms
    .map((alarm) => getActiveSchedule(alarm, group))
    .filter((schedule) => schedule !== null)
    .map((schedule) => getNextOccurrenceMs(schedule, moment.nowMs, moment.timeZone));
  return instantsMs.length > 0 ? Math.min(...instantsMs) : null;
}

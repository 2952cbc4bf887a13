import { type AppData, putAlarms, putGroups } from "../../models/AppData";
import type { EpochDay } from "../../models/EpochDay";

/** Switches on the groups whose pause has ended, and removes past skips. */
export function expireDates(data: AppData, today: EpochDay): AppData {
  const resumedGroups = [...data.groups.values()]
    .filter(({ resumeDay }) => resumeDay !== null && resumeDay <= today)
    .map((group) => ({ ...group, enabled: true, resumeDay: null }));

  // Yesterday's skip stays, because a flight west can return to that date.
  const isPast = (epochDay: EpochDay): boolean => epochDay < today - 1;
  const prunedAlarms = [...data.alarms.values()]
    .filter((alarm) => alarm.skippedDays.some(isPast))
    .map((alarm) => ({ ...alarm, skippedDays: alarm.skippedDays.filter((day) => !isPast(day)) }));

  return putAlarms(putGroups(data, resumedGroups), prunedAlarms);
}

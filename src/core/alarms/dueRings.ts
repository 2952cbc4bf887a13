import { type AppData, getAlarm, putAlarms } from "../../models/AppData";
import { DAYS_PER_WEEK } from "../../models/EpochDay";
import { NO_REPEAT } from "../../models/RepeatDays";
import { isFinalRing, type Ring } from "../../models/Ring";
import { toInstantMs } from "../time/localTime";
import { getToday, type Moment, toIsoString } from "../time/Moment";
import { HOUR_MS } from "../time/units";
import { getDueMs, listIdsPlannedUntil, resolveRing } from "./plannedTriggers";
import { parseTriggerId } from "./triggerId";

/** From UTC−12 to UTC+14. */
const MAX_ZONE_SHIFT_MS = 26 * HOUR_MS;

/**
 * Lists the planned occurrences whose local date and time have passed in the current zone.
 * `plannedTimeZone` is the zone in which the triggers were planned, if it is known.
 */
export function listDueRings(
  data: AppData,
  moment: Moment,
  plannedTimeZone: string | null,
): Ring[] {
  const { nowMs, timeZone } = moment;
  const untilMs = timeZone === plannedTimeZone ? nowMs : nowMs + MAX_ZONE_SHIFT_MS;
  return listIdsPlannedUntil(data, untilMs)
    .filter((id) => getDueMs(data, id, timeZone) <= nowMs)
    .map((id) => ({
      ...resolveRing(data, id, timeZone),
      occurrenceMs: getLatestDueMs(data, id, moment),
    }));
}

/**
 * A due id of a repeating alarm stands for the latest occurrence of its weekday. The id is weeks
 * old if the phone was off, or if its successor could not be written.
 */
function getLatestDueMs(data: AppData, triggerId: string, moment: Moment): number {
  const { alarmId, epochDay } = parseTriggerId(triggerId);
  const alarm = getAlarm(data, alarmId);
  const elapsedWeekCount =
    alarm.repeatDays === NO_REPEAT ? 0 : Math.floor((getToday(moment) - epochDay) / DAYS_PER_WEEK);
  for (let weekCount = elapsedWeekCount; weekCount > 0; weekCount--) {
    const laterDay = epochDay + weekCount * DAYS_PER_WEEK;
    const instantMs = toInstantMs(laterDay, alarm, moment.timeZone);
    if (instantMs <= moment.nowMs && !alarm.skippedDays.includes(laterDay)) return instantMs;
  }
  return getDueMs(data, triggerId, moment.timeZone);
}

/** Removes `rings` from the `scheduledIds` of their alarms. */
export function unscheduleRings(data: AppData, rings: readonly Ring[]): AppData {
  const ringIds = new Set(rings.map((ring) => ring.id));
  const alarms = [...new Set(rings.map((ring) => getAlarm(data, ring.alarmId)))];
  return putAlarms(
    data,
    alarms.map((alarm) => ({
      ...alarm,
      scheduledIds: alarm.scheduledIds.filter((id) => !ringIds.has(id)),
    })),
  );
}

/** Switches off the one-time alarms of `finishedRings`, which were dismissed or missed. */
export function switchOffOneTimeAlarms(
  data: AppData,
  finishedRings: readonly Ring[],
  moment: Moment,
): AppData {
  const alarms = finishedRings.flatMap((ring) => {
    const alarm = data.alarms.get(ring.alarmId);
    if (!alarm || !isFinalRing(ring, alarm)) return [];
    return { ...alarm, enabled: false, scheduledIds: [], updatedAt: toIsoString(moment) };
  });
  return putAlarms(data, alarms);
}

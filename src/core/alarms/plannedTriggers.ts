import { type Alarm, pickAlarmFields } from "../../models/Alarm";
import { type AppData, getAlarm, getGroup, type Table } from "../../models/AppData";
import { compareRings, type Ring } from "../../models/Ring";
import { toInstantMs } from "../time/localTime";
import { getTriggerInstantMs, parseTriggerId } from "./triggerId";

/** Android allows 500 triggers, and the old and the new ones coexist during a change. */
export const ARMED_TRIGGER_LIMIT = 240;

const sortedIdsCache = new WeakMap<Table<Alarm>, readonly string[]>();

/** Lists the `scheduledIds` of all alarms, soonest first. */
function listPlannedIds({ alarms }: AppData): readonly string[] {
  let ids = sortedIdsCache.get(alarms);
  if (!ids) {
    ids = [...alarms.values()].flatMap((alarm) => alarm.scheduledIds).sort();
    sortedIdsCache.set(alarms, ids);
  }
  return ids;
}

/** Lists the planned triggers that the scheduler is expected to hold. */
export function listExpectedIds(data: AppData): readonly string[] {
  return listPlannedIds(data).slice(0, ARMED_TRIGGER_LIMIT);
}

/** Lists the triggers that were planned for `untilMs` or earlier. */
export function listIdsPlannedUntil(data: AppData, untilMs: number): readonly string[] {
  const ids = listPlannedIds(data);
  const endIndex = ids.findIndex((id) => getTriggerInstantMs(id) > untilMs);
  return endIndex === -1 ? ids : ids.slice(0, endIndex);
}

/**
 * Returns the instant of a planned trigger's local date and time in `timeZone`. It differs from the
 * instant in the id if the zone has changed since the trigger was planned.
 */
export function getDueMs(data: AppData, triggerId: string, timeZone: string): number {
  const { alarmId, epochDay } = parseTriggerId(triggerId);
  return toInstantMs(epochDay, getAlarm(data, alarmId), timeZone);
}

export function resolveRing(data: AppData, triggerId: string, timeZone: string): Ring {
  const alarm = getAlarm(data, parseTriggerId(triggerId).alarmId);
  const group = getGroup(data, alarm.groupId);
  return {
    ...pickAlarmFields(alarm),
    id: triggerId,
    occurrenceMs: getDueMs(data, triggerId, timeZone),
    alarmId: alarm.id,
    alarmCreatedAt: alarm.createdAt,
    groupName: group.name,
    groupSortOrder: group.sortOrder,
  };
}

export function findNextRing(data: AppData, timeZone: string): Ring | null {
  const [firstId] = listPlannedIds(data);
  if (firstId === undefined) return null;
  return listIdsPlannedUntil(data, getTriggerInstantMs(firstId))
    .map((id) => resolveRing(data, id, timeZone))
    .reduce((first, ring) => (compareRings(ring, first) < 0 ? ring : first));
}

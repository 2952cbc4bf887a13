import isEqual from "fast-deep-equal";

import type { Alarm } from "../../models/Alarm";
import {
  type AppData,
  diffTables,
  getAlarm,
  getGroup,
  listGroupAlarms,
  putAlarms,
} from "../../models/AppData";
import type { Group } from "../../models/Group";
import { isFinalRing } from "../../models/Ring";
import type { Moment } from "../time/Moment";
import { getActiveSchedule, listNextOccurrences, type Occurrence } from "../time/occurrence";
import type { Operation } from "./Operation";
import { formatTriggerIdPrefix, parseTriggerId, replaceTriggerSuffix } from "./triggerId";

/** Returns `data` with the expected `scheduledIds` on `alarmIds`. An id that still holds is kept. */
export function planTriggers(
  data: AppData,
  alarmIds: Iterable<string>,
  operation: Operation,
): AppData {
  const changedAlarms: Alarm[] = [];
  for (const alarmId of alarmIds) {
    const alarm = getAlarm(data, alarmId);
    const scheduledIds = listExpectedOccurrences(data, alarm, operation).map((occurrence) => {
      const prefix = formatTriggerIdPrefix(alarmId, occurrence);
      return alarm.scheduledIds.find((id) => id.startsWith(prefix)) ?? prefix + operation.suffix;
    });
    if (!isEqual(scheduledIds, alarm.scheduledIds)) changedAlarms.push({ ...alarm, scheduledIds });
  }
  return putAlarms(data, changedAlarms);
}

/** Like `planTriggers`, but keeps no id, because the payload of the triggers may have changed. */
export function planFreshTriggers(
  data: AppData,
  alarmIds: ReadonlySet<string>,
  operation: Operation,
): AppData {
  const unscheduledAlarms = [...alarmIds]
    .map((alarmId) => getAlarm(data, alarmId))
    .filter((alarm) => alarm.scheduledIds.length > 0)
    .map((alarm) => ({ ...alarm, scheduledIds: [] }));
  return planTriggers(putAlarms(data, unscheduledAlarms), alarmIds, operation);
}

/** Returns `data` with `suffix` on each of `triggerIds`. */
export function renewTriggerIds(data: AppData, triggerIds: string[], suffix: string): AppData {
  const alarmIds = new Set(triggerIds.map((id) => parseTriggerId(id).alarmId));
  const renewedAlarms = [...alarmIds].map((alarmId) => {
    const alarm = getAlarm(data, alarmId);
    const scheduledIds = alarm.scheduledIds.map((id) =>
      triggerIds.includes(id) ? replaceTriggerSuffix(id, suffix) : id,
    );
    return { ...alarm, scheduledIds };
  });
  return putAlarms(data, renewedAlarms);
}

/** Lists the alarms of `next` whose triggers may differ from those in `previous`. */
export function listAffectedAlarmIds(previous: AppData, next: AppData): Set<string> {
  const changedAlarms = diffTables(previous.alarms, next.alarms).changedRows;
  const alarmsOfChangedGroups = diffTables(previous.groups, next.groups)
    .changedRows.filter((group) => affectsTriggers(previous.groups.get(group.id), group))
    .flatMap((group) => listGroupAlarms(next, group.id));
  return new Set([...changedAlarms, ...alarmsOfChangedGroups].map((alarm) => alarm.id));
}

/** The name counts because notifications show it. */
function affectsTriggers(previous: Group | undefined, next: Group): boolean {
  return (
    previous?.enabled !== next.enabled ||
    previous.resumeDay !== next.resumeDay ||
    previous.name !== next.name
  );
}

function listExpectedOccurrences(data: AppData, alarm: Alarm, moment: Moment): Occurrence[] {
  const schedule = getActiveSchedule(alarm, getGroup(data, alarm.groupId));
  if (!schedule) return [];
  for (const ring of data.pendingRings.values()) {
    if (isFinalRing(ring, alarm)) return [];
  }
  return listNextOccurrences(schedule, moment.nowMs, moment.timeZone);
}

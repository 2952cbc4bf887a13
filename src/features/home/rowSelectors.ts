import type { Getter } from "jotai";

import { alarmTableAtom, groupTableAtom, reconciledMomentAtom } from "../../atoms/snapshotAtoms";
import { i18n } from "../../core/i18n/i18n";
import { formatDay } from "../../core/time/format";
import { toInstantMs } from "../../core/time/localTime";
import type { Alarm } from "../../models/Alarm";
import type { Group } from "../../models/Group";
import { alarmsByGroupAtom } from "./homeItems";

// A row can outlive its data for one render, so each selector accepts an unknown id.

export function selectGroup(get: Getter, groupId: string): Group | undefined {
  return get(groupTableAtom).get(groupId);
}

export function selectActiveAlarmCount(get: Getter, groupId: string): number {
  if (!selectGroup(get, groupId)?.enabled) return 0;
  return (get(alarmsByGroupAtom).get(groupId) ?? []).filter((alarm) => alarm.enabled).length;
}

export function selectAlarm(get: Getter, alarmId: string): Alarm | undefined {
  return get(alarmTableAtom).get(alarmId);
}

export function selectIsAlarmGroupOn(get: Getter, alarmId: string): boolean {
  const alarm = selectAlarm(get, alarmId);
  return alarm !== undefined && selectGroup(get, alarm.groupId)?.enabled === true;
}

/** "Skips Wed", or null if no skipped occurrence is still ahead. */
export function selectSkipsText(get: Getter, alarmId: string): string | null {
  const alarm = selectAlarm(get, alarmId);
  if (!alarm?.skippedDays.length) return null;
  const moment = get(reconciledMomentAtom);
  const days = alarm.skippedDays
    .filter((epochDay) => toInstantMs(epochDay, alarm, moment.timeZone) > moment.nowMs)
    .map((epochDay) => formatDay(epochDay, moment));
  return days.length > 0 ? i18n.t("home.row.skips", { days: days.join(", ") }) : null;
}

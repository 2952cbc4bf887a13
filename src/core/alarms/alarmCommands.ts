import {
  addMinutesToTime,
  type Alarm,
  ALARM_COUNT_LIMIT,
  type AlarmFields,
  COPY_OFFSET_MINUTES,
  parseLabel,
  pickAlarmFields,
} from "../../models/Alarm";
import { type AppData, deleteRows, getAlarm, getGroup, putAlarms } from "../../models/AppData";
import { ValidationError } from "../../models/ValidationError";
import { type Moment, toIsoString } from "../time/Moment";
import { updateGroup } from "./groupCommands";

export interface AlarmInput extends AlarmFields {
  /** Null for a new alarm. */
  readonly id: string | null;
  readonly groupId: string;
}

/** Stores `input` under `alarmId`, switches the alarm on and expands its group to show it. */
export function saveAlarm(
  data: AppData,
  alarmId: string,
  input: AlarmInput,
  moment: Moment,
): AppData {
  const group = getGroup(data, input.groupId);
  const fields = { ...pickAlarmFields(input), label: parseLabel(input.label), groupId: group.id };
  const saved =
    input.id === null
      ? insertAlarm(data, alarmId, fields, moment)
      : updateAlarm(data, alarmId, { ...fields, enabled: true }, moment);
  const expanded = group.collapsed ? updateGroup(saved, group.id, { collapsed: false }) : saved;
  return { ...expanded, settings: { ...data.settings, lastGroupId: group.id } };
}

export function copyAlarm(data: AppData, alarmId: string, copyId: string, moment: Moment): AppData {
  const alarm = getAlarm(data, alarmId);
  const time = addMinutesToTime(alarm, COPY_OFFSET_MINUTES);
  const fields = { ...pickAlarmFields(alarm), ...time, groupId: alarm.groupId };
  return insertAlarm(data, copyId, fields, moment);
}

export function updateAlarm(
  data: AppData,
  alarmId: string,
  changes: Partial<Alarm>,
  moment: Moment,
): AppData {
  const alarm = { ...getAlarm(data, alarmId), ...changes, updatedAt: toIsoString(moment) };
  return putAlarms(data, [alarm]);
}

export function deleteAlarm(data: AppData, alarmId: string): AppData {
  return { ...data, alarms: deleteRows(data.alarms, [alarmId]) };
}

function insertAlarm(
  data: AppData,
  id: string,
  fields: AlarmFields & Pick<Alarm, "groupId">,
  moment: Moment,
): AppData {
  if (data.alarms.size >= ALARM_COUNT_LIMIT) {
    throw new ValidationError("alarmLimit", `alarm count is at its limit of ${ALARM_COUNT_LIMIT}`);
  }
  const createdAt = toIsoString(moment);
  return putAlarms(data, [
    { ...fields, id, enabled: true, scheduledIds: [], createdAt, updatedAt: createdAt },
  ]);
}

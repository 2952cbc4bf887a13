import {
  addMinutesToTime,
  type Alarm,
  ALARM_COUNT_LIMIT,
  type AlarmFields,
  COPY_OFFSET_MINUTES,
  hasSameSchedule,
  parseLabel,
  pickAlarmFields,
} from "../../models/Alarm";
import { type AppData, deleteRows, getAlarm, getGroup, putAlarms } from "../../models/AppData";
import type { EpochDay } from "../../models/EpochDay";
import { NO_REPEAT } from "../../models/RepeatDays";
import { ValidationError } from "../../models/ValidationError";
import { type Moment, toIsoString } from "../time/Moment";
import { updateGroup } from "./groupCommands";

export interface AlarmInput extends AlarmFields {
  /** Null for a new alarm. */
  readonly id: string | null;
  readonly groupId: string;
}

type SavedFields = Omit<AlarmInput, "id">;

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
      : replaceAlarmFields(data, alarmId, fields, moment);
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

/** Skips or restores the occurrence on `epochDay` of each repeating alarm in `alarmIds`. */
export function setDaySkipped(
  data: AppData,
  alarmIds: readonly string[],
  epochDay: EpochDay,
  isSkipped: boolean,
  moment: Moment,
): AppData {
  const updatedAt = toIsoString(moment);
  const alarms = alarmIds
    .map((alarmId) => getAlarm(data, alarmId))
    .filter((alarm) => alarm.repeatDays !== NO_REPEAT)
    .map((alarm) => {
      const otherDays = alarm.skippedDays.filter((day) => day !== epochDay);
      const skippedDays = isSkipped ? [...otherDays, epochDay].sort((a, b) => a - b) : otherDays;
      return { ...alarm, skippedDays, updatedAt };
    });
  return putAlarms(data, alarms);
}

export function deleteAlarm(data: AppData, alarmId: string): AppData {
  return { ...data, alarms: deleteRows(data.alarms, [alarmId]) };
}

/** Returns the skips that `alarm` keeps when it is saved with `fields`. */
export function getRetainedSkips(alarm: Alarm, fields: AlarmFields): readonly EpochDay[] {
  return hasSameSchedule(alarm, fields) ? alarm.skippedDays : [];
}

function replaceAlarmFields(
  data: AppData,
  id: string,
  fields: SavedFields,
  moment: Moment,
): AppData {
  const skippedDays = getRetainedSkips(getAlarm(data, id), fields);
  return updateAlarm(data, id, { ...fields, enabled: true, skippedDays }, moment);
}

function insertAlarm(data: AppData, id: string, fields: SavedFields, moment: Moment): AppData {
  if (data.alarms.size >= ALARM_COUNT_LIMIT) {
    throw new ValidationError("alarmLimit", `alarm count is at its limit of ${ALARM_COUNT_LIMIT}`);
  }
  const createdAt = toIsoString(moment);
  return putAlarms(data, [
    {
      ...fields,
      id,
      enabled: true,
      skippedDays: [],
      scheduledIds: [],
      createdAt,
      updatedAt: createdAt,
    },
  ]);
}

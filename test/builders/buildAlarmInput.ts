import type { AlarmInput } from "../../src/core/alarms/alarmCommands";
import { DEFAULT_ALARM_FIELDS } from "../../src/models/Alarm";

/** By default a new one-time alarm at 07:00 in the group of `buildGroup`. */
export function buildAlarmInput(overrides: Partial<AlarmInput> = {}): AlarmInput {
  return { ...DEFAULT_ALARM_FIELDS, id: null, groupId: "group-1", ...overrides };
}

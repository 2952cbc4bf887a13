import { type Alarm, DEFAULT_ALARM_FIELDS } from "../../src/models/Alarm";

/** By default an enabled one-time alarm at 07:00 in the group of `buildGroup`. */
export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    ...DEFAULT_ALARM_FIELDS,
    id: "alarm-1",
    groupId: "group-1",
    enabled: true,
    scheduledIds: [],
    skippedDays: [],
    createdAt: "2027-01-01T00:00:00.000Z",
    updatedAt: "2027-01-01T00:00:00.000Z",
    ...overrides,
  };
}

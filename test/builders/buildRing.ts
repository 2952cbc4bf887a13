import { DEFAULT_ALARM_FIELDS } from "../../src/models/Alarm";
import type { Ring } from "../../src/models/Ring";

/** By default the occurrence of `buildAlarm` on Tuesday 2027-01-12 in UTC. */
export function buildRing(overrides: Partial<Ring> = {}): Ring {
  return {
    ...DEFAULT_ALARM_FIELDS,
    id: "ring-1",
    occurrenceMs: Date.parse("2027-01-12T07:00:00Z"),
    alarmId: "alarm-1",
    alarmCreatedAt: "2027-01-01T00:00:00.000Z",
    groupName: "Work",
    groupSortOrder: 0,
    ...overrides,
  };
}

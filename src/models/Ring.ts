import { type Alarm, type AlarmFields, hasSameSchedule } from "./Alarm";
import { NO_REPEAT } from "./RepeatDays";
import { compareIsoStrings } from "./text";

/**
 * One occurrence of an alarm, with a copy of everything that ringing needs. It is both the payload
 * of a trigger and an entry of the ring queue, so it rings without the Alarm and Group tables.
 */
export interface Ring extends AlarmFields {
  /** The id of the trigger and of its notification. */
  readonly id: string;
  readonly occurrenceMs: number;
  readonly alarmId: string;
  readonly alarmCreatedAt: string;
  readonly groupName: string;
  readonly groupSortOrder: number;
}

/** Orders by time, then by group order, then by the alarm's creation time. */
export function compareRings(left: Ring, right: Ring): number {
  return (
    left.occurrenceMs - right.occurrenceMs ||
    left.groupSortOrder - right.groupSortOrder ||
    compareIsoStrings(left.alarmCreatedAt, right.alarmCreatedAt)
  );
}

/** One occurrence can have several ids: each rescheduling gives its trigger a new one. */
export function includesOccurrence(rings: readonly Ring[], ring: Ring): boolean {
  return rings.some(
    ({ id, alarmId, occurrenceMs }) =>
      id === ring.id || (alarmId === ring.alarmId && occurrenceMs === ring.occurrenceMs),
  );
}

/** True if `alarm` is a one-time alarm that has not been rescheduled since `ring` fired. */
export function isFinalRing(ring: Ring, alarm: Alarm): boolean {
  return ring.alarmId === alarm.id && ring.repeatDays === NO_REPEAT && hasSameSchedule(ring, alarm);
}

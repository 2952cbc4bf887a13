import type { EpochDay } from "./EpochDay";
import { NO_REPEAT, type RepeatDays } from "./RepeatDays";
import { countCodePoints, normalizeText } from "./text";
import { ValidationError } from "./ValidationError";

export const DISMISS_METHODS = ["slide", "math", "tap", "hold"] as const;
export type DismissMethod = (typeof DISMISS_METHODS)[number];

export interface TimeOfDay {
  /** 0–23. */
  readonly hour: number;
  /** 0–59. */
  readonly minute: number;
}

/** The fields that the user sets in the editor, apart from the group. */
export interface AlarmFields extends TimeOfDay {
  readonly repeatDays: RepeatDays;
  readonly label: string | null;
  readonly dismissMethod: DismissMethod;
  readonly ringtoneId: number;
  readonly volume: number;
  readonly vibrate: boolean;
}

export interface Alarm extends AlarmFields {
  readonly id: string;
  readonly groupId: string;
  readonly enabled: boolean;
  /** The dates on which a repeating alarm does not ring, in ascending order. */
  readonly skippedDays: readonly EpochDay[];
  /** The ids of the planned triggers, soonest first. */
  readonly scheduledIds: readonly string[];
  readonly createdAt: string;
  readonly updatedAt: string;
}

export const LABEL_MAX_LENGTH = 40;
export const ALARM_COUNT_LIMIT = 1000;
export const MIN_VOLUME = 1;
export const MAX_VOLUME = 10;
export const COPY_OFFSET_MINUTES = 10;

export const DEFAULT_ALARM_FIELDS: AlarmFields = {
  hour: 7,
  minute: 0,
  repeatDays: NO_REPEAT,
  label: null,
  dismissMethod: "slide",
  ringtoneId: 1,
  volume: 7,
  vibrate: true,
};

/** Returns the AlarmFields of `source`, without its other properties. */
export function pickAlarmFields(source: AlarmFields): AlarmFields {
  const { hour, minute, repeatDays, label, dismissMethod, ringtoneId, volume, vibrate } = source;
  return { hour, minute, repeatDays, label, dismissMethod, ringtoneId, volume, vibrate };
}

/** Returns the normalized `input`, or null if it is blank. Throws a ValidationError if too long. */
export function parseLabel(input: string | null): string | null {
  const label = normalizeText(input ?? "");
  const length = countCodePoints(label);
  if (length > LABEL_MAX_LENGTH) {
    throw new ValidationError(
      "labelTooLong",
      `label has ${length} code points; the limit is ${LABEL_MAX_LENGTH}`,
    );
  }
  return length === 0 ? null : label;
}

export function getMinuteOfDay({ hour, minute }: TimeOfDay): number {
  return hour * 60 + minute;
}

export function hasSameSchedule(left: AlarmFields, right: AlarmFields): boolean {
  return left.repeatDays === right.repeatDays && getMinuteOfDay(left) === getMinuteOfDay(right);
}

/** Adds `minuteCount` (not negative) to `time`, wrapping at midnight. */
export function addMinutesToTime(time: TimeOfDay, minuteCount: number): TimeOfDay {
  const minuteOfDay = getMinuteOfDay(time) + minuteCount;
  return { hour: Math.floor(minuteOfDay / 60) % 24, minute: minuteOfDay % 60 };
}

import { padTwoDigits, toTwelveHour } from "../../core/time/format";
import type { TimeOfDay } from "../../models/Alarm";

export type DayPeriod = "am" | "pm";

/** The time as it stands in the editor's fields. */
export interface TypedTime {
  readonly hourText: string;
  readonly minuteText: string;
  /** Null on a 24-hour phone. */
  readonly period: DayPeriod | null;
}

export function toTypedTime({ hour, minute }: TimeOfDay, is24Hour: boolean): TypedTime {
  const period = hour < 12 ? "am" : "pm";
  return {
    hourText: padTwoDigits(is24Hour ? hour : toTwelveHour(hour)),
    minuteText: padTwoDigits(minute),
    period: is24Hour ? null : period,
  };
}

/** Returns 0–23, or null if the text is not an hour in the field's format. */
export function parseHour({ hourText, period }: TypedTime): number | null {
  if (period === null) return parseInteger(hourText, 0, 23);
  const hour = parseInteger(hourText, 1, 12);
  return hour === null ? null : (hour % 12) + (period === "pm" ? 12 : 0);
}

export function parseMinute({ minuteText }: TypedTime): number | null {
  return parseInteger(minuteText, 0, 59);
}

export function parseTypedTime(typedTime: TypedTime): TimeOfDay | null {
  const hour = parseHour(typedTime);
  const minute = parseMinute(typedTime);
  return hour === null || minute === null ? null : { hour, minute };
}

/**
 * Splits a whole time that was typed or pasted into the hour field, such as "7:30" or "07.30".
 * `minuteText` is empty after "7:", and undefined if `text` has no separator.
 */
export function splitHourInput(text: string): { hourText: string; minuteText?: string } {
  const [, hourText, minuteText] =
    /^\s*(\d{1,2})\s*[:.,h ](.*)$/.exec(text.normalize("NFKC")) ?? [];
  return hourText === undefined ? { hourText: text } : { hourText, minuteText: minuteText?.trim() };
}

function parseInteger(text: string, min: number, max: number): number | null {
  const digits = text.normalize("NFKC").trim();
  if (!/^\d{1,2}$/.test(digits)) return null;
  const value = Number(digits);
  return value >= min && value <= max ? value : null;
}

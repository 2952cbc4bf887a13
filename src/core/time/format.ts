import { format } from "date-fns/format";

import type { TimeOfDay } from "../../models/Alarm";
import { DAYS_PER_WEEK, type EpochDay } from "../../models/EpochDay";
import { i18n } from "../i18n/i18n";
import { toLocalDateTime } from "./localTime";
import { getToday, type Moment } from "./Moment";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "./units";

export interface TimeParts {
  /** "06:30", or "6:30" on a 12-hour phone. */
  readonly digits: string;
  /** "AM" or "PM" on a 12-hour phone. */
  readonly period: string | null;
}

/** The keys of `time.datePatterns`, whose values are date-fns patterns. */
type DateStyle = "weekday" | "weekdayInitial" | "weekdayLong" | "dayOfMonth" | "short" | "long";

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

export function toTwelveHour(hour: number): number {
  return hour % 12 || 12;
}

export function formatTimeParts({ hour, minute }: TimeOfDay, is24Hour: boolean): TimeParts {
  return {
    digits: `${is24Hour ? padTwoDigits(hour) : toTwelveHour(hour)}:${padTwoDigits(minute)}`,
    period: is24Hour ? null : i18n.t(hour < 12 ? "time.am" : "time.pm"),
  };
}

export function formatTimeOfDay(time: TimeOfDay, is24Hour: boolean): string {
  const { digits, period } = formatTimeParts(time, is24Hour);
  return period === null ? digits : `${digits} ${period}`;
}

/** Returns noon of `epochDay` in the process's zone, for libraries that use local getters. */
export function toCalendarDate(epochDay: EpochDay): Date {
  return new Date(1970, 0, 1 + epochDay, 12);
}

/** The inverse of `toCalendarDate`, for any time of that day. */
export function fromCalendarDate(date: Date): EpochDay {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

export function formatDate(epochDay: EpochDay, style: DateStyle): string {
  return format(toCalendarDate(epochDay), i18n.t(`time.datePatterns.${style}`));
}

/** True if a weekday alone would be read as a date in the coming week. */
export function isWeekdayAmbiguous(epochDay: EpochDay, moment: Moment): boolean {
  return epochDay - getToday(moment) >= DAYS_PER_WEEK;
}

/** "Tue", or "Tue 19 Jan" if the weekday alone is ambiguous. */
export function formatDay(epochDay: EpochDay, moment: Moment): string {
  return formatDate(epochDay, isWeekdayAmbiguous(epochDay, moment) ? "short" : "weekday");
}

/** "Tue 06:30", or "Tue 19 Jan, 06:30" if `needsDate` or the weekday alone is ambiguous. */
export function formatOccurrence(
  instantMs: number,
  moment: Moment,
  is24Hour: boolean,
  needsDate: boolean,
): string {
  const local = toLocalDateTime(instantMs, moment.timeZone);
  const time = formatTimeOfDay(local, is24Hour);
  return needsDate || isWeekdayAmbiguous(local.epochDay, moment)
    ? i18n.t("time.dateAndTime", { date: formatDate(local.epochDay, "short"), time })
    : i18n.t("time.weekdayAndTime", { weekday: formatDate(local.epochDay, "weekday"), time });
}

/** Rounds down: "in 3 d 7 h 12 m", "in 2 h 0 m", "in 12 m", "in 45 s". */
export function formatCountdown(remainingMs: number): string {
  const days = Math.floor(remainingMs / DAY_MS);
  const hours = Math.floor((remainingMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((remainingMs % HOUR_MS) / MINUTE_MS);
  if (days > 0) return i18n.t("time.countdown.days", { days, hours, minutes });
  if (hours > 0) return i18n.t("time.countdown.hours", { hours, minutes });
  if (minutes > 0) return i18n.t("time.countdown.minutes", { minutes });
  const seconds = Math.max(0, Math.floor(remainingMs / SECOND_MS));
  return i18n.t("time.countdown.seconds", { seconds });
}

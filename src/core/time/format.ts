import { format } from "date-fns/format";

import type { TimeOfDay } from "../../models/Alarm";
import type { EpochDay } from "../../models/EpochDay";
import { i18n } from "../i18n/i18n";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "./units";

export interface TimeParts {
  /** "06:30", or "6:30" on a 12-hour phone. */
  readonly digits: string;
  /** "AM" or "PM" on a 12-hour phone. */
  readonly period: string | null;
}

/** The keys of `time.datePatterns`, whose values are date-fns patterns. */
type DateStyle = "weekday" | "weekdayLong" | "dayOfMonth" | "short" | "long";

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

export function formatDate(epochDay: EpochDay, style: DateStyle): string {
  return format(toCalendarDate(epochDay), i18n.t(`time.datePatterns.${style}`));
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

import { Temporal } from "@js-temporal/polyfill";

/* The model's calendar. It uses Temporal and nothing from src/core/time. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface ClockReading {
  readonly nowMs: number;
  readonly timeZone: string;
}

const instantCache = new Map<string, number>();

export function getInstantMs(epochDay: number, hour: number, minute: number, timeZone: string) {
  const key = `${timeZone} ${epochDay} ${hour} ${minute}`;
  let instantMs = instantCache.get(key);
  if (instantMs === undefined) {
    instantMs = new Temporal.PlainDateTime(1970, 1, 1, hour, minute)
      .add({ days: epochDay })
      .toZonedDateTime(timeZone, { disambiguation: "compatible" }).epochMilliseconds;
    instantCache.set(key, instantMs);
  }
  return instantMs;
}

export function getLocalDay({ nowMs, timeZone }: ClockReading): number {
  let epochDay = Math.floor(nowMs / DAY_MS) + 1;
  while (getInstantMs(epochDay, 0, 0, timeZone) > nowMs) epochDay -= 1;
  return epochDay;
}

/** Monday is 1 and Sunday is 64. */
export function getWeekdayBit(epochDay: number): number {
  return 2 ** ((new Date(epochDay * DAY_MS).getUTCDay() + 6) % 7);
}

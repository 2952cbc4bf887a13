import { tzOffset } from "@date-fns/tz/tzOffset";

import { getMinuteOfDay, type TimeOfDay } from "../../models/Alarm";
import type { EpochDay } from "../../models/EpochDay";
import { DAY_MS, MINUTE_MS } from "./units";

export interface LocalDateTime extends TimeOfDay {
  readonly epochDay: EpochDay;
}

/** A zone's UTC offsets from the day before a date to the day after it. */
interface DayOffsets {
  readonly beforeMs: number;
  readonly afterMs: number;
  /** The instant at which the offset changes, or Infinity. */
  readonly transitionMs: number;
}

export const MIDNIGHT: TimeOfDay = { hour: 0, minute: 0 };

/** `tzOffset` calls Intl, which crosses JNI on Android, so each zone and date is computed once. */
const offsetCache = new Map<string, Map<EpochDay, DayOffsets>>();

export function toLocalDateTime(instantMs: number, timeZone: string): LocalDateTime {
  const offsets = getDayOffsets(Math.floor(instantMs / DAY_MS), timeZone);
  const wallMs =
    instantMs + (instantMs < offsets.transitionMs ? offsets.beforeMs : offsets.afterMs);
  const epochDay = Math.floor(wallMs / DAY_MS);
  const minuteOfDay = Math.floor((wallMs - epochDay * DAY_MS) / MINUTE_MS);
  return { epochDay, hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}

/**
 * Returns the instant of `time` on `epochDay`. A time that an offset change removes moves forward
 * by the length of the gap; a time that occurs twice resolves to the first.
 */
export function toInstantMs(epochDay: EpochDay, time: TimeOfDay, timeZone: string): number {
  const { beforeMs, afterMs, transitionMs } = getDayOffsets(epochDay, timeZone);
  const wallMs = epochDay * DAY_MS + getMinuteOfDay(time) * MINUTE_MS;
  return wallMs - (wallMs < transitionMs + Math.max(beforeMs, afterMs) ? beforeMs : afterMs);
}

function getDayOffsets(epochDay: EpochDay, timeZone: string): DayOffsets {
  let zoneCache = offsetCache.get(timeZone);
  if (!zoneCache) {
    zoneCache = new Map();
    offsetCache.set(timeZone, zoneCache);
  }
  let offsets = zoneCache.get(epochDay);
  if (!offsets) {
    offsets = computeDayOffsets(epochDay, timeZone);
    zoneCache.set(epochDay, offsets);
  }
  return offsets;
}

/** Finds the transition by binary search. No zone changes its offset twice within three days. */
function computeDayOffsets(epochDay: EpochDay, timeZone: string): DayOffsets {
  let lowMs = (epochDay - 1) * DAY_MS;
  let highMs = (epochDay + 2) * DAY_MS;
  const beforeMs = readOffsetMs(lowMs, timeZone);
  const afterMs = readOffsetMs(highMs, timeZone);
  if (beforeMs === afterMs) return { beforeMs, afterMs, transitionMs: Infinity };

  while (highMs - lowMs > MINUTE_MS) {
    const middleMs = Math.floor((lowMs + highMs) / 2 / MINUTE_MS) * MINUTE_MS;
    if (readOffsetMs(middleMs, timeZone) === beforeMs) lowMs = middleMs;
    else highMs = middleMs;
  }
  return { beforeMs, afterMs, transitionMs: highMs };
}

function readOffsetMs(instantMs: number, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, new Date(instantMs));
  if (Number.isNaN(offsetMinutes)) {
    throw new RangeError(`timeZone "${timeZone}" has no UTC offset at instantMs ${instantMs}`);
  }
  return offsetMinutes * MINUTE_MS;
}

import type { Occurrence } from "../time/occurrence";

/*
 * A trigger id is "<instantMs>_<epochDay>_<alarmId>_<suffix>". The instant is zero-padded, so ids
 * sort by time. The suffix is unique to one operation, because Notifee can lose a trigger whose id
 * has just fired or been cancelled.
 */

const SEPARATOR = "_";
const INSTANT_DIGIT_COUNT = 14;
const SUFFIX_LENGTH = 8;
const SUFFIX_RADIX = 36;

interface TriggerIdParts extends Occurrence {
  readonly alarmId: string;
}

/** Returns the id of the occurrence without its suffix. */
export function formatTriggerIdPrefix(alarmId: string, occurrence: Occurrence): string {
  const instant = String(occurrence.instantMs).padStart(INSTANT_DIGIT_COUNT, "0");
  return instant + SEPARATOR + occurrence.epochDay + SEPARATOR + alarmId + SEPARATOR;
}

export function parseTriggerId(triggerId: string): TriggerIdParts {
  const [instant, epochDay, alarmId] = triggerId.split(SEPARATOR);
  if (alarmId === undefined) throw new SyntaxError(`triggerId "${triggerId}" has no alarm id`);
  return { instantMs: Number(instant), epochDay: Number(epochDay), alarmId };
}

export function getTriggerInstantMs(triggerId: string): number {
  return Number(triggerId.slice(0, INSTANT_DIGIT_COUNT));
}

/** Converts a random `fraction` in [0, 1) to a suffix of fixed length. */
export function createTriggerSuffix(fraction: number): string {
  const value = Math.floor(fraction * SUFFIX_RADIX ** SUFFIX_LENGTH);
  return value.toString(SUFFIX_RADIX).padStart(SUFFIX_LENGTH, "0");
}

export function replaceTriggerSuffix(triggerId: string, suffix: string): string {
  return triggerId.slice(0, triggerId.lastIndexOf(SEPARATOR) + 1) + suffix;
}

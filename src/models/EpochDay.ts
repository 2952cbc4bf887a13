/** A local calendar date, as the number of days since 1970-01-01. It has no time zone. */
export type EpochDay = number;

export const DAYS_PER_WEEK = 7;

/** The weekday index of 1970-01-01, a Thursday. */
const EPOCH_WEEKDAY_INDEX = 3;

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(epochDay: EpochDay): number {
  return (((epochDay + EPOCH_WEEKDAY_INDEX) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

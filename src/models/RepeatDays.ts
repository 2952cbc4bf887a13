/** A bitmask of weekdays: Monday is 1 and Sunday is 64. */
export type RepeatDays = number;

export const NO_REPEAT: RepeatDays = 0;
export const EVERY_DAY: RepeatDays = 0b111_1111;

/** Monday is 0 and Sunday is 6. */
export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6] as const;

export function hasWeekday(repeatDays: RepeatDays, weekdayIndex: number): boolean {
  return (repeatDays & (1 << weekdayIndex)) !== 0;
}

export function toggleWeekday(repeatDays: RepeatDays, weekdayIndex: number): RepeatDays {
  return repeatDays ^ (1 << weekdayIndex);
}

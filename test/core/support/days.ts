import type { EpochDay } from "../../../src/models/EpochDay";

export const MONDAY = 1;
export const TUESDAY = 2;
export const WEDNESDAY = 4;
export const MONDAY_TO_FRIDAY = 31;

/** `date` is in the form "2027-01-18". */
export function toEpochDay(date: string): EpochDay {
  return Date.parse(date) / 86_400_000;
}

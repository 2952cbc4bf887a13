import { DAY_MS } from "../../src/core/time/units";
import type { EpochDay } from "../../src/models/EpochDay";

export const MONDAY = 0b000_0001;
export const TUESDAY = 0b000_0010;
export const WEDNESDAY = 0b000_0100;
export const MONDAY_TO_FRIDAY = 0b001_1111;

/** `date` is an ISO 8601 date such as "2027-01-18". */
export function parseEpochDay(date: string): EpochDay {
  return Date.parse(date) / DAY_MS;
}

import type { EpochDay } from "../../models/EpochDay";
import { toLocalDateTime } from "./localTime";

/** One reading of the clock. Every rule in an operation uses the same one. */
export interface Moment {
  readonly nowMs: number;
  readonly timeZone: string;
}

export function getToday({ nowMs, timeZone }: Moment): EpochDay {
  return toLocalDateTime(nowMs, timeZone).epochDay;
}

export function toIsoString({ nowMs }: Moment): string {
  return new Date(nowMs).toISOString();
}

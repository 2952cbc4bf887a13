import type { WeekDay, WeekEntry } from "../../core/alarms/weekAhead";
import { NO_REPEAT } from "../../models/RepeatDays";

/** One line of the week. A day without alarms has one line with no entry. */
export interface WeekItem {
  readonly key: string;
  readonly day: WeekDay;
  readonly entry: WeekEntry | undefined;
  readonly indexInDay: number;
}

export function listWeekItems(days: readonly WeekDay[]): WeekItem[] {
  return days.flatMap((day) => {
    const entries = day.entries.length > 0 ? day.entries : [undefined];
    return entries.map((entry, indexInDay) => ({
      key: `${entry?.epochDay ?? day.epochDay}:${entry?.alarm.id ?? ""}`,
      day,
      entry,
      indexInDay,
    }));
  });
}

/** A one-time alarm is switched off instead. */
export function isSkippable({ alarm }: WeekEntry): boolean {
  return alarm.repeatDays !== NO_REPEAT;
}

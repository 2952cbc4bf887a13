import type { WeekDay, WeekEntry } from "../../core/alarms/weekAhead";
import type { EpochDay } from "../../models/EpochDay";
import { NO_REPEAT } from "../../models/RepeatDays";

/**
 * One line of the week. A day without alarms has one line with no entry. It holds only what the
 * line shows, so that a skip leaves the items of other alarms equal.
 */
export interface WeekItem {
  readonly key: string;
  readonly epochDay: EpochDay;
  readonly entry: WeekEntry | undefined;
  readonly isDayStart: boolean;
  readonly isDayEnd: boolean;
  /** The entries that "Skip day" changes. Null except on the second line of a day. */
  readonly skippableEntries: readonly WeekEntry[] | null;
}

export function listWeekItems(days: readonly WeekDay[]): WeekItem[] {
  return days.flatMap((day) => {
    const entries = day.entries.length > 0 ? day.entries : [undefined];
    return entries.map((entry, indexInDay) => ({
      key: `${entry?.epochDay ?? day.epochDay}:${entry?.alarm.id ?? ""}`,
      epochDay: day.epochDay,
      entry,
      isDayStart: indexInDay === 0,
      isDayEnd: indexInDay === entries.length - 1,
      skippableEntries: indexInDay === 1 ? day.entries.filter(isSkippable) : null,
    }));
  });
}

/** A one-time alarm is switched off instead. */
export function isSkippable({ alarm }: WeekEntry): boolean {
  return alarm.repeatDays !== NO_REPEAT;
}

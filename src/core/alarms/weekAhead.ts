import type { Alarm } from "../../models/Alarm";
import { type AppData, getGroup } from "../../models/AppData";
import { DAYS_PER_WEEK, type EpochDay, getWeekdayIndex } from "../../models/EpochDay";
import type { Group } from "../../models/Group";
import { NO_REPEAT, toggleWeekday } from "../../models/RepeatDays";
import { compareIsoStrings } from "../../models/text";
import { getToday, type Moment } from "../time/Moment";
import {
  getActiveSchedule,
  listNextOccurrences,
  type Occurrence,
  type Schedule,
} from "../time/occurrence";

export interface WeekEntry extends Occurrence {
  readonly alarm: Alarm;
  readonly group: Group;
  readonly isSkipped: boolean;
}

export interface WeekDay {
  readonly epochDay: EpochDay;
  /** In ringing order. */
  readonly entries: readonly WeekEntry[];
}

/** Lists today and the next seven days, with the occurrences that are still ahead. */
export function listWeekAhead(data: Pick<AppData, "groups" | "alarms">, moment: Moment): WeekDay[] {
  const today = getToday(moment);
  const days = Array.from({ length: DAYS_PER_WEEK + 1 }, (_, dayIndex) => ({
    epochDay: today + dayIndex,
    entries: [] as WeekEntry[],
  }));
  // Each day's sort is stable, so this order breaks its ties.
  const alarms = [...data.alarms.values()].sort((a, b) =>
    compareIsoStrings(a.createdAt, b.createdAt),
  );

  for (const alarm of alarms) {
    const group = getGroup(data, alarm.groupId);
    const schedule = getActiveSchedule(alarm, group);
    if (!schedule) continue;
    const occurrences = listWeekOccurrences({ ...schedule, skippedDays: [] }, moment, today);
    for (const { epochDay, instantMs } of occurrences) {
      const isSkipped = alarm.skippedDays.includes(epochDay);
      const day = days[Math.max(0, epochDay - today)];
      day?.entries.push({ epochDay, instantMs, alarm, group, isSkipped });
    }
  }
  days.forEach(({ entries }) =>
    entries.sort((a, b) => a.instantMs - b.instantMs || a.group.sortOrder - b.group.sortOrder),
  );
  return days;
}

/** Eight days hold today's weekday twice, so an occurrence today is followed by its repeat. */
function listWeekOccurrences(schedule: Schedule, moment: Moment, today: EpochDay): Occurrence[] {
  const occurrences = listNextOccurrences(schedule, moment.nowMs, moment.timeZone);
  if (schedule.repeatDays === NO_REPEAT) return occurrences;
  const repeats = occurrences
    .filter(({ epochDay }) => epochDay <= today)
    .flatMap(({ epochDay, instantMs }) => {
      const repeatDays = toggleWeekday(NO_REPEAT, getWeekdayIndex(epochDay));
      return listNextOccurrences({ ...schedule, repeatDays }, instantMs, moment.timeZone);
    });
  return [...occurrences, ...repeats];
}

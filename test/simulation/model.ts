import { type ClockReading, getInstantMs, getLocalDay, getWeekdayBit } from "./calendar";

/* What the user has set up, and when it should ring. It has no triggers and no storage. */

export interface ModelGroup {
  id: string;
  name: string;
  enabled: boolean;
  resumeDay: number | null;
}

export interface ModelFields {
  hour: number;
  minute: number;
  repeatDays: number;
  volume: number;
}

export interface ModelAlarm extends ModelFields {
  id: string;
  groupId: string;
  enabled: boolean;
  skippedDays: number[];
}

export interface Model {
  /** In display order. */
  groups: ModelGroup[];
  alarms: ModelAlarm[];
}

export interface ModelOccurrence extends ModelFields {
  readonly alarmId: string;
  readonly epochDay: number;
  readonly dueMs: number;
}

export function hasSameTimeAndDays(left: ModelFields, right: ModelFields): boolean {
  return (
    left.hour === right.hour && left.minute === right.minute && left.repeatDays === right.repeatDays
  );
}

/** Lists the occurrences whose local time is ahead at `start` and has passed at `end`. */
export function listOccurrences(
  model: Model,
  start: ClockReading,
  end: ClockReading,
): ModelOccurrence[] {
  const firstDay = getLocalDay(start);
  const lastDay = getLocalDay(end);
  const occurrences: ModelOccurrence[] = [];
  for (const alarm of model.alarms) {
    const { hour, minute, repeatDays, volume } = alarm;
    for (let epochDay = firstDay; epochDay <= lastDay; epochDay++) {
      if (!isActiveOn(model, alarm, epochDay)) continue;
      if (getInstantMs(epochDay, hour, minute, start.timeZone) <= start.nowMs) continue;
      const dueMs = getInstantMs(epochDay, hour, minute, end.timeZone);
      if (dueMs > end.nowMs) break;
      occurrences.push({ alarmId: alarm.id, epochDay, dueMs, hour, minute, repeatDays, volume });
      if (repeatDays === 0) break;
    }
  }
  return occurrences.sort((left, right) => left.dueMs - right.dueMs);
}

function isActiveOn(model: Model, alarm: ModelAlarm, epochDay: number): boolean {
  if (!alarm.enabled || alarm.skippedDays.includes(epochDay)) return false;
  if (alarm.repeatDays !== 0 && (alarm.repeatDays & getWeekdayBit(epochDay)) === 0) return false;
  const { enabled, resumeDay } = model.groups.find(({ id }) => id === alarm.groupId)!;
  return enabled || (resumeDay !== null && resumeDay <= epochDay);
}

/** Ends the pauses that are over on `today`, and drops the skips from before yesterday. */
export function expireModelDates(model: Model, today: number): void {
  for (const group of model.groups) {
    if (group.resumeDay === null || group.resumeDay > today) continue;
    group.enabled = true;
    group.resumeDay = null;
  }
  for (const alarm of model.alarms) {
    alarm.skippedDays = alarm.skippedDays.filter((epochDay) => epochDay >= today - 1);
  }
}

import type { Alarm } from "../../models/Alarm";
import type { EpochDay } from "../../models/EpochDay";
import { getGroupNameKey, type Group } from "../../models/Group";
import type { Ring } from "../../models/Ring";
import type { Settings } from "../../models/Settings";

/** A model as SQLite returns it: a boolean is 0 or 1, and an array is JSON text. */
export type SqlRow<T> = {
  [K in keyof T]: T[K] extends boolean ? number : T[K] extends readonly unknown[] ? string : T[K];
};

type GroupRecord = Group & { readonly nameKey: string };
type SettingsRecord = Settings & { readonly id: 1 };

export function encodeGroup(group: Group): GroupRecord {
  return { ...group, nameKey: getGroupNameKey(group.name) };
}

export function encodeSettings(settings: Settings): SettingsRecord {
  return { ...settings, id: 1 };
}

export function decodeGroup(row: SqlRow<Group>): Group {
  return {
    id: row.id,
    name: row.name,
    enabled: row.enabled === 1,
    resumeDay: row.resumeDay,
    sortOrder: row.sortOrder,
    collapsed: row.collapsed === 1,
    createdAt: row.createdAt,
  };
}

export function decodeAlarm(row: SqlRow<Alarm>): Alarm {
  return {
    ...row,
    enabled: row.enabled === 1,
    vibrate: row.vibrate === 1,
    skippedDays: JSON.parse(row.skippedDays) as EpochDay[],
    scheduledIds: JSON.parse(row.scheduledIds) as string[],
  };
}

export function decodeRing(row: SqlRow<Ring>): Ring {
  return { ...row, vibrate: row.vibrate === 1 };
}

export function decodeSettings(row: SqlRow<Settings>): Settings {
  return {
    showRemainingTime: row.showRemainingTime === 1,
    permissionsAcknowledged: row.permissionsAcknowledged === 1,
    swipeHintDismissed: row.swipeHintDismissed === 1,
    lastGroupId: row.lastGroupId,
  };
}

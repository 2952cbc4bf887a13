import type { Alarm } from "./Alarm";
import type { Group } from "./Group";
import type { Ring } from "./Ring";
import { DEFAULT_SETTINGS, type Settings } from "./Settings";
import { ValidationError } from "./ValidationError";

/** The content of the database. It is immutable, and an unchanged row keeps its identity. */
export interface AppData {
  readonly groups: Table<Group>;
  readonly alarms: Table<Alarm>;
  readonly pendingRings: Table<Ring>;
  readonly settings: Settings;
}

interface Row {
  readonly id: string;
}

/** Rows by id. */
export type Table<T extends Row> = ReadonlyMap<string, T>;

export interface TableDiff<T extends Row> {
  readonly changedRows: readonly T[];
  readonly deletedIds: readonly string[];
}

export const EMPTY_APP_DATA: AppData = {
  groups: new Map(),
  alarms: new Map(),
  pendingRings: new Map(),
  settings: DEFAULT_SETTINGS,
};

export function createTable<T extends Row>(rows: readonly T[]): Table<T> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Inserts or replaces `rows`. Returns `table` itself if `rows` is empty. */
function putRows<T extends Row>(table: Table<T>, rows: readonly T[]): Table<T> {
  if (rows.length === 0) return table;
  const result = new Map(table);
  rows.forEach((row) => result.set(row.id, row));
  return result;
}

export function deleteRows<T extends Row>(table: Table<T>, ids: readonly string[]): Table<T> {
  const result = new Map(table);
  ids.forEach((id) => result.delete(id));
  return result;
}

/** Compares rows by identity. */
export function diffTables<T extends Row>(previous: Table<T>, next: Table<T>): TableDiff<T> {
  if (previous === next) return { changedRows: [], deletedIds: [] };
  return {
    changedRows: [...next.values()].filter((row) => previous.get(row.id) !== row),
    deletedIds: [...previous.keys()].filter((id) => !next.has(id)),
  };
}

export function putGroups(data: AppData, groups: readonly Group[]): AppData {
  return { ...data, groups: putRows(data.groups, groups) };
}

export function putAlarms(data: AppData, alarms: readonly Alarm[]): AppData {
  return { ...data, alarms: putRows(data.alarms, alarms) };
}

export function getGroup({ groups }: Pick<AppData, "groups">, groupId: string): Group {
  const group = groups.get(groupId);
  if (!group) throw new ValidationError("groupNotFound", `groupId ${groupId} does not exist`);
  return group;
}

export function getAlarm({ alarms }: Pick<AppData, "alarms">, alarmId: string): Alarm {
  const alarm = alarms.get(alarmId);
  if (!alarm) throw new ValidationError("alarmNotFound", `alarmId ${alarmId} does not exist`);
  return alarm;
}

export function listGroupAlarms({ alarms }: Pick<AppData, "alarms">, groupId: string): Alarm[] {
  return [...alarms.values()].filter((alarm) => alarm.groupId === groupId);
}

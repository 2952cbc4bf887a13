import type { Alarm } from "../../models/Alarm";
import { type AppData, createTable, diffTables } from "../../models/AppData";
import type { Group } from "../../models/Group";
import type { Ring } from "../../models/Ring";
import type { Settings } from "../../models/Settings";
import { migrateDatabase } from "./migrations";
import {
  decodeAlarm,
  decodeGroup,
  decodeRing,
  decodeSettings,
  encodeGroup,
  encodeSettings,
  type SqlRow,
} from "./rows";
import { runInTransaction, type SqlConnection } from "./SqlConnection";

export const DATABASE_FILE_NAME = "wakerota.db";

/** Calls must not overlap: the runtime makes all of them from its serial queue. */
export interface Repository {
  /** Opens and migrates the database. May be called again after a failure. */
  load(): Promise<AppData>;
  /**
   * Writes the rows of `next` that differ from `stored` in one transaction, which rolls back if
   * `beforeCommit` rejects. If no row differs, it only calls `beforeCommit`.
   */
  save(stored: AppData, next: AppData, beforeCommit?: () => Promise<void>): Promise<void>;
}

type TableName = "Group" | "Alarm" | "PendingRing" | "Settings";

interface Statement {
  readonly sql: string;
  /** The only parameter. One JSON array per table keeps a change of 1,000 rows to one call. */
  readonly json: string;
}

export function createRepository(openConnection: () => Promise<SqlConnection>): Repository {
  let connection: SqlConnection | null = null;

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    return connection;
  }

  return {
    async load() {
      const database = await getConnection();
      await database.execAsync("PRAGMA foreign_keys = ON");
      await migrateDatabase(database);
      return readAppData(database);
    },

    async save(stored, next, beforeCommit) {
      const statements = buildStatements(stored, next);
      if (statements.length === 0) return beforeCommit?.();
      const database = await getConnection();
      await runInTransaction(database, async () => {
        for (const { sql, json } of statements) await database.runAsync(sql, [json]);
        await beforeCommit?.();
      });
    },
  };
}

async function readAppData(database: SqlConnection): Promise<AppData> {
  const readRows = <T>(table: TableName): Promise<SqlRow<T>[]> =>
    database.getAllAsync<SqlRow<T>>(`SELECT * FROM "${table}" ORDER BY rowid`);

  const [settingsRow] = await readRows<Settings>("Settings");
  if (!settingsRow) throw new Error("table Settings has no row");
  return {
    groups: createTable((await readRows<Group>("Group")).map(decodeGroup)),
    alarms: createTable((await readRows<Alarm>("Alarm")).map(decodeAlarm)),
    pendingRings: createTable((await readRows<Ring>("PendingRing")).map(decodeRing)),
    settings: decodeSettings(settingsRow),
  };
}

function buildStatements(stored: AppData, next: AppData): Statement[] {
  const groups = diffTables(stored.groups, next.groups);
  const alarms = diffTables(stored.alarms, next.alarms);
  const rings = diffTables(stored.pendingRings, next.pendingRings);
  const changedSettings = stored.settings === next.settings ? [] : [next.settings];
  return [
    buildDelete("Alarm", alarms.deletedIds),
    buildDelete("Group", groups.deletedIds),
    buildDelete("PendingRing", rings.deletedIds),
    buildUpsert("Group", groups.changedRows.map(encodeGroup)),
    buildUpsert("Alarm", alarms.changedRows),
    buildUpsert("PendingRing", rings.changedRows),
    buildUpsert("Settings", changedSettings.map(encodeSettings)),
  ].filter((statement) => statement !== null);
}

function buildDelete(table: TableName, ids: readonly string[]): Statement | null {
  if (ids.length === 0) return null;
  return {
    sql: `DELETE FROM "${table}" WHERE id IN (SELECT value FROM json_each(?))`,
    json: JSON.stringify(ids),
  };
}

/** The property names of `records` are the column names of `table`. */
function buildUpsert(table: TableName, records: readonly object[]): Statement | null {
  if (!records[0]) return null;
  const columns = Object.keys(records[0]);
  const values = columns.map((column) => `value ->> '${column}'`);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return {
    // Without a WHERE clause SQLite parses "ON" as the start of a join constraint.
    sql: `INSERT INTO "${table}" (${columns.join()}) SELECT ${values.join()} FROM json_each(?)
      WHERE true ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    json: JSON.stringify(records),
  };
}

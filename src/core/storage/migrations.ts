import { runInTransaction, type SqlConnection } from "./SqlConnection";

/** Entry `n` upgrades `user_version` from `n` to `n + 1`. A released entry never changes. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE "Group" (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    nameKey TEXT NOT NULL,
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    sortOrder INTEGER NOT NULL,
    collapsed INTEGER NOT NULL CHECK (collapsed IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX GroupByNameKey ON "Group" (nameKey);

  CREATE TABLE Alarm (
    id TEXT PRIMARY KEY NOT NULL,
    groupId TEXT NOT NULL REFERENCES "Group" (id) ON DELETE CASCADE,
    hour INTEGER NOT NULL CHECK (hour BETWEEN 0 AND 23),
    minute INTEGER NOT NULL CHECK (minute BETWEEN 0 AND 59),
    repeatDays INTEGER NOT NULL CHECK (repeatDays BETWEEN 0 AND 127),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    label TEXT CHECK (length(label) BETWEEN 1 AND 40),
    dismissMethod TEXT NOT NULL CHECK (dismissMethod IN ('slide', 'math', 'tap', 'hold')),
    ringtoneId INTEGER NOT NULL CHECK (ringtoneId BETWEEN 1 AND 15),
    volume INTEGER NOT NULL CHECK (volume BETWEEN 1 AND 10),
    vibrate INTEGER NOT NULL CHECK (vibrate IN (0, 1)),
    scheduledIds TEXT NOT NULL CHECK (json_type(scheduledIds) = 'array'),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX AlarmByGroupId ON Alarm (groupId);

  CREATE TABLE Settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    showRemainingTime INTEGER NOT NULL DEFAULT 0 CHECK (showRemainingTime IN (0, 1)),
    permissionsAcknowledged INTEGER NOT NULL DEFAULT 0 CHECK (permissionsAcknowledged IN (0, 1)),
    swipeHintDismissed INTEGER NOT NULL DEFAULT 0 CHECK (swipeHintDismissed IN (0, 1)),
    lastGroupId TEXT
  ) STRICT;
  INSERT INTO Settings (id) VALUES (1);

  CREATE TABLE PendingRing (
    id TEXT PRIMARY KEY NOT NULL,
    occurrenceMs INTEGER NOT NULL,
    alarmId TEXT NOT NULL,
    alarmCreatedAt TEXT NOT NULL,
    groupName TEXT NOT NULL,
    groupSortOrder INTEGER NOT NULL,
    hour INTEGER NOT NULL,
    minute INTEGER NOT NULL,
    repeatDays INTEGER NOT NULL,
    label TEXT,
    dismissMethod TEXT NOT NULL,
    ringtoneId INTEGER NOT NULL,
    volume INTEGER NOT NULL,
    vibrate INTEGER NOT NULL
  ) STRICT;
  `,
  `
  ALTER TABLE "Group" ADD COLUMN resumeDay INTEGER CHECK (resumeDay IS NULL OR enabled = 0);
  ALTER TABLE Alarm ADD COLUMN skippedDays TEXT NOT NULL DEFAULT '[]'
    CHECK (json_type(skippedDays) = 'array');
  `,
];

/** The database was written by a later release of the app. */
export class SchemaTooNewError extends Error {
  override readonly name = "SchemaTooNewError";
}

/** Applies the pending migrations, each in its own transaction. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new SchemaTooNewError(
      `user_version is ${version}; this release supports up to ${MIGRATIONS.length}`,
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await runInTransaction(connection, () =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

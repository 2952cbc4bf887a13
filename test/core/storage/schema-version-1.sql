-- A database of schema version 1. Installed apps hold such data, so this file never changes.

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

INSERT INTO "Group" VALUES
  ('group-1', 'Work', 'WORK', 1, 0, 0, '2027-01-01T00:00:00.000Z'),
  ('group-2', 'École', 'ÉCOLE', 0, 1, 1, '2027-01-02T00:00:00.000Z');

INSERT INTO Alarm VALUES
  ('alarm-1', 'group-1', 6, 30, 2, 1, 'Stand-up', 'math', 4, 9, 0,
    '["01799735400000_20830_alarm-1_k3j9x0qa"]',
    '2027-01-03T00:00:00.000Z', '2027-01-04T00:00:00.000Z'),
  ('alarm-2', 'group-2', 7, 0, 0, 0, NULL, 'slide', 1, 7, 1, '[]',
    '2027-01-01T00:00:00.000Z', '2027-01-01T00:00:00.000Z');

INSERT INTO Settings VALUES (1, 1, 1, 0, 'group-2');

INSERT INTO PendingRing VALUES
  ('ring-1', 1799668500000, 'alarm-3', '2027-01-01T00:00:00.000Z', 'Work', 0,
    11, 55, 0, 'Lunch', 'hold', 2, 5, 1);

PRAGMA user_version = 1;

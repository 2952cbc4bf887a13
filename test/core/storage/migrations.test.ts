import { readFileSync } from "node:fs";
import { join } from "node:path";

import { SchemaTooNewError } from "../../../src/core/storage/migrations";
import { createRepository } from "../../../src/core/storage/repository";
import type { SqlConnection } from "../../../src/core/storage/SqlConnection";
import { createTable } from "../../../src/models/AppData";
import { buildAlarm } from "../../builders/buildAlarm";
import { buildGroup } from "../../builders/buildGroup";
import { buildRing } from "../../builders/buildRing";
import { createInMemoryConnection } from "../../fakes/createInMemoryConnection";
import { createTestPhone } from "../../fakes/createTestPhone";
import { dismissCurrentRing, dismissRingsUntil } from "../support/userActions";

const VERSION_1_DUMP = readFileSync(join(__dirname, "schema-version-1.sql"), "utf8");

async function openVersion1(): Promise<SqlConnection> {
  const connection = await createInMemoryConnection();
  await connection.execAsync(VERSION_1_DUMP);
  return connection;
}

function loadDatabase(connection: SqlConnection) {
  return createRepository(async () => connection).load();
}

function readSchema(connection: SqlConnection) {
  return connection.getAllAsync("SELECT name, sql FROM sqlite_schema ORDER BY name");
}

async function dumpDatabase(connection: SqlConnection) {
  const queries = ["Group", "Alarm", "Settings", "PendingRing", "sqlite_schema"]
    .map((table) => `SELECT * FROM "${table}"`)
    .concat("PRAGMA user_version");
  return Promise.all(queries.map((sql) => connection.getAllAsync(sql)));
}

describe("a database of schema version 1", () => {
  test("loads with nothing lost", async () => {
    const connection = await openVersion1();

    const data = await loadDatabase(connection);

    expect(data).toEqual({
      groups: createTable([
        buildGroup(),
        buildGroup({
          id: "group-2",
          name: "École",
          enabled: false,
          sortOrder: 1,
          collapsed: true,
          createdAt: "2027-01-02T00:00:00.000Z",
        }),
      ]),
      alarms: createTable([
        buildAlarm({
          hour: 6,
          minute: 30,
          repeatDays: 2,
          label: "Stand-up",
          dismissMethod: "math",
          ringtoneId: 4,
          volume: 9,
          vibrate: false,
          scheduledIds: ["01799735400000_20830_alarm-1_k3j9x0qa"],
          createdAt: "2027-01-03T00:00:00.000Z",
          updatedAt: "2027-01-04T00:00:00.000Z",
        }),
        buildAlarm({ id: "alarm-2", groupId: "group-2", enabled: false }),
      ]),
      pendingRings: createTable([
        buildRing({
          occurrenceMs: Date.parse("2027-01-11T11:55Z"),
          alarmId: "alarm-3",
          hour: 11,
          minute: 55,
          label: "Lunch",
          dismissMethod: "hold",
          ringtoneId: 2,
          volume: 5,
        }),
      ]),
      settings: {
        showRemainingTime: true,
        permissionsAcknowledged: true,
        swipeHintDismissed: false,
        lastGroupId: "group-2",
      },
    });
  });

  test("ends with the columns and indexes of a new database", async () => {
    const [migrated, created] = [await openVersion1(), await createInMemoryConnection()];
    const readCompactSchema = async (connection: SqlConnection) =>
      JSON.stringify(await readSchema(connection))
        .replace(/ +/g, " ")
        .replace(/\\n ?/g, "");

    await Promise.all([loadDatabase(migrated), loadDatabase(created)]);

    expect(await readCompactSchema(migrated)).toBe(await readCompactSchema(created));
  });

  test("rings its pending ring and then its alarms", async () => {
    const phone = createTestPhone();
    await (await phone.database.openConnection()).execAsync(VERSION_1_DUMP);
    await phone.startApp();
    await dismissCurrentRing(phone);

    const ringTimes = await dismissRingsUntil(phone, "2027-01-20T00:00Z");

    expect(ringTimes).toEqual(["2027-01-12T06:30Z", "2027-01-19T06:30Z"]);
  });

  test("stays as it was if a migration fails halfway", async () => {
    const connection = await openVersion1();
    await connection.execAsync("ALTER TABLE Alarm ADD COLUMN skippedDays TEXT");
    const dump = await dumpDatabase(connection);

    await expect(loadDatabase(connection)).rejects.toThrow("duplicate column");

    expect(await dumpDatabase(connection)).toEqual(dump);
  });
});

test("a database of a later release is rejected and left untouched", async () => {
  const connection = await openVersion1();
  await connection.execAsync("PRAGMA user_version = 99");
  const dump = await dumpDatabase(connection);

  await expect(loadDatabase(connection)).rejects.toThrow(SchemaTooNewError);

  expect(await dumpDatabase(connection)).toEqual(dump);
});

test("a database with a missing row is rejected and left untouched", async () => {
  const connection = await openVersion1();
  await loadDatabase(connection);
  await connection.execAsync("DELETE FROM Settings");
  const dump = await dumpDatabase(connection);

  await expect(loadDatabase(connection)).rejects.toThrow("table Settings has no row");

  expect(await dumpDatabase(connection)).toEqual(dump);
});

import { createRepository } from "../../../src/core/storage/repository";
import type { Alarm } from "../../../src/models/Alarm";
import { createTable, EMPTY_APP_DATA, putAlarms, putGroups } from "../../../src/models/AppData";
import type { Group } from "../../../src/models/Group";
import { buildAlarm } from "../../builders/buildAlarm";
import { buildGroup } from "../../builders/buildGroup";
import { buildRing } from "../../builders/buildRing";
import { createInMemoryConnection } from "../../fakes/createInMemoryConnection";

/** Opens a database that holds one group with one alarm. */
async function openRepository() {
  const connection = await createInMemoryConnection();
  const repository = createRepository(async () => connection);
  const empty = await repository.load();
  const stored = putAlarms(putGroups(empty, [buildGroup()]), [buildAlarm()]);
  await repository.save(empty, stored);
  return { connection, repository, stored };
}

test("a new database is empty and has the default settings", async () => {
  const data = await createRepository(createInMemoryConnection).load();

  expect(data).toEqual(EMPTY_APP_DATA);
});

test("every field of every table is read as it was written", async () => {
  const { repository, stored } = await openRepository();
  const next = {
    groups: createTable([buildGroup({ enabled: false, resumeDay: 20_836, collapsed: true })]),
    alarms: createTable([
      buildAlarm({ vibrate: false, skippedDays: [20_831, 20_832], scheduledIds: ["a", "b"] }),
    ]),
    pendingRings: createTable([buildRing({ label: "Run" })]),
    settings: { ...stored.settings, showRemainingTime: true, lastGroupId: "group-1" },
  };

  await repository.save(stored, next);

  expect(await repository.load()).toEqual(next);
});

test.each([
  "007",
  "null",
  "[1, 2]",
  `"quoted" \\ 'text'`,
  "'); DROP TABLE Alarm;--",
  "😴".repeat(40),
])("the label %s is stored as text", async (label) => {
  const { repository, stored } = await openRepository();

  await repository.save(stored, putAlarms(stored, [buildAlarm({ label })]));

  expect((await repository.load()).alarms.get("alarm-1")?.label).toBe(label);
});

test("updating a group keeps its alarms", async () => {
  const { repository, stored } = await openRepository();

  await repository.save(stored, putGroups(stored, [buildGroup({ name: "Office" })]));

  expect((await repository.load()).alarms).toEqual(stored.alarms);
});

test("deleting a group's row cascades to its alarms", async () => {
  const { repository, stored } = await openRepository();

  await repository.save(stored, { ...stored, groups: new Map() });

  expect((await repository.load()).alarms.size).toBe(0);
});

test("1,000 changed alarms are written with one statement", async () => {
  const { connection, repository, stored } = await openRepository();
  const alarms = Array.from({ length: 1000 }, (_, index) => buildAlarm({ id: `alarm-${index}` }));
  const runAsync = jest.spyOn(connection, "runAsync");

  await repository.save(stored, putAlarms(stored, alarms));

  expect(runAsync).toHaveBeenCalledTimes(1);
});

describe("the schema rejects", () => {
  test.each<Partial<Record<keyof Alarm, unknown>>>([
    { hour: -1 },
    { hour: 24 },
    { hour: 6.5 },
    { minute: 60 },
    { repeatDays: 128 },
    { label: "" },
    { label: "a".repeat(41) },
    { dismissMethod: "shake" },
    { ringtoneId: 0 },
    { ringtoneId: 16 },
    { volume: 0 },
    { volume: 11 },
    { enabled: 2 },
    { scheduledIds: {} },
    { skippedDays: {} },
    { groupId: "unknown" },
  ])("an alarm with %j", async (fields) => {
    const { repository, stored } = await openRepository();
    const next = putAlarms(stored, [buildAlarm(fields as Partial<Alarm>)]);

    await expect(repository.save(stored, next)).rejects.toThrow(/constraint failed|cannot store/);
  });

  test.each<Partial<Group>>([
    { name: "" },
    { name: "a".repeat(31) },
    { id: "group-2", name: "WORK" },
    { enabled: true, resumeDay: 20_836 },
  ])("a group with %j", async (fields) => {
    const { repository, stored } = await openRepository();
    const next = putGroups(stored, [buildGroup(fields)]);

    await expect(repository.save(stored, next)).rejects.toThrow("constraint failed");
  });

  test("a second row of settings", async () => {
    const { connection } = await openRepository();

    const insertion = connection.execAsync("INSERT INTO Settings (id) VALUES (2)");

    await expect(insertion).rejects.toThrow("constraint failed");
  });
});

describe("a save rolls back", () => {
  test("its earlier statements when a later one fails", async () => {
    const { repository, stored } = await openRepository();
    const renamed = putGroups(stored, [buildGroup({ name: "Office" })]);

    const save = repository.save(stored, putAlarms(renamed, [buildAlarm({ hour: 24 })]));

    await expect(save).rejects.toThrow("constraint failed");
    expect(await repository.load()).toEqual(stored);
  });

  test("when beforeCommit rejects", async () => {
    const { repository, stored } = await openRepository();
    const next = putAlarms(stored, [buildAlarm({ hour: 8 })]);

    const save = repository.save(stored, next, () => Promise.reject(new Error("no trigger")));

    await expect(save).rejects.toThrow("no trigger");
    expect(await repository.load()).toEqual(stored);
  });

  test("with the original cause when SQLite has ended the transaction itself", async () => {
    const { connection, repository, stored } = await openRepository();
    const next = putAlarms(stored, [buildAlarm({ hour: 8 })]);

    const save = repository.save(stored, next, async () => {
      await connection.execAsync("ROLLBACK");
      throw new Error("database or disk is full");
    });

    await expect(save).rejects.toThrow("disk is full");
  });
});

import { copyAlarm, saveAlarm } from "../../../src/core/alarms/alarmCommands";
import { ALARM_COUNT_LIMIT, pickAlarmFields } from "../../../src/models/Alarm";
import { EMPTY_APP_DATA, putAlarms, putGroups } from "../../../src/models/AppData";
import { buildAlarm } from "../../builders/buildAlarm";
import { buildAlarmInput } from "../../builders/buildAlarmInput";
import { buildGroup } from "../../builders/buildGroup";
import { MONDAY, MONDAY_TO_FRIDAY, WEDNESDAY } from "../../support/calendar";
import { listArmedTimes, readStoredData } from "../support/phoneQueries";
import { startWithAlarms } from "../support/startWithAlarms";

describe("saveAlarm", () => {
  test.each([
    [13, "2027-01-11T13:00Z"],
    [12, "2027-01-12T12:00Z"],
  ])("at noon schedules a one-time alarm for %i:00 at %s", async (hour, expected) => {
    const { phone, runtime, group } = await startWithAlarms([]);

    await runtime.saveAlarm(buildAlarmInput({ groupId: group.id, hour }));

    expect(listArmedTimes(phone)).toEqual([expected]);
  });

  test("stores the ids of the triggers that it creates", async () => {
    const { phone, runtime, group } = await startWithAlarms([]);

    const { id } = await runtime.saveAlarm(
      buildAlarmInput({ groupId: group.id, repeatDays: MONDAY | WEDNESDAY }),
    );

    const { alarms } = await readStoredData(phone);
    expect(alarms.get(id)?.scheduledIds).toEqual(await phone.scheduler.listTriggerIds());
  });

  test("replaces all five triggers when a weekday alarm moves from 07:15 to 08:15", async () => {
    const { phone, runtime, alarm } = await startWithAlarms([
      { minute: 15, repeatDays: MONDAY_TO_FRIDAY },
    ]);

    await runtime.saveAlarm({ ...alarm, hour: 8 });

    expect(phone.scheduler.listTriggers()).toHaveLength(5);
    expect(listArmedTimes(phone)).toEqual(
      [12, 13, 14, 15, 18].map((day) => `2027-01-${day}T08:15Z`),
    );
  });

  test("replaces the trigger under a new id when only the label changes", async () => {
    const { phone, runtime, alarm } = await startWithAlarms([{}]);

    await runtime.saveAlarm({ ...alarm, label: " Run " });

    expect(phone.scheduler.listTriggers()).toMatchObject([
      { label: "Run", id: expect.not.stringContaining(alarm.scheduledIds[0]!) },
    ]);
  });

  test("switches the alarm on", async () => {
    const { runtime, alarm } = await startWithAlarms([{}]);
    await runtime.switchAlarm(alarm.id, false);

    const savedAlarm = await runtime.saveAlarm(alarm);

    expect(savedAlarm.enabled).toBe(true);
  });

  test("schedules nothing when the alarm moves to a group that is off", async () => {
    const { phone, runtime, alarm } = await startWithAlarms([{}]);
    const gym = await runtime.createGroup("Gym");
    await runtime.switchGroup(gym.id, false);

    await runtime.saveAlarm({ ...alarm, groupId: gym.id });

    expect(phone.scheduler.listTriggers()).toEqual([]);
  });

  test("expands the group", async () => {
    const { runtime, group, alarm } = await startWithAlarms([{}]);
    await runtime.setGroupCollapsed(group.id, true);

    await runtime.saveAlarm(alarm);

    expect(runtime.getSnapshot().groups.get(group.id)?.collapsed).toBe(false);
  });

  test("remembers the group for the next new alarm", async () => {
    const { runtime } = await startWithAlarms([{}]);
    const gym = await runtime.createGroup("Gym");

    await runtime.saveAlarm(buildAlarmInput({ groupId: gym.id }));

    expect(runtime.getSnapshot().settings.lastGroupId).toBe(gym.id);
  });

  test.each([
    [{ label: "a".repeat(41) }, "labelTooLong"],
    [{ groupId: "deleted" }, "groupNotFound"],
    [{ id: "deleted" }, "alarmNotFound"],
  ])("rejects %j with %s", async (changes, code) => {
    const { runtime, alarm } = await startWithAlarms([{}]);

    await expect(runtime.saveAlarm({ ...alarm, ...changes })).rejects.toMatchObject({ code });
  });
});

describe("copyAlarm", () => {
  test("copies every field, ten minutes later, with the same days across midnight", async () => {
    const { runtime, group, alarm } = await startWithAlarms([
      { hour: 23, minute: 55, repeatDays: MONDAY | WEDNESDAY, label: "Pills", volume: 3 },
    ]);

    const copy = await runtime.copyAlarm(alarm.id);

    expect(copy).toMatchObject({
      ...pickAlarmFields(alarm),
      hour: 0,
      minute: 5,
      groupId: group.id,
    });
  });

  test("schedules the copy of an alarm that is off", async () => {
    const { phone, runtime, alarm } = await startWithAlarms([{}]);
    await runtime.switchAlarm(alarm.id, false);

    await runtime.copyAlarm(alarm.id);

    expect(listArmedTimes(phone)).toEqual(["2027-01-12T07:10Z"]);
  });

  test("is undone by deleting the copy", async () => {
    const { phone, runtime, alarm } = await startWithAlarms([{}]);
    const copy = await runtime.copyAlarm(alarm.id);

    await runtime.deleteAlarm(copy.id);

    expect([...(await readStoredData(phone)).alarms.values()]).toEqual([alarm]);
    expect(await phone.scheduler.listTriggerIds()).toEqual(alarm.scheduledIds);
  });
});

describe("switchAlarm", () => {
  test("off cancels only that alarm's triggers", async () => {
    const { phone, runtime, alarm } = await startWithAlarms([{}, { hour: 8 }]);

    await runtime.switchAlarm(alarm.id, false);

    expect(listArmedTimes(phone)).toEqual(["2027-01-12T08:00Z"]);
  });

  test("applies concurrent calls in order", async () => {
    const { phone, runtime, alarm } = await startWithAlarms([{}]);

    await Promise.all([false, true, false, true].map((on) => runtime.switchAlarm(alarm.id, on)));

    expect(listArmedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
  });
});

test("updateSettings stores the given settings and keeps the others", async () => {
  const { phone, runtime, group } = await startWithAlarms([{}]);

  await runtime.updateSettings({ showRemainingTime: true });

  const { settings } = await readStoredData(phone);
  expect(settings).toMatchObject({ showRemainingTime: true, lastGroupId: group.id });
});

describe("at the limit of alarms", () => {
  const moment = { nowMs: 0, timeZone: "UTC" };
  const data = putAlarms(
    putGroups(EMPTY_APP_DATA, [buildGroup()]),
    Array.from({ length: ALARM_COUNT_LIMIT }, (_, index) => buildAlarm({ id: `alarm-${index}` })),
  );
  const limitError = expect.objectContaining({ code: "alarmLimit" });

  test("a new alarm is rejected", () => {
    expect(() => saveAlarm(data, "new", buildAlarmInput(), moment)).toThrow(limitError);
  });

  test("a copy is rejected", () => {
    expect(() => copyAlarm(data, "alarm-1", "new", moment)).toThrow(limitError);
  });

  test("an edit is accepted", () => {
    const input = buildAlarmInput({ id: "alarm-1", hour: 9 });

    const { alarms } = saveAlarm(data, "alarm-1", input, moment);

    expect(alarms.get("alarm-1")?.hour).toBe(9);
  });
});

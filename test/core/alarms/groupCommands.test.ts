import type { AppRuntime } from "../../../src/core/AppRuntime";
import { GROUP_COUNT_LIMIT, sortGroups } from "../../../src/models/Group";
import { buildAlarmInput } from "../../builders/buildAlarmInput";
import { listArmedTimes, readStoredData } from "../support/phoneQueries";
import { startWithAlarms } from "../support/startWithAlarms";

function listGroupNames(runtime: AppRuntime): string[] {
  return sortGroups(runtime.getSnapshot().groups.values()).map(({ name }) => name);
}

describe("createGroup", () => {
  test("stores a group that is on, after the existing ones", async () => {
    const { phone, runtime } = await startWithAlarms([]);

    const { id } = await runtime.createGroup(" Gym ");

    const { groups } = await readStoredData(phone);
    expect(groups.get(id)).toMatchObject({ name: "Gym", enabled: true, sortOrder: 1 });
  });

  test("accepts only the first of two concurrent calls with one name", async () => {
    const { runtime } = await startWithAlarms([]);

    const results = await Promise.allSettled([
      runtime.createGroup("Gym"),
      runtime.createGroup("gym"),
    ]);

    expect(results).toMatchObject([{ status: "fulfilled" }, { reason: { code: "nameUsed" } }]);
  });

  test("rejects a group beyond the limit", async () => {
    const { runtime } = await startWithAlarms([]);
    for (let count = 1; count < GROUP_COUNT_LIMIT; count++) await runtime.createGroup(`G${count}`);

    await expect(runtime.createGroup("Gym")).rejects.toMatchObject({ code: "groupLimit" });
  });
});

describe("renameGroup", () => {
  test("allows a change of letter case only", async () => {
    const { runtime, group } = await startWithAlarms([]);

    await runtime.renameGroup(group.id, "WORK");

    expect(listGroupNames(runtime)).toEqual(["WORK"]);
  });

  test("rejects the name of another group", async () => {
    const { runtime, group } = await startWithAlarms([]);
    await runtime.createGroup("Gym");

    await expect(runtime.renameGroup(group.id, "GYM")).rejects.toMatchObject({ code: "nameUsed" });
  });

  test("puts the new name in the triggers", async () => {
    const { phone, runtime, group } = await startWithAlarms([{}]);

    await runtime.renameGroup(group.id, "Office");

    expect(phone.scheduler.listTriggers()).toMatchObject([{ groupName: "Office" }]);
  });
});

describe("moveGroup", () => {
  test.each([
    ["down", ["Gym", "Work"]],
    ["up", ["Work", "Gym"]],
  ] as const)("moving the first group %s gives %j", async (direction, expected) => {
    const { runtime, group } = await startWithAlarms([]);
    await runtime.createGroup("Gym");

    await runtime.moveGroup(group.id, direction);

    expect(listGroupNames(runtime)).toEqual(expected);
  });

  test("changes which group wins a tie for the next alarm", async () => {
    const { runtime } = await startWithAlarms([{}]);
    const gym = await runtime.createGroup("Gym");
    await runtime.saveAlarm(buildAlarmInput({ groupId: gym.id }));

    await runtime.moveGroup(gym.id, "up");

    expect(runtime.getSnapshot().nextRing?.groupName).toBe("Gym");
  });
});

describe("switchGroup", () => {
  test("off leaves no trigger and no next alarm", async () => {
    const { phone, runtime, group } = await startWithAlarms([{}]);

    await runtime.switchGroup(group.id, false);

    expect(phone.scheduler.listTriggers()).toEqual([]);
    expect(runtime.getSnapshot().nextRing).toBeNull();
  });

  test("off keeps the switch of each alarm", async () => {
    const { phone, runtime, group, alarm } = await startWithAlarms([{}, { hour: 8 }]);
    await runtime.switchAlarm(alarm.id, false);

    await runtime.switchGroup(group.id, false);

    const { alarms } = await readStoredData(phone);
    expect([...alarms.values()].map(({ enabled }) => enabled)).toEqual([false, true]);
  });

  test("on schedules only the alarms that are on", async () => {
    const { phone, runtime, group, alarm } = await startWithAlarms([{}, { hour: 8 }]);
    await runtime.switchAlarm(alarm.id, false);
    await runtime.switchGroup(group.id, false);

    await runtime.switchGroup(group.id, true);

    expect(listArmedTimes(phone)).toEqual(["2027-01-12T08:00Z"]);
  });

  test("rejects an unknown group", async () => {
    const { runtime } = await startWithAlarms([]);

    await expect(runtime.switchGroup("x", true)).rejects.toMatchObject({ code: "groupNotFound" });
  });
});

test("setGroupCollapsed lasts across a restart", async () => {
  const { phone, runtime, group } = await startWithAlarms([]);
  await runtime.setGroupCollapsed(group.id, true);
  await phone.killApp();

  const restartedRuntime = await phone.startApp();

  expect(restartedRuntime.getSnapshot().groups.get(group.id)?.collapsed).toBe(true);
});

test("deleteGroup removes its alarms and their triggers, and no others", async () => {
  const { phone, runtime, group } = await startWithAlarms([{}]);
  const gym = await runtime.createGroup("Gym");
  const gymAlarm = await runtime.saveAlarm(buildAlarmInput({ groupId: gym.id, hour: 18 }));

  await runtime.deleteGroup(group.id);

  expect([...(await readStoredData(phone)).alarms.keys()]).toEqual([gymAlarm.id]);
  expect(listArmedTimes(phone)).toEqual(["2027-01-11T18:00Z"]);
});

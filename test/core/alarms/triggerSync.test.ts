import { ARMED_TRIGGER_LIMIT } from "../../../src/core/alarms/plannedTriggers";
import { EVERY_DAY } from "../../../src/models/RepeatDays";
import { buildAlarmInput } from "../../builders/buildAlarmInput";
import { buildRing } from "../../builders/buildRing";
import type { TestPhone } from "../../fakes/createTestPhone";
import { MONDAY_TO_FRIDAY } from "../../support/calendar";
import { listArmedTimes, listQueuedRings } from "../support/phoneQueries";
import { startWithAlarms } from "../support/startWithAlarms";

function startWithDailyAlarms(alarmCount: number) {
  return startWithAlarms(
    Array.from({ length: alarmCount }, (_, minute) => ({ minute, repeatDays: EVERY_DAY })),
  );
}

function listSoonestIds(phone: TestPhone): string[] {
  const alarms = [...phone.getRuntime().getSnapshot().alarms.values()];
  const plannedIds = alarms.flatMap(({ scheduledIds }) => scheduledIds);
  return plannedIds.sort().slice(0, ARMED_TRIGGER_LIMIT);
}

function listArmedIds(phone: TestPhone): string[] {
  return phone.scheduler.listArmedTriggers().map(({ id }) => id);
}

/** Returns a function that lists the names of the platform methods called from now on. */
function recordPlatformCalls({ services }: TestPhone): () => string[] {
  const { scheduler, ringingHost, permissions, audio, vibrator } = services;
  const spies = [scheduler, ringingHost, permissions, audio, vibrator].flatMap((service) =>
    Object.entries(service)
      .filter(([, value]) => typeof value === "function")
      .map(([name]) => ({ name, spy: jest.spyOn(service as Record<string, () => void>, name) })),
  );
  return () => spies.flatMap(({ name, spy }) => spy.mock.calls.map(() => name)).sort();
}

describe.each([1, 40])("with %i daily alarms, a resume with nothing changed", (alarmCount) => {
  test("creates and cancels nothing, and makes five platform calls", async () => {
    const { phone, runtime } = await startWithDailyAlarms(alarmCount);
    const listCalls = recordPlatformCalls(phone);

    await runtime.reconcile();

    expect(listCalls()).toEqual([
      "getGrants",
      "leaveLockScreen",
      "listAlarmNotifications",
      "listTriggerIds",
      "stopService",
    ]);
  });

  test("writes nothing", async () => {
    const { phone, runtime } = await startWithDailyAlarms(alarmCount);
    phone.database.setFault("writes");

    await runtime.reconcile();

    expect(phone.logger.errors).toEqual([]);
  });
});

test("saving one alarm creates its new triggers, cancels its old ones and touches no other", async () => {
  const { phone, runtime, alarm } = await startWithAlarms([
    { repeatDays: MONDAY_TO_FRIDAY },
    { repeatDays: EVERY_DAY },
  ]);

  const { scheduledIds } = await runtime.saveAlarm({ ...alarm, hour: 8 });

  expect(phone.scheduler.calls).toMatchObject([
    ...scheduledIds.map((id) => ({ method: "createTrigger", ring: { id } })),
    { method: "cancelTriggers", triggerIds: alarm.scheduledIds },
  ]);
});

test("collapsing a group touches no trigger", async () => {
  const { phone, runtime, group } = await startWithAlarms([{}]);

  await runtime.setGroupCollapsed(group.id, true);

  expect(phone.scheduler.calls).toEqual([]);
});

describe("with more than 240 planned triggers", () => {
  test("the soonest 240 are armed", async () => {
    const { phone } = await startWithDailyAlarms(40);

    expect(listArmedIds(phone)).toEqual(listSoonestIds(phone));
    expect(listArmedIds(phone)).toHaveLength(240);
  });

  test("a delivery arms the next one", async () => {
    const { phone } = await startWithDailyAlarms(40);

    await phone.ringNextAlarm();

    expect(phone.scheduler.calls).toMatchObject([
      { method: "createTrigger", ring: { occurrenceMs: Date.parse("2027-01-18T07:00Z") } },
    ]);
  });

  test("a change of zone replaces them within the scheduler's limit", async () => {
    const { phone } = await startWithDailyAlarms(40);

    await phone.setTimeZone("Europe/Berlin");

    expect(listArmedIds(phone)).toEqual(listSoonestIds(phone));
  });

  test("triggers that an interrupted change left behind are cancelled first", async () => {
    const { phone, runtime, group } = await startWithDailyAlarms(40);
    for (let index = 0; index < ARMED_TRIGGER_LIMIT; index++) {
      await phone.scheduler.createTrigger(buildRing({ id: `leftover-${index}` }));
    }

    await runtime.renameGroup(group.id, "Office");

    expect(listArmedIds(phone)).toEqual(listSoonestIds(phone));
  });

  test("a trigger that leaves the window returns under a new id", async () => {
    const { phone, runtime, group } = await startWithDailyAlarms(40);
    const lastId = listArmedIds(phone).at(-1);
    const extraAlarm = await runtime.saveAlarm(buildAlarmInput({ groupId: group.id }));

    await runtime.deleteAlarm(extraAlarm.id);

    expect(listArmedIds(phone)).toHaveLength(240);
    expect(listArmedIds(phone)).not.toContain(lastId);
  });

  test("all of 250 alarms at one time ring", async () => {
    const { phone } = await startWithAlarms(Array.from({ length: 250 }, () => ({})));

    await phone.ringNextAlarm();

    expect(listQueuedRings(phone)).toHaveLength(250);
  });
});

describe("the triggers are armed again", () => {
  test("at the first start after a force-stop", async () => {
    const { phone } = await startWithAlarms([{}]);
    await phone.forceStop();

    await phone.startApp();

    expect(listArmedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
  });

  test("when the exact-alarm permission is granted", async () => {
    const grants = { notifications: true, exactAlarms: false };
    const { phone, runtime } = await startWithAlarms([{}], { grants });

    await runtime.requestPermission("exactAlarms");

    expect(listArmedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
  });

  test("when the scheduler has lost one", async () => {
    const { phone, runtime, alarm } = await startWithAlarms([{}]);
    await phone.scheduler.cancelTriggers(alarm.scheduledIds);

    await runtime.reconcile();

    expect(listArmedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
  });
});

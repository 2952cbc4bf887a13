import { MINUTE_MS } from "../../../src/core/time/units";
import type { TestPhone } from "../../fakes/createTestPhone";
import { MONDAY_TO_FRIDAY, TUESDAY } from "../../support/calendar";
import {
  isTonePlaying,
  listArmedTimes,
  listMissedTimes,
  listQueuedTimes,
  readStoredData,
} from "../support/phoneQueries";
import { startWithAlarms } from "../support/startWithAlarms";
import { dismissCurrentRing, dismissRingsUntil } from "../support/userActions";

function failTriggerCreation(phone: TestPhone) {
  return jest.spyOn(phone.scheduler, "createTrigger").mockRejectedValue(new Error("no trigger"));
}

describe("a command", () => {
  test("whose write fails keeps the last state and schedules nothing", async () => {
    const { phone, runtime, alarm } = await startWithAlarms([{}]);
    const { alarms } = runtime.getSnapshot();
    phone.database.setFault("nextWrite");

    await expect(runtime.saveAlarm({ ...alarm, hour: 8 })).rejects.toThrow("disk I/O error");

    expect(runtime.getSnapshot().alarms).toBe(alarms);
    expect(phone.scheduler.calls).toEqual([]);
  });

  test("whose second trigger fails rolls back and cancels its first", async () => {
    const { phone, runtime, alarm } = await startWithAlarms([{}]);
    const { createTrigger } = phone.scheduler;
    jest
      .spyOn(phone.scheduler, "createTrigger")
      .mockImplementationOnce(createTrigger)
      .mockRejectedValueOnce(new Error("no trigger"));

    const save = runtime.saveAlarm({ ...alarm, repeatDays: MONDAY_TO_FRIDAY });

    await expect(save).rejects.toThrow("no trigger");
    expect((await readStoredData(phone)).alarms.get(alarm.id)).toEqual(alarm);
    expect(await phone.scheduler.listTriggerIds()).toEqual(alarm.scheduledIds);
  });

  test("succeeds although the trigger of another alarm cannot be created", async () => {
    const { phone, runtime, alarm, alarms } = await startWithAlarms([{}, { hour: 8 }]);
    await phone.scheduler.cancelTriggers(alarms[1]!.scheduledIds);
    failTriggerCreation(phone);

    await runtime.switchAlarm(alarm.id, false);

    expect((await readStoredData(phone)).alarms.get(alarm.id)?.enabled).toBe(false);
  });

  test("keeps the identity of the rows that it does not change", async () => {
    const { runtime, alarm, alarms } = await startWithAlarms([{}, { hour: 8 }]);

    await runtime.switchAlarm(alarm.id, false);

    expect(runtime.getSnapshot().alarms.get(alarms[1]!.id)).toBe(alarms[1]);
  });
});

describe("when every write fails from before a weekly alarm", () => {
  async function ringWithFailingWrites() {
    const context = await startWithAlarms([{ repeatDays: TUESDAY }]);
    context.phone.database.setFault("writes");
    await context.phone.advanceTo("2027-01-12T07:00Z");
    return context;
  }

  test("it rings", async () => {
    const { phone } = await ringWithFailingWrites();

    expect(isTonePlaying(phone)).toBe(true);
  });

  test("its dismissal stops it permanently", async () => {
    const { phone } = await ringWithFailingWrites();
    await dismissCurrentRing(phone);
    phone.audio.calls.length = 0;

    await phone.advanceBy(20 * MINUTE_MS);

    expect(phone.audio.calls).toEqual([]);
    expect(phone.scheduler.listNotifications()).toEqual([]);
  });

  test("the snapshot reports that scheduling fails", async () => {
    const { runtime } = await ringWithFailingWrites();

    expect(runtime.getSnapshot().isSchedulingFailing).toBe(true);
  });

  test("it rings on the following weeks, each time in a new process", async () => {
    const { phone } = await ringWithFailingWrites();
    await dismissCurrentRing(phone);

    const ringTimes = await dismissRingsUntil(phone, "2027-01-27T00:00Z");

    expect(ringTimes).toEqual(["2027-01-19T07:00Z", "2027-01-26T07:00Z"]);
  });

  test("its dismissal is written within a minute of the database's recovery", async () => {
    const { phone } = await ringWithFailingWrites();
    await dismissCurrentRing(phone);
    phone.database.setFault("none");
    await phone.advanceBy(MINUTE_MS);
    await phone.killApp();

    await phone.startApp();

    expect(listQueuedTimes(phone)).toEqual([]);
  });

  test("an unwritten dismissal followed by process death sounds nothing", async () => {
    const { phone } = await ringWithFailingWrites();
    await dismissCurrentRing(phone);
    await phone.killApp();

    await phone.advanceTo("2027-01-13T12:00Z");

    expect(phone.isAppRunning()).toBe(false);
    expect(phone.ringingHost.isFallbackSounding()).toBe(false);
  });

  test("an unwritten dismissal followed by process death is later reported as missed", async () => {
    const { phone } = await ringWithFailingWrites();
    await dismissCurrentRing(phone);
    await phone.killApp();
    await phone.advanceTo("2027-01-12T08:00Z");

    await phone.startApp();

    expect(listQueuedTimes(phone)).toEqual([]);
    expect(listMissedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
  });
});

describe("when the next trigger of a weekly alarm cannot be created at its delivery", () => {
  async function dismissWithFailingScheduler() {
    const context = await startWithAlarms([{ repeatDays: TUESDAY }]);
    const createTrigger = failTriggerCreation(context.phone);
    await context.phone.ringNextAlarm();
    await dismissCurrentRing(context.phone);
    createTrigger.mockRestore();
    return context;
  }

  test("the snapshot reports that scheduling fails", async () => {
    const { runtime } = await dismissWithFailingScheduler();

    expect(runtime.getSnapshot().isSchedulingFailing).toBe(true);
  });

  test("a running app creates it a minute later", async () => {
    const { phone, runtime } = await dismissWithFailingScheduler();

    await phone.advanceBy(MINUTE_MS);

    expect(listArmedTimes(phone)).toEqual(["2027-01-19T07:00Z"]);
    expect(runtime.getSnapshot().isSchedulingFailing).toBe(false);
  });

  test("the fallback alarm sounds next week if the app does not run again", async () => {
    const { phone } = await dismissWithFailingScheduler();
    await phone.killApp();

    await phone.advanceTo("2027-01-19T07:00:30Z");

    expect(phone.ringingHost.isFallbackSounding()).toBe(true);
  });
});

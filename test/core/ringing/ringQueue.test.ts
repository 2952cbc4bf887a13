import { MINUTE_MS } from "../../../src/core/time/units";
import { buildAlarmInput } from "../../builders/buildAlarmInput";
import { TUESDAY } from "../../support/calendar";
import {
  isTonePlaying,
  listArmedTimes,
  listQueuedRings,
  listQueuedTimes,
  readStoredData,
} from "../support/phoneQueries";
import { startWithAlarms } from "../support/startWithAlarms";
import { dismissCurrentRing } from "../support/userActions";

describe("a delivery", () => {
  test("to a killed app plays the tone before any write or rescheduling", async () => {
    const { phone } = await startWithAlarms([{ repeatDays: TUESDAY }]);
    await phone.killApp();
    const play = jest.spyOn(phone.audio, "play");
    const laterSpies = [
      jest.spyOn(phone.services.repository, "save"),
      jest.spyOn(phone.scheduler, "listTriggerIds"),
      jest.spyOn(phone.scheduler, "createTrigger"),
    ];

    await phone.ringNextAlarm();

    const firstLaterCall = Math.min(...laterSpies.map((spy) => spy.mock.invocationCallOrder[0]!));
    expect(play.mock.invocationCallOrder[0]).toBeLessThan(firstLaterCall);
  });

  test("starts the service and shows the app over the lock screen", async () => {
    const { phone } = await startWithAlarms([{}]);

    await phone.ringNextAlarm();

    expect(phone.ringingHost.isServiceRunning()).toBe(true);
    expect(phone.ringingHost.isOverLockScreen()).toBe(true);
  });

  test("schedules next week's trigger before anyone dismisses", async () => {
    const { phone } = await startWithAlarms([{ repeatDays: TUESDAY }]);

    await phone.ringNextAlarm();

    expect(listArmedTimes(phone)).toEqual(["2027-01-19T07:00Z"]);
  });

  test("does not schedule a one-time alarm again", async () => {
    const { phone } = await startWithAlarms([{}]);

    await phone.ringNextAlarm();

    expect(listArmedTimes(phone)).toEqual([]);
  });

  test.each(["switched off", "deleted"])(
    "for an alarm that was %s leaves no sound, notification or service",
    async (change) => {
      const { phone, runtime, alarm } = await startWithAlarms([{}]);
      const [ring] = phone.scheduler.listTriggers();
      if (change === "deleted") await runtime.deleteAlarm(alarm.id);
      else await runtime.switchAlarm(alarm.id, false);
      await phone.scheduler.createTrigger(ring!);

      await phone.ringNextAlarm();

      expect(phone.audio.calls).toEqual([]);
      expect(phone.scheduler.listNotifications()).toEqual([]);
      expect(phone.ringingHost.isServiceRunning()).toBe(false);
    },
  );

  test("that arrives again after the dismissal rings nothing", async () => {
    const { phone, runtime } = await startWithAlarms([{ repeatDays: TUESDAY }]);
    await phone.ringNextAlarm();
    const [ring] = listQueuedRings(phone);
    await phone.advanceBy(1000);
    await dismissCurrentRing(phone);

    await runtime.handleDelivery(ring!);

    expect(listQueuedTimes(phone)).toEqual([]);
  });

  test("that is lost is replaced by the timer of a running app", async () => {
    const { phone } = await startWithAlarms([{}]);
    phone.scheduler.setArmed(false);

    await phone.advanceTo("2027-01-12T07:00Z");

    expect(isTonePlaying(phone)).toBe(true);
  });
});

describe("overlapping alarms", () => {
  test("at one time ring in group order, one after the other", async () => {
    const { phone, runtime } = await startWithAlarms([{ volume: 2 }]);
    const gym = await runtime.createGroup("Gym");
    await runtime.saveAlarm(buildAlarmInput({ groupId: gym.id, volume: 9 }));
    await runtime.moveGroup(gym.id, "up");
    await phone.advanceTo("2027-01-12T07:00Z");

    await dismissCurrentRing(phone);

    expect(phone.audio.calls).toMatchObject([
      { method: "play", gain: 0.9 },
      { method: "stop" },
      { method: "play", gain: 0.2 },
    ]);
  });

  test("the second opens when the first is solved 40 minutes later", async () => {
    const { phone } = await startWithAlarms([{}, { minute: 10 }]);
    await phone.advanceTo("2027-01-12T07:40Z");

    await dismissCurrentRing(phone);

    expect(listQueuedTimes(phone)).toEqual(["2027-01-12T07:10Z"]);
    expect(isTonePlaying(phone)).toBe(true);
  });

  test("a repeated dismissal of the first does not dismiss the second", async () => {
    const { phone, runtime } = await startWithAlarms([{}, {}]);
    await phone.ringNextAlarm();
    const [first, second] = listQueuedRings(phone);

    await Promise.all([runtime.dismissRing(first!.id), runtime.dismissRing(first!.id)]);

    expect(listQueuedRings(phone)).toEqual([second]);
  });
});

describe("a dismissal", () => {
  test("stops the sound and the vibration before it awaits anything", async () => {
    const { phone, runtime } = await startWithAlarms([{}]);
    await phone.ringNextAlarm();

    void runtime.dismissRing(listQueuedRings(phone)[0]!.id);

    expect(isTonePlaying(phone)).toBe(false);
    expect(phone.vibrator.isVibrating()).toBe(false);
  });

  test.each([
    ["switches a one-time alarm off", 0, false],
    ["leaves a repeating alarm on", TUESDAY, true],
  ])("%s", async (_description, repeatDays, expected) => {
    const { phone, alarm } = await startWithAlarms([{ repeatDays }]);
    await phone.ringNextAlarm();

    await dismissCurrentRing(phone);

    expect((await readStoredData(phone)).alarms.get(alarm.id)?.enabled).toBe(expected);
  });

  test("keeps a one-time alarm that was moved to another time while it rang", async () => {
    const { phone, runtime, alarm } = await startWithAlarms([{}]);
    await phone.ringNextAlarm();
    await runtime.saveAlarm({ ...alarm, hour: 8 });

    await dismissCurrentRing(phone);

    expect(listArmedTimes(phone)).toEqual(["2027-01-12T08:00Z"]);
  });

  test("removes the notification and stops the service", async () => {
    const { phone } = await startWithAlarms([{}]);
    await phone.ringNextAlarm();

    await dismissCurrentRing(phone);

    expect(phone.scheduler.listNotifications()).toEqual([]);
    expect(phone.ringingHost.isServiceRunning()).toBe(false);
  });

  test("leaves the lock screen before it publishes the empty queue", async () => {
    const { phone, runtime } = await startWithAlarms([{}]);
    await phone.ringNextAlarm();
    const lockScreenStates = new Set<boolean>();
    runtime.subscribe(() => {
      if (listQueuedRings(phone).length > 0) return;
      lockScreenStates.add(phone.ringingHost.isOverLockScreen());
    });

    await dismissCurrentRing(phone);

    expect([...lockScreenStates]).toEqual([false]);
  });
});

test("a ring that the process's death interrupted sounds again when the app opens", async () => {
  const { phone } = await startWithAlarms([{ repeatDays: TUESDAY }]);
  await phone.ringNextAlarm();
  await phone.advanceBy(20 * MINUTE_MS);
  await phone.killApp();

  await phone.startApp();

  expect(listQueuedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
  expect(isTonePlaying(phone)).toBe(true);
  expect(listArmedTimes(phone)).toEqual(["2027-01-19T07:00Z"]);
});

test("a notification that is swiped away while ringing is posted again", async () => {
  const { phone, runtime } = await startWithAlarms([{}]);
  await phone.ringNextAlarm();
  const [ring] = listQueuedRings(phone);
  await phone.scheduler.removeAlarmNotification(ring!.id);

  await runtime.reconcile();

  expect(phone.scheduler.listNotifications()).toMatchObject([{ ring }]);
});

import { EVERY_DAY } from "../../../src/models/RepeatDays";
import {
  listArmedTimes,
  listMissedTimes,
  listQueuedTimes,
  readStoredData,
} from "../support/phoneQueries";
import { startWithAlarms } from "../support/startWithAlarms";

describe("a one-time alarm at 07:00 on a phone that is off until 10:00", () => {
  async function bootAfterAlarm() {
    const context = await startWithAlarms([{}], { now: "2027-01-12T06:00Z" });
    await context.phone.reboot({ bootAt: "2027-01-12T10:00Z" });
    return context;
  }

  test("is reported as missed", async () => {
    const { phone } = await bootAfterAlarm();

    expect(listMissedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
  });

  test("is switched off", async () => {
    const { phone, alarm } = await bootAfterAlarm();

    expect((await readStoredData(phone)).alarms.get(alarm.id)?.enabled).toBe(false);
  });

  test("sounds nothing, then or the next day", async () => {
    const { phone } = await bootAfterAlarm();
    const notificationsAtBoot = phone.scheduler.listNotifications();

    await phone.advanceTo("2027-01-13T12:00Z");

    expect(phone.audio.calls.filter(({ method }) => method === "play")).toEqual([]);
    expect([...notificationsAtBoot, ...phone.scheduler.listNotifications()]).toEqual([]);
  });
});

test.each([
  ["07:15:00.000", ["2027-01-12T07:00Z"]],
  ["07:15:00.001", []],
])("a start at %s after a force-stop queues %j", async (time, expected) => {
  const { phone } = await startWithAlarms([{}]);
  await phone.forceStop();
  await phone.advanceTo(`2027-01-12T${time}Z`);

  await phone.startApp();

  expect(listQueuedTimes(phone)).toEqual(expected);
});

test("several missed occurrences are reported together, in order", async () => {
  const { phone } = await startWithAlarms([{ repeatDays: EVERY_DAY }]);

  await phone.reboot({ bootAt: "2027-01-13T12:00Z" });

  expect(listMissedTimes(phone)).toEqual(["2027-01-12T07:00Z", "2027-01-13T07:00Z"]);
});

test("a repeating alarm that was missed keeps all its triggers", async () => {
  const { phone } = await startWithAlarms([{ repeatDays: EVERY_DAY }]);

  await phone.reboot({ bootAt: "2027-01-13T12:00Z" });

  expect(listArmedTimes(phone)).toHaveLength(7);
});

test("of two alarms before a boot, the old one is missed and the recent one rings", async () => {
  const { phone } = await startWithAlarms([{ hour: 6 }, { hour: 7 }]);

  await phone.reboot({ bootAt: "2027-01-12T07:05Z" });

  expect(listMissedTimes(phone)).toEqual(["2027-01-12T06:00Z"]);
  expect(listQueuedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
});

test("a stored ring is missed when the phone was off for an hour", async () => {
  const { phone } = await startWithAlarms([{}]);
  await phone.ringNextAlarm();

  await phone.reboot({ bootAt: "2027-01-12T08:00Z" });

  expect(listMissedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
});

test("a stored ring continues after a reboot in its 20th minute", async () => {
  const { phone } = await startWithAlarms([{}]);
  await phone.advanceTo("2027-01-12T07:20Z");

  await phone.reboot({ bootAt: "2027-01-12T07:22Z" });

  expect(listQueuedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
});

test("an alarm that the clock jumps over is queued if another is ringing", async () => {
  const { phone } = await startWithAlarms([{}, { hour: 8 }]);
  await phone.ringNextAlarm();

  await phone.setClock("2027-01-12T10:00Z");

  expect(listQueuedTimes(phone)).toEqual(["2027-01-12T07:00Z", "2027-01-12T08:00Z"]);
});

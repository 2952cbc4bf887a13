import { formatCountdown } from "../../../src/core/time/format";
import { EVERY_DAY } from "../../../src/models/RepeatDays";
import { MONDAY, TUESDAY, WEDNESDAY } from "../../support/calendar";
import {
  isTonePlaying,
  listArmedTimes,
  listMissedTimes,
  listQueuedTimes,
} from "../support/phoneQueries";
import { startWithAlarms } from "../support/startWithAlarms";
import { dismissCurrentRing, dismissRingsUntil } from "../support/userActions";

test("a Monday and Wednesday alarm rings five times in 15 days from a Sunday", async () => {
  const { phone } = await startWithAlarms(
    [{ hour: 6, minute: 30, repeatDays: MONDAY | WEDNESDAY }],
    { now: "2027-01-10T12:00Z" },
  );

  const ringTimes = await dismissRingsUntil(phone, "2027-01-25T12:00Z");

  expect(ringTimes).toEqual([11, 13, 18, 20, 25].map((day) => `2027-01-${day}T06:30Z`));
});

describe("across a daylight-saving change", () => {
  test("the trigger and the countdown use the offset of the alarm's morning", async () => {
    const { phone, runtime } = await startWithAlarms([{ hour: 8, minute: 30 }], {
      now: "2027-03-27T23:00+01:00",
      timeZone: "Europe/Berlin",
    });

    const remainingMs = runtime.getSnapshot().nextRing!.occurrenceMs - phone.clock.getNowMs();

    expect(listArmedTimes(phone)).toEqual(["2027-03-28T06:30Z"]);
    expect(formatCountdown(remainingMs)).toBe("in 8 h 30 m");
  });

  test("a time that occurs twice rings once", async () => {
    const { phone } = await startWithAlarms([{ hour: 1, minute: 30, repeatDays: EVERY_DAY }], {
      now: "2027-11-06T12:00Z",
      timeZone: "America/New_York",
    });

    const ringTimes = await dismissRingsUntil(phone, "2027-11-08T00:00Z");

    expect(ringTimes).toEqual(["2027-11-07T05:30Z"]);
  });
});

describe("when the time zone changes", () => {
  test("the trigger and the next alarm follow the local time", async () => {
    const { phone, runtime } = await startWithAlarms([{ repeatDays: EVERY_DAY }], {
      now: "2027-06-10T12:00Z",
      timeZone: "Europe/Berlin",
    });

    await phone.setTimeZone("Europe/London");

    expect(listArmedTimes(phone)[0]).toBe("2027-06-11T06:00Z");
    expect(runtime.getSnapshot().nextRing?.occurrenceMs).toBe(Date.parse("2027-06-11T06:00Z"));
  });

  describe("at 06:05 in London, a daily alarm at 07:00", () => {
    const startInLondon = () =>
      startWithAlarms([{ repeatDays: EVERY_DAY }], {
        now: "2027-01-12T06:05Z",
        timeZone: "Europe/London",
      });

    test("rings at once if it is now 07:05", async () => {
      const { phone } = await startInLondon();

      await phone.setTimeZone("Europe/Berlin");

      expect(isTonePlaying(phone)).toBe(true);
    });

    test("is reported as missed if it is now 08:05", async () => {
      const { phone } = await startInLondon();

      await phone.setTimeZone("Europe/Helsinki");

      expect(listQueuedTimes(phone)).toEqual([]);
      expect(listMissedTimes(phone)).toEqual(["2027-01-12T05:00Z"]);
    });
  });
});

describe("when the clock is set back to before an alarm", () => {
  test("it rings today", async () => {
    const { phone } = await startWithAlarms([{ hour: 10, repeatDays: EVERY_DAY }], {
      now: "2027-01-11T11:00Z",
    });

    await phone.setClock("2027-01-11T09:00Z");

    expect(await dismissRingsUntil(phone, "2027-01-12T00:00Z")).toEqual(["2027-01-11T10:00Z"]);
  });

  test("it rings again after it was dismissed", async () => {
    const { phone } = await startWithAlarms([{ repeatDays: TUESDAY }]);
    await phone.ringNextAlarm();
    await dismissCurrentRing(phone);

    await phone.setClock("2027-01-12T06:50Z");

    expect(await dismissRingsUntil(phone, "2027-01-13T00:00Z")).toEqual(["2027-01-12T07:00Z"]);
  });

  test("it rings again if its time passes before the dismissal is written", async () => {
    const { phone } = await startWithAlarms([{ repeatDays: TUESDAY }]);
    await phone.ringNextAlarm();
    await phone.setClock("2027-01-12T06:59:58Z");

    const dismissal = dismissCurrentRing(phone);
    phone.clock.setNowMs(Date.parse("2027-01-12T07:00Z"));
    await dismissal;

    expect(listQueuedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
  });

  test("it is not queued a second time while it rings", async () => {
    const { phone } = await startWithAlarms([{ repeatDays: TUESDAY }]);
    await phone.ringNextAlarm();
    await phone.setClock("2027-01-12T06:59:58Z");

    await phone.advanceTo("2027-01-12T07:01Z");

    expect(listQueuedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
  });
});

test("a weekly alarm rings when the phone starts just after it, a week later", async () => {
  const { phone } = await startWithAlarms([{ repeatDays: TUESDAY }]);

  await phone.reboot({ bootAt: "2027-01-19T07:05Z" });

  expect(listQueuedTimes(phone)).toEqual(["2027-01-19T07:00Z"]);
});

test("a switch-off just after the alarm's time does not cancel its ring", async () => {
  const { phone, runtime, alarm } = await startWithAlarms([{}]);
  phone.clock.setNowMs(Date.parse("2027-01-12T07:00:00.050Z"));

  await runtime.switchAlarm(alarm.id, false);

  expect(listQueuedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
});

test("an alarm whose time passes while it is being scheduled rings", async () => {
  const { phone, runtime, alarm } = await startWithAlarms([{}], { now: "2027-01-12T06:59:59Z" });
  jest.spyOn(phone.scheduler, "createTrigger").mockImplementationOnce(async () => {
    phone.clock.setNowMs(Date.parse("2027-01-12T07:00:01Z"));
  });

  await runtime.saveAlarm(alarm);

  expect(listQueuedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
});

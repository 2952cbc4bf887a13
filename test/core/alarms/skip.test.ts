import { MONDAY_TO_FRIDAY, parseEpochDay } from "../../support/calendar";
import { listArmedTimes, readStoredData } from "../support/phoneQueries";
import { startWithAlarms } from "../support/startWithAlarms";
import { dismissRingsUntil } from "../support/userActions";

const SKIPPED_DAY = parseEpochDay("2027-01-13");

/** On Monday 11 January, an alarm for Monday to Friday skips Wednesday. */
async function startWithSkip() {
  const context = await startWithAlarms([{ repeatDays: MONDAY_TO_FRIDAY }]);
  await context.runtime.setDaySkipped([context.alarm.id], SKIPPED_DAY, true);
  return context;
}

function listMornings(...days: number[]): string[] {
  return days.map((day) => `2027-01-${day}T07:00Z`);
}

test("skipping Wednesday leaves the other days and the next Wednesday ringing", async () => {
  const { phone } = await startWithSkip();

  const ringTimes = await dismissRingsUntil(phone, "2027-01-20T12:00Z");

  expect(ringTimes).toEqual(listMornings(12, 14, 15, 18, 19, 20));
});

test("the trigger of a skipped weekday moves to the following week", async () => {
  const { phone } = await startWithSkip();

  expect(listArmedTimes(phone)).toEqual(listMornings(12, 14, 15, 18, 20));
});

test("restoring a day brings its trigger back", async () => {
  const { phone, runtime, alarm } = await startWithSkip();

  await runtime.setDaySkipped([alarm.id], SKIPPED_DAY, false);

  expect(listArmedTimes(phone)).toEqual(listMornings(12, 13, 14, 15, 18));
});

test("a skip means the same local date after a change of zone", async () => {
  const { phone } = await startWithSkip();
  await phone.setTimeZone("Asia/Tokyo");

  const ringTimes = await dismissRingsUntil(phone, "2027-01-14T12:00Z");

  expect(ringTimes).toEqual(["2027-01-11T22:00Z", "2027-01-13T22:00Z"]);
});

test("skipping a whole day skips its repeating alarms and keeps its one-time alarm", async () => {
  const { phone, runtime, alarms } = await startWithAlarms([
    { hour: 6, repeatDays: MONDAY_TO_FRIDAY },
    { hour: 7, repeatDays: MONDAY_TO_FRIDAY },
    { hour: 8 },
  ]);
  const alarmIds = alarms.map(({ id }) => id);

  await runtime.setDaySkipped(alarmIds, parseEpochDay("2027-01-12"), true);

  expect(await dismissRingsUntil(phone, "2027-01-13T00:00Z")).toEqual(["2027-01-12T08:00Z"]);
});

test.each([
  [{ minute: 5 }, []],
  [{ repeatDays: 127 }, []],
  [{ label: "Run", volume: 2 }, [SKIPPED_DAY]],
])("saving the alarm with %j leaves the skips %j", async (changes, expected) => {
  const { runtime, alarm } = await startWithSkip();

  const savedAlarm = await runtime.saveAlarm({ ...alarm, ...changes });

  expect(savedAlarm.skippedDays).toEqual(expected);
});

test("a copy starts with no skips", async () => {
  const { runtime, alarm } = await startWithSkip();

  const copy = await runtime.copyAlarm(alarm.id);

  expect(copy.skippedDays).toEqual([]);
});

test("a past skip is removed", async () => {
  const { phone, alarm } = await startWithSkip();

  await dismissRingsUntil(phone, "2027-01-15T12:00Z");

  expect((await readStoredData(phone)).alarms.get(alarm.id)?.skippedDays).toEqual([]);
});

test("a skip still holds after a flight west returns to its date", async () => {
  const { phone, runtime, alarm } = await startWithAlarms([{ repeatDays: MONDAY_TO_FRIDAY }], {
    now: "2027-01-12T12:00Z",
    timeZone: "Pacific/Auckland",
  });
  await runtime.setDaySkipped([alarm.id], SKIPPED_DAY, true);
  await phone.advanceTo("2027-01-14T01:00+13:00");

  await phone.setTimeZone("Pacific/Honolulu");

  expect(listArmedTimes(phone)[0]).toBe("2027-01-14T17:00Z");
});

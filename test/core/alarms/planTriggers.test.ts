import { planTriggers } from "../../../src/core/alarms/planTriggers";
import { EMPTY_APP_DATA, putAlarms, putGroups } from "../../../src/models/AppData";
import { EVERY_DAY } from "../../../src/models/RepeatDays";
import { buildAlarm } from "../../builders/buildAlarm";
import { buildGroup } from "../../builders/buildGroup";

const NOW_MS = Date.parse("2027-03-25T12:00Z");

function buildDailyAlarms(alarmCount: number) {
  const alarms = Array.from({ length: alarmCount }, (_, index) =>
    buildAlarm({ id: `a${index}`, hour: index % 24, minute: index % 59, repeatDays: EVERY_DAY }),
  );
  return putAlarms(putGroups(EMPTY_APP_DATA, [buildGroup()]), alarms);
}

/** Offsets are cached for the process, so each count needs a zone that nothing else has used. */
function countIntlCalls(alarmCount: number, timeZone: string): number {
  const { DateTimeFormat } = Intl;
  let callCount = 0;
  const spy = jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locales, options) => {
    const formatter = new DateTimeFormat(locales, options);
    const format = (date: Date) => {
      callCount += 1;
      return formatter.format(date);
    };
    return { format } as Intl.DateTimeFormat;
  });
  const data = buildDailyAlarms(alarmCount);
  planTriggers(data, data.alarms.keys(), { nowMs: NOW_MS, timeZone, suffix: "a" });
  spy.mockRestore();
  return callCount;
}

test("planning 1,000 alarms across an offset change calls Intl as often as planning 24", () => {
  const baselineCount = countIntlCalls(24, "Europe/Vienna");

  const callCount = countIntlCalls(1000, "Europe/Oslo");

  expect(baselineCount).toBeGreaterThan(0);
  expect(callCount).toBe(baselineCount);
});

test("planning again keeps the ids and the identity of the rows", () => {
  const data = buildDailyAlarms(2);
  const operation = { nowMs: NOW_MS, timeZone: "UTC", suffix: "a" };
  const planned = planTriggers(data, data.alarms.keys(), operation);

  const replanned = planTriggers(planned, data.alarms.keys(), { ...operation, suffix: "b" });

  expect(replanned.alarms).toBe(planned.alarms);
});

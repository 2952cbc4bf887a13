import { Temporal } from "@js-temporal/polyfill";
import fc from "fast-check";

import { getNextOccurrenceMs, listNextOccurrences } from "../../../src/core/time/occurrence";
import { DAY_MS, MINUTE_MS } from "../../../src/core/time/units";
import { EVERY_DAY } from "../../../src/models/RepeatDays";
import { MONDAY, parseEpochDay, WEDNESDAY } from "../../support/calendar";
import vectors from "./next-occurrence.json";

type Schedule = Parameters<typeof getNextOccurrenceMs>[0];

function getTemporalOccurrenceMs(schedule: Schedule, afterMs: number, timeZone: string): number {
  const { hour, minute, repeatDays } = schedule;
  const after = Temporal.Instant.fromEpochMilliseconds(afterMs).toZonedDateTimeISO(timeZone);
  for (let date = after.toPlainDate().subtract({ days: 1 }); ; date = date.add({ days: 1 })) {
    if (repeatDays !== 0 && (repeatDays & (1 << (date.dayOfWeek - 1))) === 0) continue;
    const { epochMilliseconds } = date.toPlainDateTime({ hour, minute }).toZonedDateTime(timeZone);
    if (epochMilliseconds > afterMs) return epochMilliseconds;
  }
}

/** Lists the offset changes of 2027, or one ordinary instant if the zone has none. */
function listTransitions(timeZone: string): Temporal.ZonedDateTime[] {
  const start = Temporal.ZonedDateTime.from({ year: 2027, month: 1, day: 1, timeZone });
  // The polyfill searches years ahead in a zone without changes, so sample the months first.
  const offsets = [2, 4, 7].map((month) => start.with({ month, day: 20 }).offset);
  if (offsets.every((offset) => offset === start.offset)) return [start];
  const first = start.getTimeZoneTransition("next")!;
  return [first, first.getTimeZoneTransition("next") ?? first];
}

describe("getNextOccurrenceMs", () => {
  test.each(vectors)(
    "finds $hour:$minute on days $repeatDays after $after in $timeZone",
    ({ timeZone, after, expected, ...schedule }) => {
      const instantMs = getNextOccurrenceMs(schedule, Date.parse(after), timeZone);

      expect(new Date(instantMs).toISOString()).toBe(expected);
    },
  );

  test("agrees with Temporal around the offset changes of every IANA zone", () => {
    const sample = fc.record({
      afterOffsetMs: fc.oneof(
        fc.integer({ min: -2 * DAY_MS, max: DAY_MS }),
        fc.integer({ min: -8, max: 8 }).map((count) => count * 15 * MINUTE_MS),
      ),
      // Relative to the local time at the change, so that most samples are in or near its gap.
      minuteOffset: fc.integer({ min: -9, max: 9 }).map((count) => count * 10),
      repeatDays: fc.oneof(fc.constantFrom(0, EVERY_DAY), fc.nat(EVERY_DAY)),
    });

    for (const [seed, timeZone] of Intl.supportedValuesOf("timeZone").entries()) {
      for (const transition of listTransitions(timeZone)) {
        const property = fc.property(sample, ({ afterOffsetMs, minuteOffset, repeatDays }) => {
          const { hour, minute } = transition.toPlainTime().add({ minutes: minuteOffset });
          const schedule = { hour, minute, repeatDays };
          const afterMs = transition.epochMilliseconds + afterOffsetMs;

          expect({ timeZone, instantMs: getNextOccurrenceMs(schedule, afterMs, timeZone) }).toEqual(
            { timeZone, instantMs: getTemporalOccurrenceMs(schedule, afterMs, timeZone) },
          );
        });
        fc.assert(property, { seed, numRuns: 8 });
      }
    }
  });

  test("rejects an unknown time zone", () => {
    const schedule = { hour: 7, minute: 0, repeatDays: 0 };

    expect(() => getNextOccurrenceMs(schedule, 0, "Mars/Olympus")).toThrow(RangeError);
  });
});

describe("listNextOccurrences", () => {
  const mondayNoonMs = Date.parse("2027-01-11T12:00Z");

  function listDays(schedule: Omit<Schedule, "hour" | "minute">): number[] {
    return listNextOccurrences({ hour: 7, minute: 0, ...schedule }, mondayNoonMs, "UTC").map(
      ({ epochDay }) => epochDay,
    );
  }

  test("lists one occurrence per selected weekday, soonest first", () => {
    const days = listDays({ repeatDays: MONDAY | WEDNESDAY });

    expect(days).toEqual(["2027-01-13", "2027-01-18"].map(parseEpochDay));
  });

  test("moves a skipped weekday to the following week", () => {
    const skippedDays = [parseEpochDay("2027-01-13")];

    const days = listDays({ repeatDays: MONDAY | WEDNESDAY, skippedDays });

    expect(days).toEqual(["2027-01-18", "2027-01-20"].map(parseEpochDay));
  });

  test("starts a one-time schedule on firstDay", () => {
    const firstDay = parseEpochDay("2027-02-01");

    expect(listDays({ repeatDays: 0, firstDay })).toEqual([firstDay]);
  });
});

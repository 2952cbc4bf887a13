import {
  formatCountdown,
  formatDate,
  formatOccurrence,
  formatTimeOfDay,
  fromCalendarDate,
  toCalendarDate,
} from "../../../src/core/time/format";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../src/core/time/units";
import { parseEpochDay } from "../../support/calendar";

test.each([
  [3 * DAY_MS + 7 * HOUR_MS + 12 * MINUTE_MS, "in 3 d 7 h 12 m"],
  [DAY_MS, "in 1 d 0 h 0 m"],
  [DAY_MS - 1, "in 23 h 59 m"],
  [2 * HOUR_MS, "in 2 h 0 m"],
  [13 * MINUTE_MS - 1, "in 12 m"],
  [MINUTE_MS, "in 1 m"],
  [MINUTE_MS - 1, "in 59 s"],
  [-500, "in 0 s"],
])("formatCountdown rounds %i ms down to '%s'", (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  [6, 30, true, "06:30"],
  [0, 5, true, "00:05"],
  [0, 5, false, "12:05 AM"],
  [12, 0, false, "12:00 PM"],
  [19, 0, false, "7:00 PM"],
])("formatTimeOfDay formats %i:%i with is24Hour %s as '%s'", (hour, minute, is24Hour, expected) => {
  expect(formatTimeOfDay({ hour, minute }, is24Hour)).toBe(expected);
});

test("formatDate names the date whatever the zone of the process is", () => {
  expect(formatDate(parseEpochDay("2027-01-18"), "short")).toBe("Mon 18 Jan");
});

test("fromCalendarDate is the inverse of toCalendarDate", () => {
  const epochDay = parseEpochDay("2027-03-28");

  expect(fromCalendarDate(toCalendarDate(epochDay))).toBe(epochDay);
});

describe("formatOccurrence", () => {
  const moment = { nowMs: Date.parse("2027-01-11T12:00Z"), timeZone: "Europe/Berlin" };

  test("names only the weekday within the coming week", () => {
    const text = formatOccurrence(Date.parse("2027-01-17T05:30Z"), moment, true, false);

    expect(text).toBe("Sun 06:30");
  });

  test("adds the date from a week ahead", () => {
    const text = formatOccurrence(Date.parse("2027-01-18T05:30Z"), moment, true, false);

    expect(text).toBe("Mon 18 Jan, 06:30");
  });
});

import { getWeekdayIndex } from "../../src/models/EpochDay";
import { parseEpochDay } from "../support/calendar";

test.each([
  ["2027-01-11", 0],
  ["2027-01-17", 6],
  ["1969-12-28", 6],
])("getWeekdayIndex maps %s to %i", (date, expected) => {
  expect(getWeekdayIndex(parseEpochDay(date))).toBe(expected);
});

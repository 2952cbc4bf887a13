import { toInstantMs, toLocalDateTime } from "../../../src/core/time/localTime";
import { parseEpochDay } from "../../support/calendar";

describe("toLocalDateTime", () => {
  test.each([
    ["2027-03-28T00:59Z", "Europe/Berlin", "2027-03-28", 1, 59],
    ["2027-03-28T01:00Z", "Europe/Berlin", "2027-03-28", 3, 0],
    ["2027-01-11T12:00Z", "Pacific/Kiritimati", "2027-01-12", 2, 0],
    ["2027-01-11T02:00Z", "America/St_Johns", "2027-01-10", 22, 30],
  ])("converts %s in %s", (instant, timeZone, date, hour, minute) => {
    const local = toLocalDateTime(Date.parse(instant), timeZone);

    expect(local).toEqual({ epochDay: parseEpochDay(date), hour, minute });
  });
});

describe("toInstantMs", () => {
  const time = { hour: 2, minute: 30 };

  test("moves a time in a daylight-saving gap forward by the length of the gap", () => {
    const instantMs = toInstantMs(parseEpochDay("2027-03-28"), time, "Europe/Berlin");

    expect(instantMs).toBe(Date.parse("2027-03-28T03:30+02:00"));
  });

  test("resolves a time that occurs twice to the first", () => {
    const instantMs = toInstantMs(parseEpochDay("2027-10-31"), time, "Europe/Berlin");

    expect(instantMs).toBe(Date.parse("2027-10-31T02:30+02:00"));
  });
});

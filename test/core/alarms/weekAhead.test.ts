import { listWeekAhead } from "../../../src/core/alarms/weekAhead";
import type { Alarm } from "../../../src/models/Alarm";
import { createTable } from "../../../src/models/AppData";
import { buildAlarm } from "../../builders/buildAlarm";
import { buildGroup } from "../../builders/buildGroup";
import { MONDAY, MONDAY_TO_FRIDAY, parseEpochDay, WEDNESDAY } from "../../support/calendar";

const MONDAY_NOON = { nowMs: Date.parse("2027-01-11T12:00Z"), timeZone: "UTC" };

function listWeek(alarms: Alarm[], groups = [buildGroup()]) {
  return listWeekAhead({ groups: createTable(groups), alarms: createTable(alarms) }, MONDAY_NOON);
}

function countEntries(week: ReturnType<typeof listWeek>): number[] {
  return week.map(({ entries }) => entries.length);
}

test("the week is today and the next seven days", () => {
  const days = listWeek([]).map(({ epochDay }) => epochDay);

  expect(days).toEqual(
    [11, 12, 13, 14, 15, 16, 17, 18].map((day) => parseEpochDay(`2027-01-${day}`)),
  );
});

test.each([
  ["a one-time alarm once", {}, [0, 1, 0, 0, 0, 0, 0, 0]],
  ["today's weekday twice", { hour: 18, repeatDays: MONDAY }, [1, 0, 0, 0, 0, 0, 0, 1]],
  ["nothing that has passed", { repeatDays: MONDAY_TO_FRIDAY }, [0, 1, 1, 1, 1, 0, 0, 1]],
  ["no alarm that is off", { enabled: false }, [0, 0, 0, 0, 0, 0, 0, 0]],
])("the week lists %s", (_description, fields, expected) => {
  expect(countEntries(listWeek([buildAlarm(fields)]))).toEqual(expected);
});

test.each([
  ["nothing of a group that is off", null, [0, 0, 0, 0, 0, 0, 0, 0]],
  ["a paused group from its resume date", parseEpochDay("2027-01-15"), [0, 0, 0, 0, 1, 0, 0, 1]],
])("the week lists %s", (_description, resumeDay, expected) => {
  const alarm = buildAlarm({ repeatDays: MONDAY_TO_FRIDAY });

  const week = listWeek([alarm], [buildGroup({ enabled: false, resumeDay })]);

  expect(countEntries(week)).toEqual(expected);
});

test("a skipped occurrence is listed and marked", () => {
  const epochDay = parseEpochDay("2027-01-13");

  const week = listWeek([buildAlarm({ repeatDays: WEDNESDAY, skippedDays: [epochDay] })]);

  expect(week.flatMap(({ entries }) => entries)).toMatchObject([{ epochDay, isSkipped: true }]);
});

test("a day is ordered by time, then by group", () => {
  const groups = [buildGroup(), buildGroup({ id: "group-2", sortOrder: 1 })];
  const alarms = [
    buildAlarm({ id: "second group", groupId: "group-2" }),
    buildAlarm({ id: "first group" }),
    buildAlarm({ id: "earlier", groupId: "group-2", hour: 6 }),
  ];

  const ids = listWeek(alarms, groups)[1]?.entries.map(({ alarm }) => alarm.id);

  expect(ids).toEqual(["earlier", "first group", "second group"]);
});

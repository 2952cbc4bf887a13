import { buildAlarmInput } from "../../builders/buildAlarmInput";
import { MONDAY_TO_FRIDAY, parseEpochDay } from "../../support/calendar";
import { listArmedTimes, readStoredData } from "../support/phoneQueries";
import { startWithAlarms } from "../support/startWithAlarms";
import { dismissRingsUntil } from "../support/userActions";

const RESUME_DAY = parseEpochDay("2027-01-18");

/** "Work" rings Monday to Friday at 06:30, and is paused on Friday 8 January until Monday 18. */
async function startPaused() {
  const context = await startWithAlarms([{ hour: 6, minute: 30, repeatDays: MONDAY_TO_FRIDAY }], {
    now: "2027-01-08T12:00Z",
  });
  await context.runtime.pauseGroup(context.group.id, RESUME_DAY);
  return context;
}

describe("a paused group", () => {
  test("is off, and its alarms stay on", async () => {
    const { phone, group, alarm } = await startPaused();

    const { groups, alarms } = await readStoredData(phone);

    expect(groups.get(group.id)).toMatchObject({ enabled: false, resumeDay: RESUME_DAY });
    expect(alarms.get(alarm.id)?.enabled).toBe(true);
  });

  test("has its first triggers after the pause armed at once", async () => {
    const { phone } = await startPaused();

    expect(listArmedTimes(phone)).toEqual(
      [18, 19, 20, 21, 22].map((day) => `2027-01-${day}T06:30Z`),
    );
  });

  test("provides the next alarm", async () => {
    const { runtime } = await startPaused();

    expect(runtime.getSnapshot().nextRing?.occurrenceMs).toBe(Date.parse("2027-01-18T06:30Z"));
  });

  test("first rings on its resume date although the app is never opened", async () => {
    const { phone } = await startPaused();

    const ringTimes = await dismissRingsUntil(phone, "2027-01-18T12:00Z");

    expect(ringTimes).toEqual(["2027-01-18T06:30Z"]);
  });

  test("first rings on its resume date after a reboot", async () => {
    const { phone } = await startPaused();
    await phone.reboot({ bootAt: "2027-01-13T12:00Z" });

    const ringTimes = await dismissRingsUntil(phone, "2027-01-18T12:00Z");

    expect(ringTimes).toEqual(["2027-01-18T06:30Z"]);
  });

  test("first rings on the same local date after a change of zone", async () => {
    const { phone } = await startPaused();
    await phone.setTimeZone("Asia/Tokyo");

    const ringTimes = await dismissRingsUntil(phone, "2027-01-18T12:00Z");

    expect(ringTimes).toEqual(["2027-01-17T21:30Z"]);
  });

  test("switches itself on at midnight of its resume date", async () => {
    const { phone, runtime, group } = await startPaused();

    await phone.advanceTo("2027-01-18T00:00Z");

    const resumedGroup = runtime.getSnapshot().groups.get(group.id);
    expect(resumedGroup).toMatchObject({ enabled: true, resumeDay: null });
  });

  test("rings an alarm at 00:00 of its resume date", async () => {
    const { phone, runtime, group } = await startPaused();
    await runtime.saveAlarm(buildAlarmInput({ groupId: group.id, hour: 0 }));

    const ringTimes = await dismissRingsUntil(phone, "2027-01-18T01:00Z");

    expect(ringTimes).toEqual(["2027-01-18T00:00Z"]);
  });

  test("resumes now when it is switched on", async () => {
    const { phone, runtime, group } = await startPaused();

    await runtime.switchGroup(group.id, true);

    expect(listArmedTimes(phone)[0]).toBe("2027-01-11T06:30Z");
  });

  test("stays off when its date is removed", async () => {
    const { phone, runtime, group } = await startPaused();

    await runtime.switchGroup(group.id, false);

    expect(await dismissRingsUntil(phone, "2027-02-01T00:00Z")).toEqual([]);
  });

  test("moves its triggers when its date changes", async () => {
    const { phone, runtime, group } = await startPaused();

    await runtime.pauseGroup(group.id, parseEpochDay("2027-01-13"));

    expect(listArmedTimes(phone)[0]).toBe("2027-01-13T06:30Z");
  });

  test("schedules no alarm that is off", async () => {
    const { phone, runtime, alarm } = await startPaused();

    await runtime.switchAlarm(alarm.id, false);

    expect(listArmedTimes(phone)).toEqual([]);
  });
});

test.each(["2027-01-10", "2027-01-11", "an invalid date"])(
  "on 2027-01-11 pauseGroup rejects %s",
  async (date) => {
    const { runtime, group } = await startWithAlarms([]);

    const pause = runtime.pauseGroup(group.id, parseEpochDay(date));

    await expect(pause).rejects.toMatchObject({ code: "dateNotInFuture" });
  },
);

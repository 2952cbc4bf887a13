import { MINUTE_MS, SECOND_MS } from "../../../src/core/time/units";
import { getSkyKind } from "../../../src/features/home/components/HeaderSky";
import { EVERY_DAY } from "../../../src/models/RepeatDays";
import { buildAlarm } from "../../builders/buildAlarm";
import { buildGroup } from "../../builders/buildGroup";
import { MONDAY, parseEpochDay, WEDNESDAY } from "../../support/calendar";
import { LANDSCAPE, resizeWindow, resumeApp, sendAppToBackground } from "../../support/device";
import { getHeader } from "../../support/home";
import { renderApp, type RenderedApp } from "../../support/renderApp";
import { actAndSettle, advanceTime } from "../../support/time";

const SHOW_COUNTDOWN = { showRemainingTime: true };

describe("the next alarm", () => {
  it("has a weekday, a time and a group, and no countdown by default", async () => {
    await renderApp({ alarms: [buildAlarm({ hour: 6, minute: 30 })] });
    expect(getHeader()).toHaveAccessibleName("Next alarm, Tue 06:30, Work");
  });

  it("follows the format of a 12-hour phone", async () => {
    await renderApp({ is24Hour: false, alarms: [buildAlarm({ hour: 22 })] });
    expect(getHeader()).toHaveTextContent(/Mon 10:00 PM/);
  });

  it("has a date when it is a week away", async () => {
    await renderApp({ alarms: [buildAlarm({ hour: 9, repeatDays: MONDAY })] });
    expect(getHeader()).toHaveAccessibleName("Next alarm · Mon 18 Jan, Mon 09:00, Work");
  });

  it("has a date when it ends a pause", async () => {
    const group = buildGroup({ enabled: false, resumeDay: parseEpochDay("2027-01-14") });
    await renderApp({ groups: [group], alarms: [buildAlarm({ repeatDays: EVERY_DAY })] });
    expect(getHeader()).toHaveAccessibleName("Next alarm · Thu 14 Jan, Thu 07:00, Work");
  });

  it("is that of the first group when two are due together", async () => {
    await renderApp({
      groups: [buildGroup({ sortOrder: 1 }), buildGroup({ id: "gym", name: "Gym", sortOrder: 0 })],
      alarms: [buildAlarm(), buildAlarm({ id: "gym-alarm", groupId: "gym" })],
    });
    expect(getHeader()).toHaveAccessibleName("Next alarm, Tue 07:00, Gym");
  });

  it("stays in view in a short window", async () => {
    await renderApp({ alarms: [buildAlarm()] });
    await resizeWindow(LANDSCAPE);
    expect(getHeader()).toHaveTextContent(/^Tue 07:00/);
  });

  it("is replaced by the cause when all groups are off", async () => {
    await renderApp({ groups: [buildGroup({ enabled: false })], alarms: [buildAlarm()] });
    expect(getHeader()).toHaveAccessibleName("No alarms set, All groups are off");
  });
});

describe("the countdown", () => {
  function renderCountdown(now: string): Promise<RenderedApp> {
    return renderApp({ now, alarms: [buildAlarm()], settings: SHOW_COUNTDOWN });
  }

  it("includes days, and rounds down to the minute", async () => {
    const alarms = [buildAlarm({ hour: 19, minute: 13, repeatDays: WEDNESDAY })];
    await renderApp({ now: "2027-01-11T12:00:01Z", alarms, settings: SHOW_COUNTDOWN });
    expect(getHeader()).toHaveTextContent(/in 2 d 7 h 12 m/);
  });

  it("changes just after the minute boundary", async () => {
    await renderCountdown("2027-01-11T06:47:40Z");
    await advanceTime(20 * SECOND_MS + 1);
    expect(getHeader()).toHaveTextContent(/in 11 m/);
  });

  it("counts seconds in the last minute", async () => {
    await renderCountdown("2027-01-11T06:58:50Z");
    await advanceTime(24.5 * SECOND_MS);
    expect(getHeader()).toHaveTextContent(/in 45 s/);
  });

  it("stops while the app is in the background", async () => {
    await renderCountdown("2027-01-11T06:47:40Z");
    await sendAppToBackground();
    await advanceTime(5 * MINUTE_MS);
    expect(getHeader()).toHaveTextContent(/in 12 m/);
  });

  it("is current again on resume", async () => {
    await renderCountdown("2027-01-11T06:47:40Z");
    await sendAppToBackground();
    await advanceTime(5 * MINUTE_MS);
    await resumeApp();
    expect(getHeader()).toHaveTextContent(/in 7 m/);
  });

  it("follows a change of the time zone", async () => {
    const phone = await renderCountdown("2027-01-11T03:00:00Z");
    await actAndSettle(() => phone.setTimeZone("Europe/Berlin"));
    expect(getHeader()).toHaveTextContent(/in 3 h 0 m/);
  });
});

describe("the sky", () => {
  it.each([
    [4, "night"],
    [5, "twilight"],
    [7, "twilight"],
    [8, "day"],
    [17, "day"],
    [18, "twilight"],
    [20, "twilight"],
    [21, "night"],
  ])("of an alarm in hour %d is %s", (hour, skyKind) => {
    expect(getSkyKind(hour)).toBe(skyKind);
  });
});

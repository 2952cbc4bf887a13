import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "../../src/core/time/units";
import { buildAlarm } from "../builders/buildAlarm";
import { buildGroup } from "../builders/buildGroup";
import { MONDAY, WEDNESDAY } from "../support/calendar";
import {
  enterText,
  getButton,
  getSwitch,
  pressButton,
  pressRadio,
  pressSwitch,
  queryAlert,
  queryHeading,
} from "../support/controls";
import { pressBack } from "../support/device";
import {
  getAlarmRow,
  getHeader,
  listAlarmTimes,
  listGroupNames,
  openAlarm,
  selectMenuItem,
  swipeRow,
} from "../support/home";
import { renderApp, type RenderedApp, restartApp } from "../support/renderApp";
import { advanceTime } from "../support/time";

let phone: RenderedApp;

describe("Empty app", () => {
  beforeEach(async () => {
    await renderApp({ settings: { permissionsAcknowledged: false } });
    await pressButton("Continue");
  });

  it("shows the empty state", () => {
    expect(queryHeading("Create your first group")).toBeOnTheScreen();
  });

  it('reads "No alarms set" in the header', () => {
    expect(getHeader()).toHaveTextContent(/^No alarms set/);
  });
});

describe("Group off and on restores state", () => {
  beforeEach(async () => {
    const alarmB = buildAlarm({ id: "b", hour: 8, label: "B", enabled: false });
    await renderApp({ alarms: [buildAlarm({ label: "A" }), alarmB] });
    await pressSwitch("Work");
  });

  it("keeps both alarms while the group is off", () => {
    expect(listAlarmTimes()).toEqual(["07:00", "08:00"]);
  });

  it("has A on afterwards", async () => {
    await pressSwitch("Work");
    expect(getSwitch("Alarm 07:00, A")).toBeChecked();
  });

  it("has B off afterwards", async () => {
    await pressSwitch("Work");
    expect(getSwitch("Alarm 08:00, B")).not.toBeChecked();
  });
});

describe("Group off removes its alarms from the next alarm", () => {
  beforeEach(async () => {
    phone = await renderApp({ alarms: [buildAlarm()] });
    await pressSwitch("Work");
  });

  it('shows "No alarms set" in the header', () => {
    expect(getHeader()).toHaveTextContent(/^No alarms set/);
  });

  it("leaves no trigger scheduled", () => {
    expect(phone.scheduler.listTriggers()).toEqual([]);
  });
});

describe("Copy +10 minutes across midnight", () => {
  beforeEach(async () => {
    const alarm = buildAlarm({ hour: 23, minute: 55, repeatDays: MONDAY | WEDNESDAY });
    await renderApp({ alarms: [alarm] });
    await swipeRow("23:55", "right");
  });

  it("creates an alarm at 00:05 on the same days", () => {
    expect(getAlarmRow("00:05")).toHaveAccessibleName(/^00:05, Monday, Wednesday, Dismiss/);
  });

  it("enables the copy", () => {
    expect(getSwitch("Alarm 00:05")).toBeChecked();
  });

  it("puts the copy in the same group", () => {
    expect(getButton("Work, 2 active alarms")).toBeOnTheScreen();
  });

  it("removes the copy on Undo", async () => {
    await pressButton("Undo");
    expect(listAlarmTimes()).toEqual(["23:55"]);
  });
});

describe("Countdown", () => {
  beforeEach(async () => {
    await renderApp({ now: "2027-01-11T05:00:00Z", alarms: [buildAlarm()] });
    await selectMenuItem("Settings");
    await pressSwitch("Show remaining time");
    await pressBack();
  });

  it('shows "in 2 h 0 m" in the header', () => {
    expect(getHeader()).toHaveTextContent(/in 2 h 0 m/);
  });

  it("decreases as time passes", async () => {
    await advanceTime(3 * MINUTE_MS);
    expect(getHeader()).toHaveTextContent(/in 1 h 57 m/);
  });
});

describe("Ringtone preview", () => {
  beforeEach(async () => {
    phone = await renderApp({ alarms: [buildAlarm()] });
    await openAlarm("07:00");
    await pressButton(/^Ringtone/);
    await pressRadio("Wind Chimes");
    await pressRadio("Kalimba");
  });

  it("plays only the tone that was tapped last", () => {
    expect(phone.audio.getPlayingSound()).toMatchObject({ assetFile: "ringtone_kalimba.ogg" });
    expect(screen.getByHintText("Stops the preview")).toHaveAccessibleName("Kalimba");
  });

  it("stops the sound on leaving", async () => {
    await pressBack();
    expect(phone.audio.getPlayingSound()).toBeNull();
  });
});

describe("Validation", () => {
  beforeEach(async () => {
    phone = await renderApp({ groups: [buildGroup({ name: "Work" })] });
    await pressButton("New group");
    await enterText("Name", "work");
    await pressButton("Save");
  });

  it('shows "Name already used"', () => {
    expect(queryAlert()).toHaveTextContent("Name already used");
  });

  it("saves nothing", async () => {
    await restartApp(phone);
    expect(listGroupNames()).toEqual(["Work"]);
  });
});

import { within } from "@testing-library/react-native";

import { buildAlarm } from "../../builders/buildAlarm";
import { buildGroup } from "../../builders/buildGroup";
import { getButton, getSwitch, pressButton, pressSwitch } from "../../support/controls";
import { getAlarmRow, listAlarmTimes } from "../../support/home";
import { renderApp, type RenderedApp } from "../../support/renderApp";
import { queryToast, SAVE_FAILED } from "../../support/toast";

const GROUP_OFF = { groups: [buildGroup({ enabled: false })] };

describe("an alarm row", () => {
  it("has its position by time", async () => {
    await renderApp({ alarms: [buildAlarm({ hour: 9 }), buildAlarm({ id: "early", hour: 6 })] });
    expect(listAlarmTimes()).toEqual(["06:00", "09:00"]);
  });

  it("is named by its time, label, days and dismiss method", async () => {
    await renderApp({ alarms: [buildAlarm({ label: "Gym", dismissMethod: "math" })] });
    expect(getAlarmRow("07:00")).toHaveAccessibleName("07:00, Gym, Once, Dismiss by Math");
  });

  it("shows markup in a label as plain characters", async () => {
    await renderApp({ alarms: [buildAlarm({ label: "<b>Tom & Jo</b>" })] });
    expect(within(getAlarmRow("07:00")).getByText("<b>Tom & Jo</b>")).toBeOnTheScreen();
  });

  it("says that its group is off, and keeps its own switch on", async () => {
    await renderApp({ ...GROUP_OFF, alarms: [buildAlarm()] });
    expect(getAlarmRow("07:00")).toHaveAccessibleName(/, Group off$/);
    expect(getSwitch("Alarm 07:00")).toBeChecked();
  });
});

describe("an alarm's switch", () => {
  it("changes the group's count of active alarms", async () => {
    await renderApp({ alarms: [buildAlarm(), buildAlarm({ id: "late", hour: 8 })] });
    await pressSwitch("Alarm 07:00");
    expect(getButton("Work, 1 active alarm")).toBeOnTheScreen();
  });

  it("warns when it is switched on in a group that is off", async () => {
    await renderApp({ ...GROUP_OFF, alarms: [buildAlarm({ enabled: false })] });
    await pressSwitch("Alarm 07:00");
    expect(queryToast("“Work” is off, so this alarm won’t ring.")).toBeOnTheScreen();
  });

  it("offers to turn that group on", async () => {
    await renderApp({ ...GROUP_OFF, alarms: [buildAlarm({ enabled: false })] });
    await pressSwitch("Alarm 07:00");
    await pressButton("Turn on");
    expect(getSwitch("Work")).toBeChecked();
  });
});

describe("a failed write", () => {
  let phone: RenderedApp;

  beforeEach(async () => {
    phone = await renderApp({ alarms: [buildAlarm({ enabled: false })] });
    phone.database.setFault("nextWrite");
    await pressSwitch("Alarm 07:00");
  });

  it("returns the switch and schedules nothing", () => {
    expect(getSwitch("Alarm 07:00")).not.toBeChecked();
    expect(phone.scheduler.listTriggers()).toEqual([]);
  });

  it("shows a toast", () => {
    expect(queryToast(SAVE_FAILED)).toBeOnTheScreen();
  });

  it("is logged", () => {
    expect(phone.logger.errors).toMatchObject([{ cause: { name: "SimulatedDatabaseError" } }]);
  });
});

import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { SECOND_MS } from "../../../src/core/time/units";
import { buildAlarm } from "../../builders/buildAlarm";
import { buildGroup } from "../../builders/buildGroup";
import { MONDAY } from "../../support/calendar";
import {
  performAccessibilityAction,
  pressButton,
  queryButton,
  queryHeading,
} from "../../support/controls";
import { pressBack } from "../../support/device";
import { generateData } from "../../support/generateData";
import { getAlarmRow, listAlarmTimes, openAlarm, swipeRow } from "../../support/home";
import { renderApp, restartApp } from "../../support/renderApp";
import { advanceTime } from "../../support/time";
import { queryToast } from "../../support/toast";
import { startTouch } from "../../support/touch";

describe("a swipe right", () => {
  it("names the time of the copy in the phone's format", async () => {
    await renderApp({ is24Hour: false, alarms: [buildAlarm({ hour: 23, minute: 55 })] });
    await swipeRow("11:55 PM", "right");
    expect(queryToast("Copied to 12:05 AM")).toBeOnTheScreen();
  });

  it('says "same days" when a repeating alarm wraps past midnight', async () => {
    await renderApp({ alarms: [buildAlarm({ hour: 23, minute: 55, repeatDays: MONDAY })] });
    await swipeRow("23:55", "right");
    expect(queryToast("Copied to 00:05, same days")).toBeOnTheScreen();
  });

  it("says that the group of the copy is off", async () => {
    await renderApp({ groups: [buildGroup({ enabled: false })], alarms: [buildAlarm()] });
    await swipeRow("07:00", "right");
    expect(queryToast(/^Copied to 07:10\. “Work” is off/)).toBeOnTheScreen();
  });

  it("is undone for the latest copy only", async () => {
    await renderApp({ alarms: [buildAlarm()] });
    await swipeRow("07:00", "right");
    await swipeRow("07:10", "right");
    await pressButton("Undo");
    expect(listAlarmTimes()).toEqual(["07:00", "07:10"]);
  });

  it("offers Undo for 8 seconds", async () => {
    await renderApp({ alarms: [buildAlarm()] });
    await swipeRow("07:00", "right");
    await advanceTime(8 * SECOND_MS - 1);
    expect(queryButton("Undo")).toBeOnTheScreen();
    await advanceTime(1);
    expect(queryButton("Undo")).toBeNull();
  });

  it("withdraws Undo when the user leaves Home", async () => {
    await renderApp({ alarms: [buildAlarm()] });
    await swipeRow("07:00", "right");
    await openAlarm("07:10");
    expect(queryButton("Undo")).toBeNull();
  });

  it("does not open the editor when the finger lifts", async () => {
    await renderApp({ alarms: [buildAlarm()] });
    await swipeRow("07:00", "right");
    await openAlarm("07:00");
    expect(queryHeading("Edit alarm")).toBeNull();
  });

  it("leaves a row that can be opened once it has returned", async () => {
    await renderApp({ alarms: [buildAlarm()] });
    await swipeRow("07:00", "right");
    await advanceTime(SECOND_MS);
    await openAlarm("07:00");
    expect(queryHeading("Edit alarm")).toBeOnTheScreen();
  });

  it("copies nothing if it is short", async () => {
    await renderApp({ alarms: [buildAlarm()] });
    await swipeRow("07:00", "right", 40);
    expect(listAlarmTimes()).toEqual(["07:00"]);
  });

  it("copies nothing if the system cancels the touch", async () => {
    await renderApp({ alarms: [buildAlarm()] });
    const touch = await startTouch(getAlarmRow("07:00"), { x: 0, y: 0 });
    await touch.moveBy(200);
    await touch.cancel();
    expect(listAlarmTimes()).toEqual(["07:00"]);
  });

  it("names the limit when there are 1,000 alarms", async () => {
    await renderApp(generateData(1, 1000));
    await swipeRow("00:00", "right");
    expect(queryToast(/^You can have up to 1,?000 alarms/)).toBeOnTheScreen();
  });
});

describe("a swipe left", () => {
  beforeEach(async () => {
    await renderApp({ alarms: [buildAlarm({ label: "Gym" })] });
    await swipeRow("07:00", "left");
  });

  it("asks first, and names the alarm", () => {
    expect(screen.getByText("“Gym” at 07:00 will be removed.")).toBeOnTheScreen();
  });

  it("deletes the alarm on confirmation", async () => {
    await pressButton("Delete");
    expect(listAlarmTimes()).toEqual([]);
  });

  it("keeps the alarm on Back", async () => {
    await pressBack();
    expect(queryHeading("Delete alarm?")).toBeNull();
    expect(listAlarmTimes()).toEqual(["07:00"]);
  });
});

describe("a screen reader", () => {
  beforeEach(() => renderApp({ alarms: [buildAlarm()] }));

  it("copies an alarm with an action, and hears the result", async () => {
    await performAccessibilityAction(getAlarmRow("07:00"), "Copy 10 minutes later");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Copied to 07:10");
  });

  it("is asked before its action deletes an alarm", async () => {
    await performAccessibilityAction(getAlarmRow("07:00"), "Delete");
    expect(queryHeading("Delete alarm?")).toBeOnTheScreen();
  });
});

describe("the swipe hint", () => {
  it("is absent while there is no alarm", async () => {
    await renderApp({ groups: [buildGroup()] });
    expect(queryButton("Got it")).toBeNull();
  });

  it("does not return after it is dismissed", async () => {
    const phone = await renderApp({ alarms: [buildAlarm()] });
    await pressButton("Got it");
    await restartApp(phone);
    expect(queryButton("Got it")).toBeNull();
  });
});

import { screen } from "@testing-library/react-native";

import type { Alarm } from "../../../src/models/Alarm";
import { buildAlarm } from "../../builders/buildAlarm";
import { buildGroup } from "../../builders/buildGroup";
import {
  doublePressButton,
  enterText,
  getSwitch,
  pressButton,
  pressRadio,
  queryButton,
  queryHeading,
} from "../../support/controls";
import { pressBack } from "../../support/device";
import { getHeader, listAlarmTimes, openAlarm } from "../../support/home";
import { renderApp, type RenderedApp } from "../../support/renderApp";
import { readMathProblem, submitAnswer } from "../../support/ringing";
import { listStoredAlarms } from "../../support/storedData";
import { queryToast, SAVE_FAILED } from "../../support/toast";

let phone: RenderedApp;

async function editAlarm(overrides: Partial<Alarm> = {}): Promise<void> {
  phone = await renderApp({ alarms: [buildAlarm(overrides)] });
  await openAlarm("07:00");
}

describe("Save", () => {
  it("returns to Home, which shows the change", async () => {
    await editAlarm();
    await enterText("Hour", "8");
    await pressButton("Save");
    expect(listAlarmTimes()).toEqual(["08:00"]);
  });

  it("switches the alarm on and says when it will ring", async () => {
    await editAlarm({ enabled: false });
    await pressButton("Save");
    expect(getSwitch("Alarm 07:00")).toBeChecked();
    expect(queryToast("Rings Tue 07:00, in 19 h 0 m")).toBeOnTheScreen();
  });

  it("offers to turn on a group that is off", async () => {
    await renderApp({ groups: [buildGroup({ enabled: false })] });
    await pressButton("New alarm");
    await pressButton("Save");
    await pressButton("Turn on");
    expect(getHeader()).toHaveTextContent(/Tue 07:00/);
  });

  it("saves once on a double tap", async () => {
    await renderApp({ groups: [buildGroup()] });
    await pressButton("New alarm");
    await doublePressButton("Save");
    expect(listAlarmTimes()).toEqual(["07:00"]);
  });

  it("keeps the draft and shows a toast when the write fails", async () => {
    await editAlarm();
    await enterText("Label", "Gym");
    phone.database.setFault("nextWrite");
    await pressButton("Save");
    expect(queryToast(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByLabelText("Label")).toHaveDisplayValue("Gym");
  });
});

describe("Save with no group", () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton("New alarm");
    await enterText("Hour", "9");
    await pressButton("Save");
  });

  it("asks for a group", () => {
    expect(screen.getByText(/^Every alarm belongs to a group/)).toBeOnTheScreen();
  });

  it("completes once the group is created", async () => {
    await enterText("Name", "Travel");
    await pressButton("Save");
    expect(getHeader()).toHaveAccessibleName("Next alarm, Tue 09:00, Travel");
  });

  it("keeps the draft if the user creates no group", async () => {
    await pressButton("Cancel");
    expect(screen.getByLabelText("Hour")).toHaveDisplayValue(/9$/);
  });
});

describe("leaving the editor", () => {
  beforeEach(async () => {
    await editAlarm();
    await enterText("Hour", "8");
  });

  it("asks on Cancel when something has changed", async () => {
    await pressButton("Cancel");
    expect(queryHeading("Discard changes?")).toBeOnTheScreen();
  });

  it("asks on the system's Back when something has changed", async () => {
    await pressBack();
    expect(queryHeading("Discard changes?")).toBeOnTheScreen();
  });

  it("does not ask when the change has been reverted", async () => {
    await enterText("Hour", "7");
    await pressButton("Cancel");
    expect(listAlarmTimes()).toEqual(["07:00"]);
  });

  it("leaves the alarm unchanged on Discard", async () => {
    await pressBack();
    await pressButton("Discard");
    expect(listAlarmTimes()).toEqual(["07:00"]);
  });

  it("keeps the draft on Keep editing", async () => {
    await pressBack();
    await pressButton("Keep editing");
    await pressButton("Save");
    expect(listAlarmTimes()).toEqual(["08:00"]);
  });
});

describe("Delete", () => {
  it("is absent for a new alarm", async () => {
    await renderApp({ groups: [buildGroup()] });
    await pressButton("New alarm");
    expect(queryButton("Delete alarm")).toBeNull();
  });

  it("removes an edited alarm after one confirmation", async () => {
    await editAlarm();
    await enterText("Hour", "8");
    await pressButton("Delete alarm");
    await pressButton("Delete");
    expect(queryButton("Add alarm to Work")).toBeOnTheScreen();
  });
});

describe("Try it", () => {
  beforeEach(async () => {
    await editAlarm();
    await pressRadio("Math");
    await pressButton("Try it");
  });

  it("opens the chosen challenge with no sound or vibration", () => {
    expect(queryButton("Submit")).toBeOnTheScreen();
    expect(phone.audio.calls).toEqual([]);
    expect(phone.vibrator.isVibrating()).toBe(false);
  });

  it("returns to the draft on Close", async () => {
    await pressButton("Close");
    expect(screen.getByRole("radio", { name: "Math" })).toBeChecked();
  });

  it("says that the alarm would stop, and changes nothing, when it is solved", async () => {
    const alarms = await listStoredAlarms(phone);
    await submitAnswer(readMathProblem().sum);
    expect(queryToast("That’s it. The alarm would stop now.")).toBeOnTheScreen();
    expect(await listStoredAlarms(phone)).toEqual(alarms);
  });
});

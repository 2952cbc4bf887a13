import { fireEvent, screen } from "@testing-library/react-native";

import type { Alarm } from "../../../src/models/Alarm";
import type { Group } from "../../../src/models/Group";
import { NO_REPEAT } from "../../../src/models/RepeatDays";
import { buildAlarm } from "../../builders/buildAlarm";
import { buildGroup } from "../../builders/buildGroup";
import { type AppOptions } from "../../fakes/createSeededPhone";
import { MONDAY, WEDNESDAY } from "../../support/calendar";
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSwitch,
  queryAlert,
  queryButton,
  setSliderValue,
} from "../../support/controls";
import { pressBack } from "../../support/device";
import { selectGroupOption } from "../../support/home";
import { renderApp, type RenderedApp } from "../../support/renderApp";
import { listStoredAlarms } from "../../support/storedData";
import { actAndSettle } from "../../support/time";

async function openEditor(options: AppOptions = {}): Promise<RenderedApp> {
  const phone = await renderApp({ groups: [buildGroup()], ...options });
  await pressButton("New alarm");
  return phone;
}

async function saveAndReadAlarm(phone: RenderedApp): Promise<Alarm | undefined> {
  await pressButton("Save");
  return (await listStoredAlarms(phone))[0];
}

describe("a new alarm", () => {
  it("is saved with the defaults", async () => {
    const phone = await openEditor();
    expect(await saveAndReadAlarm(phone)).toMatchObject({
      hour: 7,
      minute: 0,
      repeatDays: NO_REPEAT,
      label: null,
      dismissMethod: "slide",
      ringtoneId: 1,
      volume: 7,
      vibrate: true,
    });
  });

  it("is saved with the value of every field", async () => {
    const phone = await openEditor();
    await enterText("Hour", "6");
    await enterText("Minute", "45");
    await pressCheckbox("Monday");
    await pressCheckbox("Wednesday");
    await enterText("Label", " Gym ");
    await pressRadio("Hold");
    await setSliderValue("Volume", 3);
    await pressSwitch("Vibration");
    expect(await saveAndReadAlarm(phone)).toMatchObject({
      hour: 6,
      minute: 45,
      repeatDays: MONDAY | WEDNESDAY,
      label: "Gym",
      dismissMethod: "hold",
      volume: 3,
      vibrate: false,
    });
  });
});

describe("a typed time", () => {
  it("gains a leading zero when the focus leaves", async () => {
    await openEditor();
    const field = screen.getByLabelText("Hour");
    await actAndSettle(() => fireEvent(field, "focus"));
    await enterText("Hour", "6");
    await actAndSettle(() => fireEvent(field, "blur"));
    expect(field).toHaveDisplayValue("06");
  });

  it("fills both fields when it is pasted into the hour", async () => {
    await openEditor();
    await enterText("Hour", "18:45");
    expect(screen.getByLabelText("Hour")).toHaveDisplayValue("18");
    expect(screen.getByLabelText("Minute")).toHaveDisplayValue("45");
  });

  it.each([
    { field: "Hour", text: "25", is24Hour: true, error: "Enter an hour from 0 to 23" },
    { field: "Hour", text: "13", is24Hour: false, error: "Enter an hour from 1 to 12" },
    { field: "Minute", text: "60", is24Hour: true, error: "Enter minutes from 0 to 59" },
  ])('of "$text" is not saved and shows "$error"', async ({ field, text, is24Hour, error }) => {
    const phone = await openEditor({ is24Hour });
    await enterText(field, text);
    expect(await saveAndReadAlarm(phone)).toBeUndefined();
    expect(queryAlert()).toHaveTextContent(error);
  });

  it("of 7:00 PM is stored as 19:00", async () => {
    const phone = await openEditor({ is24Hour: false });
    await enterText("Hour", "7:00");
    await pressRadio("PM");
    expect(await saveAndReadAlarm(phone)).toMatchObject({ hour: 19, minute: 0 });
  });

  it("updates the line that says when the alarm rings", async () => {
    await openEditor();
    await enterText("Hour", "14:30");
    expect(screen.getByText("Rings Mon, in 2 h 30 m")).toBeOnTheScreen();
  });
});

describe("the dial", () => {
  let phone: RenderedApp;

  beforeEach(async () => {
    phone = await openEditor({ is24Hour: false });
    await pressButton("Set the time on a clock");
    await pressButton("PM");
  });

  it("sets the time on OK", async () => {
    await pressButton("OK");
    expect(await saveAndReadAlarm(phone)).toMatchObject({ hour: 19, minute: 0 });
  });

  it("leaves the time unchanged on Back", async () => {
    await pressBack();
    expect(await saveAndReadAlarm(phone)).toMatchObject({ hour: 7, minute: 0 });
  });
});

describe("a label", () => {
  it("of 40 emoji is saved", async () => {
    const phone = await openEditor();
    await enterText("Label", "🌙".repeat(40));
    expect(await saveAndReadAlarm(phone)).toMatchObject({ label: "🌙".repeat(40) });
  });

  it("of 41 characters is not saved and shows the limit", async () => {
    const phone = await openEditor();
    await enterText("Label", "x".repeat(41));
    expect(await saveAndReadAlarm(phone)).toBeUndefined();
    expect(queryAlert()).toHaveTextContent("Use 40 characters or fewer");
  });
});

describe("the group", () => {
  function buildGroups(isWorkOn: boolean, isGymOn: boolean): Group[] {
    return [
      buildGroup({ id: "work", enabled: isWorkOn }),
      buildGroup({ id: "gym", name: "Gym", sortOrder: 1, enabled: isGymOn }),
    ];
  }

  it.each([
    ["the one used last if it is on", buildGroups(true, true), "gym", "Gym"],
    ["the first that is on if the last one is off", buildGroups(false, true), "work", "Gym"],
    ["the first if all are off", buildGroups(false, false), "gym", "Work"],
  ])("defaults to %s", async (_rule, groups, lastGroupId, expectedName) => {
    await openEditor({ groups, settings: { lastGroupId } });
    expect(queryButton(`Group, ${expectedName}`)).toBeOnTheScreen();
  });

  it("defaults to the empty card that the user came from", async () => {
    await renderApp({ groups: buildGroups(true, true) });
    await pressButton("Add alarm to Gym");
    expect(queryButton("Group, Gym")).toBeOnTheScreen();
  });

  it("defaults to the one whose options the user came from", async () => {
    await renderApp({ groups: buildGroups(true, true), alarms: [buildAlarm({ groupId: "gym" })] });
    await selectGroupOption("Gym", "Add alarm");
    expect(queryButton("Group, Gym")).toBeOnTheScreen();
  });

  it("can be changed to one that is off, with a warning", async () => {
    await openEditor({ groups: buildGroups(true, false) });
    await pressButton("Group, Work");
    await pressRadio("Gym, Off");
    expect(screen.getByText("Won’t ring while “Gym” is off")).toBeOnTheScreen();
  });

  it("is unchanged when the picker is cancelled", async () => {
    await openEditor({ groups: buildGroups(true, true) });
    await pressButton("Group, Work");
    await pressBack();
    expect(screen.queryByRole("radio", { name: "Gym" })).toBeNull();
    expect(queryButton("Group, Work")).toBeOnTheScreen();
  });

  it("can be created from the picker without saving the alarm", async () => {
    const phone = await openEditor();
    await pressButton("Group, Work");
    await pressButton("New group");
    await enterText("Name", "Travel");
    await pressButton("Save");
    expect(queryButton("Group, Travel")).toBeOnTheScreen();
    expect(await listStoredAlarms(phone)).toEqual([]);
  });
});

import { fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { MonthCalendar } from "../../../src/features/groups/components/MonthCalendar";
import { buildAlarm } from "../../builders/buildAlarm";
import { buildGroup } from "../../builders/buildGroup";
import { MONDAY_TO_FRIDAY, parseEpochDay } from "../../support/calendar";
import {
  getButton,
  getSwitch,
  pressButton,
  pressElement,
  pressRadio,
  pressSwitch,
  queryAlert,
} from "../../support/controls";
import { getHeader, openAlarm, selectGroupOption } from "../../support/home";
import { renderApp, type RenderedApp } from "../../support/renderApp";
import { actAndSettle } from "../../support/time";
import { queryToast } from "../../support/toast";

const FRIDAY = "2027-01-08T12:00:00Z";
const WORK_ALARM = buildAlarm({ hour: 6, minute: 30, repeatDays: MONDAY_TO_FRIDAY });
const PAUSED_GROUP = buildGroup({ enabled: false, resumeDay: parseEpochDay("2027-01-18") });

function renderWorkGroup(group = buildGroup()): Promise<RenderedApp> {
  return renderApp({ now: FRIDAY, groups: [group], alarms: [WORK_ALARM] });
}

/** The calendar draws the previous, the selected and the next month once it has a size. */
async function pressCalendarDay(dayOfMonth: number): Promise<void> {
  const layout = { width: 358, height: 420 };
  const views = screen.UNSAFE_getByType(MonthCalendar).findAllByType(View);
  const sizedView = views.find(({ props }) => props.onLayout)!;
  await actAndSettle(() => fireEvent(sizedView, "layout", { nativeEvent: { layout } }));
  await pressElement(screen.getAllByText(String(dayOfMonth))[1]!);
}

describe("pausing a group", () => {
  beforeEach(async () => {
    await renderWorkGroup();
    await selectGroupOption("Work", "Pause until…");
  });

  it("previews the first ring from next Monday", () => {
    expect(screen.getByText("Next rings Mon 11 Jan, 06:30")).toBeOnTheScreen();
  });

  it("switches the card off and shows the date", async () => {
    await pressRadio(/^In a week/);
    await pressButton("Pause");
    expect(getButton("Work, 0 active alarms · Back Fri 15 Jan")).toBeOnTheScreen();
    expect(getSwitch("Work")).not.toBeChecked();
  });

  it("previews the first ring after a date from the calendar", async () => {
    await pressCalendarDay(16);
    expect(screen.getByText("Next rings Mon 18 Jan, 06:30")).toBeOnTheScreen();
  });

  it("refuses today's date", async () => {
    await pressCalendarDay(8);
    expect(queryAlert()).toHaveTextContent("Choose a date after today");
    expect(getButton("Pause")).toBeDisabled();
  });

  it.each(["Cancel", "Back"])("changes nothing on %s", async (buttonName) => {
    await pressButton(buttonName);
    expect(getSwitch("Work")).toBeChecked();
  });
});

describe("the pause screen", () => {
  it("selects only the pressed preset on a Monday, when both are the same date", async () => {
    await renderApp({ alarms: [WORK_ALARM] });
    await selectGroupOption("Work", "Pause until…");
    await pressRadio(/^In a week/);
    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(
      "In a week, Mon 18 Jan",
    );
  });

  it("says when the group has no alarm to ring", async () => {
    await renderApp({ groups: [buildGroup()] });
    await selectGroupOption("Work", "Pause until…");
    expect(screen.getByText("Back Mon 18 Jan, with no alarm switched on")).toBeOnTheScreen();
  });

  it("sets a date for a group that is off", async () => {
    await renderWorkGroup(buildGroup({ enabled: false }));
    await selectGroupOption("Work", "Turn on from…");
    await pressButton("Set date");
    expect(getButton("Work, 0 active alarms · Back Mon 11 Jan")).toBeOnTheScreen();
  });
});

describe("a paused group", () => {
  let phone: RenderedApp;

  beforeEach(async () => {
    phone = await renderWorkGroup(PAUSED_GROUP);
  });

  it("resumes at once when it is switched on", async () => {
    await pressSwitch("Work");
    expect(getHeader()).toHaveAccessibleName("Next alarm, Mon 06:30, Work");
  });

  it("switches itself on at midnight of its date", async () => {
    await actAndSettle(() => phone.advanceTo("2027-01-18T00:00:00Z"));
    expect(getSwitch("Work")).toBeChecked();
  });

  it("offers its current date for a change", async () => {
    await selectGroupOption("Work", "Change date…");
    expect(screen.getByText("Next rings Mon 18 Jan, 06:30")).toBeOnTheScreen();
  });

  it("stays off when its date is removed", async () => {
    await selectGroupOption("Work", "Remove date, stay off");
    expect(getButton("Work, 0 active alarms · Off")).toBeOnTheScreen();
  });

  it("says when an alarm that is saved into it will first ring", async () => {
    await openAlarm("06:30");
    await pressButton("Save");
    expect(queryToast("“Work” is paused. First rings Mon 18 Jan, 06:30.")).toBeOnTheScreen();
  });
});

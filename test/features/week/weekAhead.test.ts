import { screen } from "@testing-library/react-native";

import { buildAlarm } from "../../builders/buildAlarm";
import { buildGroup } from "../../builders/buildGroup";
import { type AppOptions } from "../../fakes/createSeededPhone";
import { MONDAY, WEDNESDAY } from "../../support/calendar";
import { getButton, pressButton, pressElement, queryButton } from "../../support/controls";
import { getAlarmRow, getHeader, selectMenuItem } from "../../support/home";
import { renderApp, type RenderedApp } from "../../support/renderApp";

const WEDNESDAY_ALARM = buildAlarm({ repeatDays: WEDNESDAY, label: "Gym" });
const SKIP_GYM = "Skip 07:00 Gym on Wednesday, 13 January";
const RESTORE_GYM = "Restore 07:00 Gym on Wednesday, 13 January";

async function openWeek(options: AppOptions): Promise<RenderedApp> {
  const phone = await renderApp(options);
  await pressElement(getHeader());
  return phone;
}

function listTriggerTimes(phone: RenderedApp): string[] {
  return phone.scheduler.listTriggers().map((ring) => new Date(ring.occurrenceMs).toISOString());
}

describe("Week ahead", () => {
  it("opens from the menu with today and the next seven days", async () => {
    await renderApp();
    await selectMenuItem("Week ahead");
    const days = screen.getAllByRole("heading", { name: /January$/ });
    expect(days).toHaveLength(8);
    expect(days.at(0)).toHaveTextContent("Today11");
    expect(days.at(-1)).toHaveAccessibleName("Monday, 18 January");
  });

  it('says "No alarms" on each empty day', async () => {
    await openWeek({ alarms: [WEDNESDAY_ALARM] });
    expect(screen.getAllByText("No alarms")).toHaveLength(7);
  });

  it("leaves out the alarms of a group that is off", async () => {
    await openWeek({ groups: [buildGroup({ enabled: false })], alarms: [WEDNESDAY_ALARM] });
    expect(screen.getAllByText("No alarms")).toHaveLength(8);
  });

  it('shows "Once" instead of Skip for a one-time alarm', async () => {
    await openWeek({ alarms: [buildAlarm()] });
    expect(screen.getByText("Once")).toBeOnTheScreen();
    expect(queryButton(/^Skip/)).toBeNull();
  });
});

describe("a skipped occurrence", () => {
  let phone: RenderedApp;

  beforeEach(async () => {
    phone = await openWeek({ alarms: [WEDNESDAY_ALARM] });
    await pressButton(SKIP_GYM);
  });

  it("moves its trigger to the following week", () => {
    expect(listTriggerTimes(phone)).toEqual(["2027-01-20T07:00:00.000Z"]);
  });

  it("is named on its row on Home", async () => {
    await pressButton("Back");
    expect(getAlarmRow("07:00")).toHaveTextContent(/Skips Wed/);
  });

  it("has its trigger again when it is restored", async () => {
    await pressButton(RESTORE_GYM);
    expect(listTriggerTimes(phone)).toEqual(["2027-01-13T07:00:00.000Z"]);
  });
});

describe("a day with several alarms", () => {
  beforeEach(async () => {
    const secondAlarm = buildAlarm({ id: "second", hour: 8, repeatDays: WEDNESDAY });
    await openWeek({ alarms: [WEDNESDAY_ALARM, secondAlarm] });
    await pressButton("Skip day, Wednesday, 13 January");
  });

  it("is skipped as a whole", () => {
    expect(screen.getAllByText("Skipped")).toHaveLength(2);
  });

  it("is restored as a whole", async () => {
    await pressButton("Restore day, Wednesday, 13 January");
    expect(screen.queryByText("Skipped")).toBeNull();
  });
});

describe("a skip among several alarms", () => {
  it("renders only the line of its alarm", async () => {
    const otherAlarm = buildAlarm({ id: "other", hour: 8, repeatDays: MONDAY });
    await openWeek({ alarms: [WEDNESDAY_ALARM, otherAlarm] });
    const previousProps = getButton(/^Skip 08:00/).props;
    await pressButton(SKIP_GYM);
    // A render gives a view a new props object.
    expect(getButton(/^Skip 08:00/).props).toBe(previousProps);
  });
});

import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { MINUTE_MS, SECOND_MS } from "../../../src/core/time/units";
import { CardSegment } from "../../../src/features/home/components/CardSegment";
import { buildAlarm } from "../../builders/buildAlarm";
import { getSwitch, pressSwitch } from "../../support/controls";
import { PORTRAIT } from "../../support/device";
import { generateData } from "../../support/generateData";
import { getHeader, listAlarmRows, listGroupNames } from "../../support/home";
import { renderApp, type RenderedApp } from "../../support/renderApp";
import { actAndSettle, advanceTime } from "../../support/time";

const MOUNTED_ROW_LIMIT = 60;
const ROW_HEIGHT = 88;

/** Counts the rows that render during `action`. A render gives a row's view a new props object. */
async function countRenderedRows(action: () => Promise<void>): Promise<number> {
  const previousProps = new Set(listAlarmRows().map(({ props }) => props));
  await action();
  return listAlarmRows().filter(({ props }) => !previousProps.has(props)).length;
}

/** Reports the sizes that the native list would measure, and lets it mount its whole window. */
async function layOutList(itemCount: number): Promise<void> {
  const list = screen.UNSAFE_getByType(ScrollView);
  await actAndSettle(() => {
    fireEvent(list, "layout", { nativeEvent: { layout: PORTRAIT } });
    fireEvent(list, "contentSizeChange", PORTRAIT.width, itemCount * ROW_HEIGHT);
    screen.UNSAFE_getAllByType(CardSegment.type).forEach((segment, index) => {
      const layout = { x: 0, y: index * ROW_HEIGHT, width: PORTRAIT.width, height: ROW_HEIGHT };
      fireEvent(segment, "layout", { nativeEvent: { layout } });
    });
  });
  await advanceTime(SECOND_MS);
}

describe("an alarm's switch", () => {
  it("renders exactly one row", async () => {
    await renderApp(generateData(1, 5));
    expect(await countRenderedRows(() => pressSwitch("Alarm 00:00"))).toBe(1);
  });
});

describe.each(["Alarm 07:00", "Work"])('the switch "%s"', (name) => {
  it("shows its new position before its command settles", async () => {
    const phone = await renderApp({ alarms: [buildAlarm()] });
    jest.spyOn(phone.services.repository, "save").mockReturnValue(new Promise(() => {}));
    await pressSwitch(name);
    expect(getSwitch(name)).not.toBeChecked();
    expect(getHeader()).toHaveTextContent(/Tue 07:00/);
  });
});

describe("the countdown", () => {
  let phone: RenderedApp;

  beforeEach(async () => {
    const settings = { showRemainingTime: true };
    phone = await renderApp({ ...generateData(1, 5), now: "2027-01-11T12:00:30Z", settings });
  });

  it("renders no row on a tick", async () => {
    expect(await countRenderedRows(() => advanceTime(MINUTE_MS))).toBe(0);
    expect(getHeader()).toHaveTextContent(/in 11 h 58 m/);
  });

  it("starts one timer a minute", async () => {
    const startTimer = jest.spyOn(phone.clock, "startTimer");
    await advanceTime(10 * MINUTE_MS);
    expect(startTimer).toHaveBeenCalledTimes(10);
  });
});

describe("the list of 1,000 alarms", () => {
  it.each([1, 100])("mounts fewer than 60 rows when groupCount is %d", async (groupCount) => {
    await renderApp(generateData(groupCount, 1000));
    await layOutList(groupCount + 1000);
    const rowCount = listAlarmRows().length + listGroupNames().length;
    expect(rowCount).toBeGreaterThan(PORTRAIT.height / ROW_HEIGHT);
    expect(rowCount).toBeLessThan(MOUNTED_ROW_LIMIT);
  });
});

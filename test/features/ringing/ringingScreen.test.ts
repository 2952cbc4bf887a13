import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { MINUTE_MS } from "../../../src/core/time/units";
import { EVERY_DAY } from "../../../src/models/RepeatDays";
import { buildAlarm } from "../../builders/buildAlarm";
import { enterText, pressButton, queryButton, queryHeading } from "../../support/controls";
import { pressBack, resumeApp, sendAppToBackground } from "../../support/device";
import { getHeader, swipeRow } from "../../support/home";
import { renderApp, type RenderedApp, restartApp } from "../../support/renderApp";
import {
  queryRingingScreen,
  renderRingingApp,
  ringNextAlarm,
  slideThumb,
  tapButton,
} from "../../support/ringing";
import { listStoredAlarms } from "../../support/storedData";
import { advanceTime } from "../../support/time";

let phone: RenderedApp;

describe("Ringing", () => {
  it("shows the time and the exact characters of the label", async () => {
    await renderRingingApp({ label: "<b>Tom & Jo</b>" });
    expect(queryRingingScreen()).toHaveTextContent(/07:00<b>Tom & Jo<\/b>/);
  });

  it("shows the current time, and the alarm's own when that differs", async () => {
    await renderRingingApp();
    await advanceTime(2.5 * MINUTE_MS);
    expect(queryRingingScreen()).toHaveTextContent(/07:02.*Set for 07:00/);
  });

  it("hides every other screen", async () => {
    await renderRingingApp();
    expect(queryButton("New alarm")).toBeNull();
  });

  it("ignores Back", async () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp");
    phone = await renderRingingApp();
    await pressBack();
    expect(queryRingingScreen()).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();
    expect(phone.audio.getPlayingSound()).not.toBeNull();
  });

  it("is still open and sounding after a visit to the launcher", async () => {
    phone = await renderRingingApp();
    await sendAppToBackground();
    await resumeApp();
    expect(queryRingingScreen()).toBeOnTheScreen();
    expect(phone.audio.getPlayingSound()).not.toBeNull();
  });

  it("opens again when the app is killed and reopened", async () => {
    await restartApp(await renderRingingApp());
    expect(queryRingingScreen()).toBeOnTheScreen();
  });

  it("leads to Home after a start for an alarm", async () => {
    await restartApp(await renderRingingApp({ repeatDays: EVERY_DAY }));
    await slideThumb();
    expect(getHeader()).toHaveTextContent(/Wed 07:00/);
  });
});

describe("alarms that overlap", () => {
  beforeEach(async () => {
    const first = buildAlarm({ dismissMethod: "tap" });
    const second = buildAlarm({ id: "second", minute: 10, dismissMethod: "tap", label: "Second" });
    phone = await renderApp({ alarms: [first, second] });
    await ringNextAlarm(phone);
    await ringNextAlarm(phone);
  });

  it("are counted while they wait", () => {
    expect(screen.getByText("1 more alarm waiting")).toBeOnTheScreen();
  });

  it("each have a fresh challenge", async () => {
    await tapButton(10);
    expect(screen.getByText("Second")).toBeOnTheScreen();
    expect(queryButton("10 taps left")).toBeOnTheScreen();
  });
});

describe("an alarm that fires while a delete confirmation is open", () => {
  beforeEach(async () => {
    phone = await renderApp({ alarms: [buildAlarm()] });
    await swipeRow("07:00", "left");
    await ringNextAlarm(phone);
  });

  it("closes the window of the dialog", () => {
    expect(screen.queryByText("Delete alarm?", { includeHiddenElements: true })).toBeNull();
  });

  it("can be dismissed, with nothing deleted", async () => {
    await slideThumb();
    expect(queryRingingScreen()).toBeNull();
    expect(await listStoredAlarms(phone)).toHaveLength(1);
  });
});

describe("an alarm that fires while the editor is open", () => {
  beforeEach(async () => {
    phone = await renderApp({ alarms: [buildAlarm()] });
    await pressButton("New alarm");
  });

  it("leaves the draft in the editor", async () => {
    await enterText("Label", "Flight");
    await ringNextAlarm(phone);
    await slideThumb();
    expect(screen.getByLabelText("Label")).toHaveDisplayValue("Flight");
  });

  it("keeps Back from closing the hidden editor", async () => {
    await ringNextAlarm(phone);
    await pressBack();
    await slideThumb();
    expect(queryHeading("New alarm")).toBeOnTheScreen();
  });
});

import { MINUTE_MS } from "../../src/core/time/units";
import { buildAlarm } from "../builders/buildAlarm";
import { getButton, getSwitch, queryHeading } from "../support/controls";
import { renderApp, type RenderedApp } from "../support/renderApp";
import {
  getHoldButton,
  holdButton,
  queryRingingScreen,
  readMathProblem,
  renderRingingApp,
  slideThumb,
  submitAnswer,
  tapButton,
} from "../support/ringing";
import { advanceTime } from "../support/time";

let phone: RenderedApp;

describe("Math challenge", () => {
  let firstAddends: number[];

  beforeEach(async () => {
    phone = await renderRingingApp({ dismissMethod: "math" });
    firstAddends = readMathProblem().addends;
    await submitAnswer(readMathProblem().sum + 1);
  });

  it("shows a new problem after a wrong sum", () => {
    expect(readMathProblem().addends).not.toEqual(firstAddends);
  });

  it("takes both new numbers from 10 to 99", () => {
    expect(queryHeading(/^[1-9]\d \+ [1-9]\d$/)).toBeOnTheScreen();
  });

  it("keeps the sound playing after a wrong sum", () => {
    expect(phone.audio.getPlayingSound()).not.toBeNull();
  });

  it("stops the alarm on the correct sum", async () => {
    await submitAnswer(readMathProblem().sum);
    expect(phone.audio.getPlayingSound()).toBeNull();
    expect(queryRingingScreen()).toBeNull();
  });
});

describe("Hold challenge", () => {
  beforeEach(async () => {
    phone = await renderRingingApp({ dismissMethod: "hold" });
    const touch = await holdButton(2000);
    await touch.release();
  });

  it("resets the progress after a release at 2 s", () => {
    expect(getHoldButton()).toHaveTextContent(/Hold for 3 seconds/);
  });

  it("keeps ringing until the second hold has lasted 3 s", async () => {
    await holdButton(2999);
    expect(phone.audio.getPlayingSound()).not.toBeNull();
  });

  it("stops the alarm after the full 3 s", async () => {
    await holdButton(3000);
    expect(phone.audio.getPlayingSound()).toBeNull();
    expect(queryRingingScreen()).toBeNull();
  });
});

describe("Tap challenge", () => {
  beforeEach(async () => {
    phone = await renderRingingApp({ dismissMethod: "tap" });
    await tapButton(9);
  });

  it("shows 1 after nine taps", () => {
    expect(getButton("1 tap left")).toBeOnTheScreen();
  });

  it("is still ringing after nine taps", () => {
    expect(phone.audio.getPlayingSound()).not.toBeNull();
  });

  it("dismisses the alarm on the tenth tap", async () => {
    await tapButton(1);
    expect(phone.audio.getPlayingSound()).toBeNull();
    expect(queryRingingScreen()).toBeNull();
  });
});

describe("One-time alarm", () => {
  beforeEach(async () => {
    phone = await renderApp({ now: "2027-01-11T06:59:00Z", alarms: [buildAlarm()] });
    await advanceTime(MINUTE_MS);
    await slideThumb();
  });

  it("turns its switch off after the dismissal", () => {
    expect(getSwitch("Alarm 07:00")).not.toBeChecked();
  });

  it("is not rescheduled", () => {
    expect(phone.scheduler.listTriggers()).toEqual([]);
  });
});

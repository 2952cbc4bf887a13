import { fireEvent, screen } from "@testing-library/react-native";

import type { Alarm } from "../../src/models/Alarm";
import { buildAlarm } from "../builders/buildAlarm";
import type { TestPhone } from "../fakes/createTestPhone";
import { getButton, pressButton, type UiElement } from "./controls";
import { renderApp, type RenderedApp } from "./renderApp";
import { actAndSettle, advanceTime } from "./time";
import { startTouch, type Touch } from "./touch";

export const SLIDE_TRAVEL = 200;
/** The thumb and the track's padding. */
const SLIDE_INSET = 84;
const TAP_INTERVAL_MS = 200;

export function ringNextAlarm(phone: TestPhone): Promise<void> {
  return actAndSettle(() => phone.ringNextAlarm());
}

/** Opens the app with one alarm, and lets it ring. */
export async function renderRingingApp(overrides: Partial<Alarm> = {}): Promise<RenderedApp> {
  const phone = await renderApp({ alarms: [buildAlarm(overrides)] });
  await ringNextAlarm(phone);
  return phone;
}

export function queryRingingScreen(): UiElement | null {
  return screen.queryByLabelText("Alarm ringing");
}

export function getSlideTrack(): UiElement {
  return screen.getByRole("adjustable", { name: "Slide to dismiss" });
}

/** Drags the thumb over `fraction` of the track, and keeps the finger down. */
export async function dragThumb(fraction: number): Promise<Touch> {
  const track = getSlideTrack();
  const layout = { width: SLIDE_TRAVEL + SLIDE_INSET };
  await actAndSettle(() => fireEvent(track, "layout", { nativeEvent: { layout } }));
  const touch = await startTouch(track, { x: 36, y: 36 });
  await touch.moveBy(fraction * SLIDE_TRAVEL);
  return touch;
}

export async function slideThumb(fraction = 1): Promise<void> {
  const touch = await dragThumb(fraction);
  await touch.release();
}

export function getHoldButton(): UiElement {
  return getButton("Hold for 3 seconds");
}

/** Presses the middle of the Hold button for `durationMs`, and keeps the finger down. */
export async function holdButton(durationMs: number): Promise<Touch> {
  const touch = await startTouch(getHoldButton(), { x: 100, y: 100 });
  await advanceTime(durationMs);
  return touch;
}

export async function tapButton(tapCount: number, intervalMs = TAP_INTERVAL_MS): Promise<void> {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    await pressButton(/ taps? left$/);
    await advanceTime(intervalMs);
  }
}

export function readMathProblem(): { addends: number[]; sum: number } {
  const text: string = screen.getByRole("heading", { name: /^\d+ \+ \d+$/ }).props.children;
  const addends = text.split(" + ").map(Number);
  return { addends, sum: addends.reduce((sum, addend) => sum + addend) };
}

export async function pressDigits(value: number): Promise<void> {
  for (const digit of String(value)) await pressButton(digit);
}

export async function submitAnswer(answer: number): Promise<void> {
  await pressDigits(answer);
  await pressButton("Submit");
}

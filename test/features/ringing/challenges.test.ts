import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, View } from "react-native";

import { SECOND_MS } from "../../../src/core/time/units";
import { HOLD_DURATION_MS } from "../../../src/models/RingSession";
import {
  getButton,
  performAccessibilityAction,
  pressButton,
  queryButton,
  type UiElement,
} from "../../support/controls";
import { LANDSCAPE, resizeWindow, setColorScheme } from "../../support/device";
import type { RenderedApp } from "../../support/renderApp";
import {
  dragThumb,
  getHoldButton,
  getSlideTrack,
  holdButton,
  pressDigits,
  readMathProblem,
  renderRingingApp,
  SLIDE_TRAVEL,
  slideThumb,
  submitAnswer,
  tapButton,
} from "../../support/ringing";
import { actAndSettle, advanceTime } from "../../support/time";
import { getGestureDetector } from "../../support/touch";

let phone: RenderedApp;

function isSounding(): boolean {
  return phone.audio.getPlayingSound() !== null;
}

describe("Slide", () => {
  function getThumb(): UiElement {
    return getGestureDetector(getSlideTrack()).findByType(View).children[0] as UiElement;
  }

  beforeEach(async () => {
    phone = await renderRingingApp({ dismissMethod: "slide" });
  });

  it("dismisses on a release at 85%", async () => {
    await slideThumb(0.85);
    expect(isSounding()).toBe(false);
  });

  it.each([0, 0.84])("keeps ringing on a release at %d of the track", async (fraction) => {
    await slideThumb(fraction);
    expect(isSounding()).toBe(true);
  });

  it("returns the thumb after an early release", async () => {
    const touch = await dragThumb(0.84);
    await advanceTime(SECOND_MS);
    expect(getThumb()).toHaveAnimatedStyle({ transform: [{ translateX: 0.84 * SLIDE_TRAVEL }] });
    await touch.release();
    await advanceTime(SECOND_MS);
    expect(getThumb()).toHaveAnimatedStyle({ transform: [{ translateX: 0 }] });
  });

  it("keeps ringing if the touch reaches the end but is cancelled", async () => {
    const touch = await dragThumb(1);
    await touch.cancel();
    expect(isSounding()).toBe(true);
  });

  it.each([
    { actions: ["increment"], isStillSounding: true },
    {
      actions: ["increment", "increment", "increment", "decrement", "increment"],
      isStillSounding: true,
    },
    { actions: ["increment", "increment", "increment", "increment"], isStillSounding: false },
  ])("needs four net steps of a screen reader: $actions", async ({ actions, isStillSounding }) => {
    for (const action of actions) await performAccessibilityAction(getSlideTrack(), action);
    expect(isSounding()).toBe(isStillSounding);
  });
});

describe("Math", () => {
  beforeEach(async () => {
    phone = await renderRingingApp({ dismissMethod: "math" });
  });

  it("disables Submit while the answer is empty", () => {
    expect(getButton("Submit")).toBeDisabled();
  });

  it("accepts three digits at most", async () => {
    await pressDigits(1024);
    expect(screen.getByRole("status")).toHaveAccessibleName("Answer: 102");
  });

  it("deletes the last digit", async () => {
    await pressDigits(57);
    await pressButton("Delete last digit");
    expect(screen.getByRole("status")).toHaveAccessibleName("Answer: 5");
  });

  it("says in words that an answer was wrong, and clears it", async () => {
    await submitAnswer(1);
    expect(screen.getByText("Not quite. Try this one.")).toBeOnTheScreen();
    expect(screen.getByRole("status")).toHaveAccessibleName("Answer: empty");
  });

  it("announces the new problem to a screen reader", async () => {
    await submitAnswer(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      `Not quite. Try this one. ${readMathProblem().addends.join(" + ")}`,
    );
  });

  it("can be solved in landscape", async () => {
    await resizeWindow(LANDSCAPE);
    await submitAnswer(readMathProblem().sum);
    expect(isSounding()).toBe(false);
  });
});

describe("Tap", () => {
  beforeEach(async () => {
    phone = await renderRingingApp({ dismissMethod: "tap" });
  });

  it("ignores taps within 50 ms of the previous one", async () => {
    await tapButton(3, 50);
    expect(queryButton("9 taps left")).toBeOnTheScreen();
  });

  it.each([
    ["a rotation", () => resizeWindow(LANDSCAPE)],
    ["a change of theme", () => setColorScheme("dark")],
    ["the recreation of the activity", () => phone.recreateActivity()],
  ])("keeps its count and the sound through %s", async (_change, changeConfiguration) => {
    await tapButton(6);
    await changeConfiguration();
    expect(queryButton("4 taps left")).toBeOnTheScreen();
    expect(isSounding()).toBe(true);
  });

  it("takes the screen reader's focus once", async () => {
    const event = { nativeEvent: { target: 42, layout: { width: 216, height: 216 } } };
    await actAndSettle(() => fireEvent(getButton("10 taps left"), "layout", event));
    await actAndSettle(() => fireEvent(getButton("10 taps left"), "layout", event));
    expect(jest.mocked(AccessibilityInfo.setAccessibilityFocus).mock.calls).toEqual([[42]]);
  });
});

describe("Hold", () => {
  beforeEach(async () => {
    phone = await renderRingingApp({ dismissMethod: "hold" });
  });

  it("tells a screen reader to double-tap and hold", () => {
    expect(screen.getByHintText("Double-tap and hold for 3 seconds")).toBe(getHoldButton());
  });

  it("says to keep holding during a press", async () => {
    await holdButton(100);
    expect(getHoldButton()).toHaveTextContent(/Keep holding/);
  });

  it("keeps ringing after a single short press", async () => {
    const touch = await holdButton(100);
    await touch.release();
    await advanceTime(HOLD_DURATION_MS);
    expect(isSounding()).toBe(true);
  });

  it("resets when the touch leaves the button, even if it returns", async () => {
    const touch = await holdButton(100);
    await touch.moveBy(200);
    await touch.moveBy(-200);
    await advanceTime(HOLD_DURATION_MS);
    expect(isSounding()).toBe(true);
  });

  it("continues while the touch moves within the button", async () => {
    const touch = await holdButton(100);
    await touch.moveBy(40);
    await advanceTime(HOLD_DURATION_MS - 100);
    expect(isSounding()).toBe(false);
  });

  it("is not shortened by a change of the wall clock", async () => {
    await holdButton(100);
    await actAndSettle(() => phone.setClock("2027-01-12T07:05:00Z"));
    await advanceTime(100);
    expect(isSounding()).toBe(true);
  });
});

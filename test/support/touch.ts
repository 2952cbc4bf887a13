import { DeviceEventEmitter } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";

import type { UiElement } from "./controls";
import { actAndSettle } from "./time";

/** Relative to the view that detects the gesture. */
interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Touch {
  moveBy(translationX: number): Promise<void>;
  release(): Promise<void>;
  /** The system takes the touch away, as it does for an incoming call. */
  cancel(): Promise<void>;
}

/** Returns the nearest GestureDetector inside `element`, or else around it. */
export function getGestureDetector(element: UiElement): UiElement {
  const [innerDetector] = element.findAllByType(GestureDetector);
  if (innerDetector) return innerDetector;
  if (!element.parent) throw new Error("element has no GestureDetector inside or around it");
  return getGestureDetector(element.parent);
}

/**
 * Puts a finger on `element` and sends the events of gesture-handler's native module.
 * `fireGestureHandler` always completes its gesture, so no time could pass during a touch.
 */
export async function startTouch(element: UiElement, start: Point): Promise<Touch> {
  const { handlerTag, config } = getGestureDetector(element).props.gesture;
  let state: State = State.UNDETERMINED;
  let translationX = 0;

  function emitEvent(eventName: string, stateChange?: { oldState: State }): Promise<void> {
    const position = { x: start.x + translationX, y: start.y, translationX, translationY: 0 };
    const event = { handlerTag, state, ...position, ...stateChange };
    return actAndSettle(
      () => config.enabled !== false && DeviceEventEmitter.emit(eventName, event),
    );
  }

  function changeState(nextState: State): Promise<void> {
    const oldState = state;
    state = nextState;
    return emitEvent("onGestureHandlerStateChange", { oldState });
  }

  await changeState(State.BEGAN);
  await changeState(State.ACTIVE);
  return {
    moveBy(distance) {
      translationX += distance;
      return emitEvent("onGestureHandlerEvent");
    },
    release: () => changeState(State.END),
    cancel: () => changeState(State.CANCELLED),
  };
}

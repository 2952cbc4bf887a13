import { type CSSTransitionProperties, useReducedMotion } from "react-native-reanimated";

import { MOTION_DURATION_MS } from "./spacing";

const TRANSITION: CSSTransitionProperties = {
  transitionProperty: ["transform", "backgroundColor", "borderColor"],
  transitionDuration: MOTION_DURATION_MS,
};

/** Animates a view's transform and colours on the UI thread, unless motion is reduced. */
export function useTransitionStyle(): CSSTransitionProperties | null {
  return useReducedMotion() ? null : TRANSITION;
}

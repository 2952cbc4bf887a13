import type { DismissMethod } from "../models/Alarm";
import type { IconName } from "./Icon";

export const DISMISS_METHOD_ICONS: Record<DismissMethod, IconName> = {
  slide: "chevron-double-right",
  math: "calculator-variant-outline",
  tap: "gesture-tap",
  hold: "timelapse",
};

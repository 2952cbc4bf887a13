import { getTimeZone, uses24HourClock } from "react-native-localize";

import type { Clock } from "../services";

export const clock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  // Hermes keeps the zone in which the process started. This asks Android on every call.
  getTimeZone,
  uses24HourFormat: uses24HourClock,
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

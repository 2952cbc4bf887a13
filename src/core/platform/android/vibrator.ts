import { Vibration } from "react-native";

import type { Vibrator } from "../services";

/** Delay, vibration, pause. The period divides the heartbeat, so a restart keeps the rhythm. */
const PATTERN_MS = [0, 1200, 800];

export const vibrator: Vibrator = {
  start: () => Vibration.vibrate(PATTERN_MS, true),
  stop: () => Vibration.cancel(),
};

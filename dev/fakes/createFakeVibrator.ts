import type { Vibrator } from "../../src/core/platform/services";

export interface FakeVibrator extends Vibrator {
  isVibrating(): boolean;
  /** Counts starts and restarts of the pattern. */
  getStartCount(): number;
}

export function createFakeVibrator(): FakeVibrator {
  let isVibrating = false;
  let startCount = 0;

  return {
    start() {
      isVibrating = true;
      startCount += 1;
    },
    stop() {
      isVibrating = false;
    },
    isVibrating: () => isVibrating,
    getStartCount: () => startCount,
  };
}

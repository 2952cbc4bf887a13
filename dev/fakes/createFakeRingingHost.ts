import type { RingingHost } from "../../src/core/platform/services";
import { MINUTE_MS } from "../../src/core/time/units";
import type { FakeClock } from "./createFakeClock";
import { canArmAlarms, type PhoneState, postNotification, removeNotification } from "./PhoneState";

export interface FakeRingingHost extends RingingHost {
  isServiceRunning(): boolean;
  isOverLockScreen(): boolean;
  listFallbackTimesMs(): readonly number[];
  isFallbackSounding(): boolean;
  setFallbackArmed(isArmed: boolean): void;
}

const FALLBACK_MAX_AGE_MS = 15 * MINUTE_MS;

export function createFakeRingingHost(state: PhoneState, clock: FakeClock): FakeRingingHost {
  let isServiceRunning = false;
  let isOverLockScreen = false;
  let stopSystemTimer: (() => void) | undefined;

  function setFallbackArmed(isArmed: boolean): void {
    state.isFallbackArmed = isArmed;
    stopSystemTimer?.();
    const [dueMs] = state.fallbackTimesMs;
    if (isArmed && dueMs !== undefined)
      stopSystemTimer = clock.startSystemTimer(dueMs, fireFallback);
  }

  function fireFallback(): void {
    const nowMs = clock.getNowMs();
    const dueTimesMs = state.fallbackTimesMs.filter((timeMs) => timeMs <= nowMs);
    if (dueTimesMs.some((timeMs) => nowMs - timeMs <= FALLBACK_MAX_AGE_MS)) {
      postNotification(state, { ring: null, postedAtMs: nowMs });
    }
    state.fallbackTimesMs = state.fallbackTimesMs.slice(dueTimesMs.length);
    setFallbackArmed(true);
  }

  setFallbackArmed(state.isFallbackArmed);

  return {
    async startService() {
      isServiceRunning = true;
    },
    async stopService() {
      isServiceRunning = false;
    },
    async enterLockScreen() {
      isOverLockScreen = true;
    },
    async leaveLockScreen() {
      isOverLockScreen = false;
    },
    async setFallbackTimes(timesMs) {
      state.fallbackTimesMs = [...timesMs].sort((left, right) => left - right);
      setFallbackArmed(canArmAlarms(state));
    },
    async stopFallbackAlarm() {
      removeNotification(state, null);
    },

    isServiceRunning: () => isServiceRunning,
    isOverLockScreen: () => isOverLockScreen,
    listFallbackTimesMs: () => state.fallbackTimesMs,
    isFallbackSounding: () => state.notifications.some(({ ring }) => ring === null),
    setFallbackArmed,
  };
}

import type { Clock } from "../../src/core/platform/services";
import type { PhoneState } from "./PhoneState";

export interface FakeClock extends Clock {
  /** Moves the wall clock. System timers follow it; the app's timers keep their delay. */
  setNowMs(nowMs: number): void;
  setTimeZone(timeZone: string): void;
  set24HourFormat(is24Hour: boolean): void;
  /** Calls `callback` once the wall clock reaches `dueMs`. It outlives the app's process. */
  startSystemTimer(dueMs: number, callback: () => void): () => void;
  cancelAppTimers(): void;
  /**
   * Advances both clocks to the next timer that is due by `limitMs` and fires it. If there is
   * none, advances them to `limitMs` and returns false.
   */
  fireNextTimer(limitMs: number): boolean;
}

interface Timer {
  readonly owner: "app" | "system";
  /** On the monotonic clock for the app, and on the wall clock for the system. */
  readonly dueMs: number;
  readonly callback: () => void;
}

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/**
 * A running clock follows `Date.now` and fires its timers with `setTimeout`, so Jest's fake timers
 * drive it too. Any other clock stands still until `fireNextTimer` or `setNowMs` moves it.
 */
export function createFakeClock(state: PhoneState, isRunning: boolean): FakeClock {
  const getSourceMs = (): number => (isRunning ? Date.now() : 0);
  const timers = new Set<Timer>();
  let monotonicOffsetMs = -getSourceMs();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  const getNowMs = (): number => getSourceMs() + state.clockOffsetMs;
  const getMonotonicMs = (): number => getSourceMs() + monotonicOffsetMs;

  function getRemainingMs({ owner, dueMs }: Timer): number {
    return dueMs - (owner === "app" ? getMonotonicMs() : getNowMs());
  }

  /** A system timer wins a tie, so that a delivery precedes the app's own timer for that time. */
  function findNextTimer(): Timer | undefined {
    return [...timers].sort(
      (left, right) =>
        getRemainingMs(left) - getRemainingMs(right) ||
        Number(left.owner === "app") - Number(right.owner === "app"),
    )[0];
  }

  function restartTimeout(): void {
    if (!isRunning) return;
    clearTimeout(timeout);
    const timer = findNextTimer();
    if (!timer) return;
    const delayMs = Math.min(Math.max(0, getRemainingMs(timer)), MAX_TIMEOUT_MS);
    timeout = setTimeout(() => fireNextTimer(getNowMs()), delayMs);
  }

  function addTimer(timer: Timer): () => void {
    timers.add(timer);
    restartTimeout();
    return () => {
      timers.delete(timer);
      restartTimeout();
    };
  }

  function fireNextTimer(limitMs: number): boolean {
    const availableMs = Math.max(0, limitMs - getNowMs());
    const timer = findNextTimer();
    const remainingMs = timer ? Math.max(0, getRemainingMs(timer)) : Infinity;
    const elapsedMs = Math.min(remainingMs, availableMs);
    state.clockOffsetMs += elapsedMs;
    monotonicOffsetMs += elapsedMs;

    const dueTimer = remainingMs <= availableMs ? timer : undefined;
    if (dueTimer) timers.delete(dueTimer);
    restartTimeout();
    dueTimer?.callback();
    return dueTimer !== undefined;
  }

  return {
    getNowMs,
    getMonotonicMs,
    fireNextTimer,
    getTimeZone: () => state.timeZone,
    uses24HourFormat: () => state.is24Hour,
    startTimer: (delayMs, callback) =>
      addTimer({ owner: "app", dueMs: getMonotonicMs() + delayMs, callback }),
    startSystemTimer: (dueMs, callback) => addTimer({ owner: "system", dueMs, callback }),

    setNowMs(nowMs) {
      if (!Number.isFinite(nowMs)) throw new RangeError(`nowMs is ${nowMs}; expected an instant`);
      state.clockOffsetMs = nowMs - getSourceMs();
      restartTimeout();
    },
    setTimeZone(timeZone) {
      state.timeZone = timeZone;
    },
    set24HourFormat(is24Hour) {
      state.is24Hour = is24Hour;
    },
    cancelAppTimers() {
      for (const timer of timers) if (timer.owner === "app") timers.delete(timer);
      restartTimeout();
    },
  };
}

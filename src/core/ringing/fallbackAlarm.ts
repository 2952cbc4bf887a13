import isEqual from "fast-deep-equal";

import type { Services } from "../platform/services";
import { SECOND_MS } from "../time/units";

export const FALLBACK_DELAY_MS = 30 * SECOND_MS;

/** The times at which the system sounds an alarm by itself if no tone is playing by then. */
export interface FallbackAlarm {
  /** Replaces the armed occurrences. */
  setOccurrences(occurrencesMs: readonly number[]): Promise<void>;
  /** Moves the deadline of the ring queue to FALLBACK_DELAY_MS from now. */
  postponeDeadline(): Promise<void>;
  /** Postpones the deadline, and stops a sounding fallback alarm once that deadline is stored. */
  confirmTone(): Promise<void>;
  clearDeadline(): Promise<void>;
  /** Makes the next call send the times even if they are unchanged. */
  requestResend(): void;
}

export function createFallbackAlarm({ ringingHost, clock }: Services): FallbackAlarm {
  let occurrencesMs: readonly number[] | null = null;
  let deadlineMs: number | null = null;
  let sentTimesMs: readonly number[] | null = null;
  let isStopRequested = false;

  async function sendTimes(timesMs: readonly number[]): Promise<void> {
    if (isEqual(timesMs, sentTimesMs)) return;
    sentTimesMs = timesMs;
    try {
      await ringingHost.setFallbackTimes(timesMs);
    } catch (error) {
      sentTimesMs = null;
      throw error;
    }
  }

  async function updateHost(): Promise<void> {
    // Sending only the deadline would erase the occurrences that an earlier process stored.
    if (occurrencesMs === null) return;
    await sendTimes(listFallbackTimes(occurrencesMs, deadlineMs, clock.getNowMs()));
    // Last, because a process that died between a stop and the deadline would leave silence.
    if (!isStopRequested) return;
    isStopRequested = false;
    await ringingHost.stopFallbackAlarm();
  }

  function postponeDeadline(): Promise<void> {
    deadlineMs = clock.getNowMs() + FALLBACK_DELAY_MS;
    return updateHost();
  }

  return {
    setOccurrences(nextOccurrencesMs) {
      occurrencesMs = [...new Set(nextOccurrencesMs)];
      return updateHost();
    },
    postponeDeadline,
    confirmTone() {
      isStopRequested = true;
      return postponeDeadline();
    },
    clearDeadline() {
      deadlineMs = null;
      return updateHost();
    },
    requestResend() {
      sentTimesMs = null;
    },
  };
}

function listFallbackTimes(
  occurrencesMs: readonly number[],
  deadlineMs: number | null,
  nowMs: number,
): number[] {
  const addDelay = (occurrenceMs: number): number => occurrenceMs + FALLBACK_DELAY_MS;
  if (deadlineMs === null) return occurrencesMs.map(addDelay);
  // The deadline covers the occurrences that have passed. Their own times would sound over the tone.
  return [deadlineMs, ...occurrencesMs.filter((timeMs) => timeMs > nowMs).map(addDelay)];
}

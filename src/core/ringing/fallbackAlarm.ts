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
  clearDeadline(): Promise<void>;
  /** Makes the next call send the times even if they are unchanged. */
  requestResend(): void;
}

export function createFallbackAlarm({ ringingHost, clock }: Services): FallbackAlarm {
  let occurrenceTimesMs: readonly number[] | null = null;
  let deadlineMs: number | null = null;
  let sentTimesMs: readonly number[] | null = null;

  async function sendTimes(): Promise<void> {
    // Sending only the deadline would erase the occurrences that an earlier process stored.
    if (occurrenceTimesMs === null) return;
    const timesMs = deadlineMs === null ? occurrenceTimesMs : [deadlineMs, ...occurrenceTimesMs];
    if (isEqual(timesMs, sentTimesMs)) return;
    sentTimesMs = timesMs;
    try {
      await ringingHost.setFallbackTimes(timesMs);
    } catch (error) {
      sentTimesMs = null;
      throw error;
    }
  }

  return {
    setOccurrences(occurrencesMs) {
      occurrenceTimesMs = [...new Set(occurrencesMs)].map((timeMs) => timeMs + FALLBACK_DELAY_MS);
      return sendTimes();
    },
    postponeDeadline() {
      deadlineMs = clock.getNowMs() + FALLBACK_DELAY_MS;
      return sendTimes();
    },
    clearDeadline() {
      deadlineMs = null;
      return sendTimes();
    },
    requestResend() {
      sentTimesMs = null;
    },
  };
}

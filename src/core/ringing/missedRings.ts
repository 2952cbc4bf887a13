import type { Ring } from "../../models/Ring";
import type { AlarmNotification } from "../platform/services";
import { MINUTE_MS } from "../time/units";
import { FALLBACK_DELAY_MS } from "./fallbackAlarm";

const MAX_LATENESS_MS = 15 * MINUTE_MS;

export function isLate(ring: Ring, nowMs: number): boolean {
  return nowMs - ring.occurrenceMs > MAX_LATENESS_MS;
}

/**
 * True if `notification` shows that the phone has been alerting its user since `ring` was due.
 * `wasQueued` says that an earlier process had the ring in its queue.
 */
export function isAlertingFor(
  { ring: notifiedRing, postedAtMs }: AlarmNotification,
  ring: Ring,
  wasQueued: boolean,
): boolean {
  // The fallback alarm sounds for the deadline of a queue, or for an occurrence that is recent.
  if (notifiedRing === null) return wasQueued || !isLate(ring, postedAtMs - FALLBACK_DELAY_MS);
  const coversRing = notifiedRing.id === ring.id || notifiedRing.occurrenceMs <= ring.occurrenceMs;
  return coversRing && !isLate(notifiedRing, postedAtMs);
}

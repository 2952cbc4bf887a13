import type { Ring } from "../../models/Ring";
import type { AlarmNotification } from "../platform/services";
import { MINUTE_MS } from "../time/units";

export const MAX_LATENESS_MS = 15 * MINUTE_MS;

export function isLate(ring: Ring, nowMs: number): boolean {
  return nowMs - ring.occurrenceMs > MAX_LATENESS_MS;
}

/**
 * True if `notification` shows that the phone has been alerting its user since `ring` was due.
 * The fallback alarm is posted on time or not at all.
 */
export function isAlertingFor(notification: AlarmNotification, ring: Ring): boolean {
  const notifiedRing = notification.ring;
  if (notifiedRing === null) return true;
  const coversRing = notifiedRing.id === ring.id || notifiedRing.occurrenceMs <= ring.occurrenceMs;
  return coversRing && !isLate(notifiedRing, notification.postedAtMs);
}

import type { Ring } from "../../models/Ring";
import type { AlarmNotification, Scheduler } from "../platform/services";

/** Removes the notifications of rings that are not queued, and restores that of the first. */
export async function syncNotifications(
  scheduler: Scheduler,
  notifications: readonly AlarmNotification[],
  queuedRings: readonly Ring[],
): Promise<void> {
  const notifiedIds = notifications.flatMap(({ ring }) => ring?.id ?? []);
  const [head] = queuedRings;
  if (head && !notifiedIds.includes(head.id)) await scheduler.showAlarmNotification(head);
  for (const id of notifiedIds) {
    if (!queuedRings.some((ring) => ring.id === id)) await scheduler.removeAlarmNotification(id);
  }
}

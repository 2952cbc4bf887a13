import type { Ring } from "../../models/Ring";
import { getTriggerInstantMs } from "../alarms/triggerId";
import { createAttemptStep } from "../attemptStep";
import type { Services } from "../platform/services";
import type { FallbackAlarm } from "./fallbackAlarm";
import { isLate } from "./missedRings";
import type { RingCollector } from "./ringCollector";
import type { RingQueue } from "./ringQueue";
import { syncNotifications } from "./syncNotifications";

interface RingingParts {
  readonly collector: RingCollector;
  readonly queue: RingQueue;
  readonly fallbackAlarm: FallbackAlarm;
}

/**
 * Rings while the database cannot be read: the notifications replace the alarms, and the
 * scheduler's list replaces `scheduledIds`. It creates and cancels no trigger, and never rejects.
 */
export async function ringWithoutData(
  { scheduler, clock, logger }: Services,
  { collector, queue, fallbackAlarm }: RingingParts,
  deliveredRing: Ring | null,
): Promise<void> {
  const attemptStep = createAttemptStep(logger);
  await attemptStep("collecting the notified alarms", () =>
    collector.collectFromNotifications(deliveredRing),
  );
  await queue.updateLockScreen();
  await attemptStep("setting the fallback times", async () =>
    fallbackAlarm.setOccurrences((await scheduler.listTriggerIds()).map(getTriggerInstantMs)),
  );
  await attemptStep("updating notifications", async () => {
    // The notification of a trigger that fired during this operation belongs to the next one.
    const notifications = (await scheduler.listAlarmNotifications()).filter(
      ({ ring }) => ring !== null && (queue.has(ring) || isLate(ring, clock.getNowMs())),
    );
    await syncNotifications(scheduler, notifications, queue.getEntries());
  });
}

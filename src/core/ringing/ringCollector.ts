import { createTable } from "../../models/AppData";
import { compareRings, includesOccurrence, type Ring } from "../../models/Ring";
import { listDueRings, switchOffOneTimeAlarms, unscheduleRings } from "../alarms/dueRings";
import { expireDates } from "../alarms/expireDates";
import type { Operation } from "../alarms/Operation";
import { listAffectedAlarmIds, planTriggers } from "../alarms/planTriggers";
import { createAttemptStep } from "../attemptStep";
import type { AlarmNotification, Services } from "../platform/services";
import type { DataStore } from "../storage/dataStore";
import { getToday, type Moment } from "../time/Moment";
import { isAlertingFor, isLate } from "./missedRings";
import type { RingQueue } from "./ringQueue";

/** Moves occurrences into the ring queue, or reports them as missed. */
export interface RingCollector {
  /**
   * Queues what is due or was stored by an earlier process. Records the queue, and the occurrences
   * that follow as `scheduledIds`.
   */
  collectFromData(operation: Operation): Promise<void>;
  /** Queues `deliveredRing` and the rings of the displayed notifications. */
  collectFromNotifications(deliveredRing: Ring | null): Promise<void>;
}

export function createRingCollector(
  { scheduler, clock, logger }: Services,
  store: DataStore,
  queue: RingQueue,
): RingCollector {
  const attemptStep = createAttemptStep(logger);
  let lastPlan: Moment | null = null;

  async function listNotifications(): Promise<AlarmNotification[]> {
    try {
      return await scheduler.listAlarmNotifications();
    } catch (error) {
      logger.logError("listing the alarm notifications failed", error);
      return [];
    }
  }

  async function selectMissedRings(rings: Ring[], nowMs: number): Promise<Ring[]> {
    const lateRings = rings.filter((ring) => isLate(ring, nowMs));
    if (lateRings.length === 0 || queue.getEntries().length > 0) return [];
    const notifications = await listNotifications();
    const { pendingRings } = store.getData();
    const isAlerting = (ring: Ring): boolean =>
      notifications.some((shown) => isAlertingFor(shown, ring, pendingRings.has(ring.id)));
    return lateRings.filter((ring) => !isAlerting(ring)).sort(compareRings);
  }

  /** Queues the new rings among `rings`. Resolves with those that were missed instead. */
  async function admitRings(rings: Ring[], nowMs: number): Promise<Ring[]> {
    const newRings = rings.filter((ring) => !queue.has(ring));
    const missedRings = await selectMissedRings(newRings, nowMs);
    const missedIds = new Set(missedRings.map((ring) => ring.id));
    queue.add(newRings.filter((ring) => !missedIds.has(ring.id)));
    if (missedRings.length > 0) {
      await attemptStep("reporting missed alarms", () =>
        scheduler.showMissedNotification(missedRings),
      );
    }
    return missedRings;
  }

  async function collectFromData(operation: Operation): Promise<void> {
    const data = store.getData();
    const dueRings = listDueRings(data, operation, lastPlan?.timeZone ?? null);
    const storedRings = [...data.pendingRings.values()].filter((ring) => !queue.has(ring));
    const missedRings = await admitRings(
      [...storedRings, ...dueRings.filter((ring) => !includesOccurrence(storedRings, ring))],
      operation.nowMs,
    );

    const finishedRings = [...missedRings, ...queue.takeDismissed()];
    const collectedData = switchOffOneTimeAlarms(
      unscheduleRings(data, dueRings),
      finishedRings,
      operation,
    );
    const nextData = {
      ...expireDates(collectedData, getToday(operation)),
      pendingRings: createTable(queue.getEntries()),
    };
    // The last plan holds for unaffected alarms unless the zone changed or the clock moved back.
    const outdatedAlarmIds =
      lastPlan?.timeZone === operation.timeZone && lastPlan.nowMs <= operation.nowMs
        ? listAffectedAlarmIds(data, nextData)
        : nextData.alarms.keys();
    store.record(planTriggers(nextData, outdatedAlarmIds, operation));
    lastPlan = operation;
  }

  async function collectFromNotifications(deliveredRing: Ring | null): Promise<void> {
    const rings = deliveredRing ? [deliveredRing] : [];
    for (const { ring } of await listNotifications()) {
      if (ring && !includesOccurrence(rings, ring)) rings.push(ring);
    }
    await admitRings(rings, clock.getNowMs());
  }

  return { collectFromData, collectFromNotifications };
}

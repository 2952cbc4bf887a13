import { createTable } from "../../models/AppData";
import { compareRings, type Ring } from "../../models/Ring";
import { listDueRings, switchOffOneTimeAlarms, unscheduleRings } from "../alarms/dueRings";
import { expireDates } from "../alarms/expireDates";
import { createAttempt } from "../attempt";
import type { AlarmNotification, Services } from "../platform/services";
import type { DataStore } from "../storage/dataStore";
import { getToday, type Moment } from "../time/Moment";
import { isAlertingFor, isLate } from "./missedRings";
import type { RingQueue } from "./ringQueue";

/** Moves occurrences into the ring queue, or reports them as missed. */
export interface RingCollector {
  /** Queues what is due or was stored by an earlier process, and records the queue. */
  collectFromData(moment: Moment, plannedTimeZone: string | null): Promise<void>;
  /** Queues `deliveredRing` and the rings of the displayed notifications. */
  collectFromNotifications(deliveredRing: Ring | null): Promise<void>;
}

export function createRingCollector(
  { scheduler, clock, logger }: Services,
  store: DataStore,
  queue: RingQueue,
): RingCollector {
  const attempt = createAttempt(logger);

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
    return lateRings
      .filter((ring) => !notifications.some((notification) => isAlertingFor(notification, ring)))
      .sort(compareRings);
  }

  /** Queues the new rings among `rings`. Resolves with those that were missed instead. */
  async function admitRings(rings: Ring[], nowMs: number): Promise<Ring[]> {
    const newRings = rings.filter((ring) => !queue.has(ring.id));
    const missedRings = await selectMissedRings(newRings, nowMs);
    const missedIds = new Set(missedRings.map((ring) => ring.id));
    queue.add(newRings.filter((ring) => !missedIds.has(ring.id)));
    if (missedRings.length > 0) {
      await attempt("reporting missed alarms", () => scheduler.showMissedNotification(missedRings));
    }
    return missedRings;
  }

  return {
    async collectFromData(moment, plannedTimeZone) {
      const data = store.getData();
      const dueRings = listDueRings(data, moment, plannedTimeZone);
      const storedRings = [...data.pendingRings.values()];
      const missedRings = await admitRings([...storedRings, ...dueRings], moment.nowMs);

      const finishedRings = [...missedRings, ...queue.takeDismissed()];
      const collected = switchOffOneTimeAlarms(
        unscheduleRings(data, dueRings),
        finishedRings,
        moment,
      );
      const next = {
        ...expireDates(collected, getToday(moment)),
        pendingRings: createTable(queue.getEntries()),
      };
      await attempt("storing the ring queue", () => store.record(next));
    },

    async collectFromNotifications(deliveredRing) {
      const notifiedRings = (await listNotifications()).map(({ ring }) => ring);
      const rings = [deliveredRing, ...notifiedRings].filter((ring) => ring !== null);
      await admitRings([...createTable(rings).values()], clock.getNowMs());
    },
  };
}

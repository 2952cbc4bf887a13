import type { Ring } from "../../models/Ring";
import { createAttempt } from "../attempt";
import type { Services } from "../platform/services";
import type { FallbackAlarm } from "../ringing/fallbackAlarm";
import { isLate } from "../ringing/missedRings";
import { createRingCollector } from "../ringing/ringCollector";
import type { RingQueue } from "../ringing/ringQueue";
import { syncNotifications } from "../ringing/syncNotifications";
import type { SnapshotStore } from "../snapshotStore";
import type { DataStore } from "../storage/dataStore";
import { SchemaTooNewError } from "../storage/migrations";
import type { Moment } from "../time/Moment";
import type { Change } from "./createCommands";
import { findNextRing, getDueMs, listExpectedIds } from "./plannedTriggers";
import { getTriggerInstantMs } from "./triggerId";
import { createTriggerSync } from "./triggerSync";

interface ReconcilerParts {
  readonly store: DataStore;
  readonly queue: RingQueue;
  readonly fallbackAlarm: FallbackAlarm;
  readonly snapshots: SnapshotStore;
}

/** The one path for every change: collect, change, clean up, publish. Calls must not overlap. */
export interface Reconciler {
  /** Rejects if `change` was not committed. */
  execute(change: Change): Promise<void>;
  /** The same steps with no change. Never rejects: a failure is logged and published. */
  reconcile(deliveredRing: Ring | null): Promise<void>;
  requestRearm(): void;
  /** True if an occurrence has become due since the last operation collected. */
  hasDueRing(): boolean;
}

export function createReconciler(
  services: Services,
  { store, queue, fallbackAlarm, snapshots }: ReconcilerParts,
): Reconciler {
  const { scheduler, ringingHost, permissions, clock, logger } = services;
  const attempt = createAttempt(logger);
  const triggers = createTriggerSync(services, store);
  const collector = createRingCollector(services, store, queue);

  async function execute(change: Change): Promise<void> {
    const moment = await collect();
    try {
      await triggers.commitChange(change, moment);
    } finally {
      await completeOperation(moment);
    }
  }

  async function reconcile(deliveredRing: Ring | null): Promise<void> {
    try {
      const moment = await collect();
      await attempt("reading the device settings", readDeviceSettings);
      await completeOperation(moment);
    } catch (error) {
      logger.logError("reading the alarms failed", error);
      await ringWithoutData(deliveredRing);
      snapshots.publish({
        storageStatus: error instanceof SchemaTooNewError ? "tooNew" : "unreadable",
        nextRing: null,
      });
    }
  }

  /** Comes first and commits alone, so that no change can delay or cancel a due alarm. */
  async function collect(): Promise<Moment> {
    triggers.beginOperation();
    await store.load();
    const moment = { nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() };
    await collector.collectFromData(moment, triggers.getPlannedTimeZone());
    await updateFallbackTimes(moment);
    await queue.updateLockScreen();
    return moment;
  }

  /** Follows a commit and a rollback alike. */
  async function completeOperation(moment: Moment): Promise<void> {
    const isPlanned = await attempt("planning the triggers", () =>
      triggers.commitChange((data) => data, moment),
    );
    publishData(moment);
    const results = [
      isPlanned,
      // Before the cancellation: if the process dies between the two, the stale trigger still
      // starts a reconciliation before its fallback time.
      await updateFallbackTimes(moment),
      await attempt("cancelling triggers", () => triggers.cancelUnexpected()),
      await attempt("re-arming triggers", () => triggers.rearmIfRequested(moment.timeZone)),
      await attempt("updating notifications", cleanUpNotifications),
    ];
    snapshots.publish({ isSchedulingFailing: results.includes(false) });
  }

  async function readDeviceSettings(): Promise<void> {
    const is24Hour = clock.uses24HourFormat();
    const permissionGrants = await permissions.getGrants();
    const previous = snapshots.getSnapshot();
    // Without the permission the scheduler arms nothing, and a trigger's text holds a formatted time.
    if (
      permissionGrants.exactAlarms !== previous.permissionGrants.exactAlarms ||
      is24Hour !== previous.is24Hour
    ) {
      requestRearm();
    }
    snapshots.publish({ is24Hour, permissionGrants });
  }

  function updateFallbackTimes({ timeZone }: Moment): Promise<boolean> {
    const data = store.getData();
    return attempt("setting the fallback times", () =>
      fallbackAlarm.setOccurrences(listExpectedIds(data).map((id) => getDueMs(data, id, timeZone))),
    );
  }

  async function cleanUpNotifications(): Promise<void> {
    const notifications = await scheduler.listAlarmNotifications();
    // The notification of a trigger that fired during this operation belongs to the next one.
    if (hasDueRing()) return;
    await syncNotifications(scheduler, notifications, queue.getEntries());
    const isFallbackSounding = notifications.some(({ ring }) => ring === null);
    if (isFallbackSounding && queue.getEntries().length === 0) {
      await ringingHost.stopFallbackAlarm();
    }
  }

  /** The notifications replace the database, and the scheduler's list replaces `scheduledIds`. */
  async function ringWithoutData(deliveredRing: Ring | null): Promise<void> {
    await collector.collectFromNotifications(deliveredRing);
    await queue.updateLockScreen();
    await attempt("reading the device settings", readDeviceSettings);
    await attempt("setting the fallback times", async () =>
      fallbackAlarm.setOccurrences([...(await triggers.listIds())].map(getTriggerInstantMs)),
    );
    await attempt("updating notifications", async () => {
      // The notification of a trigger that fired during this operation belongs to the next one.
      const notifications = (await scheduler.listAlarmNotifications()).filter(
        ({ ring }) => ring !== null && (queue.has(ring.id) || isLate(ring, clock.getNowMs())),
      );
      await syncNotifications(scheduler, notifications, queue.getEntries());
    });
  }

  function publishData({ nowMs, timeZone }: Moment): void {
    const data = store.getData();
    snapshots.publish({
      storageStatus: "ready",
      groups: data.groups,
      alarms: data.alarms,
      settings: data.settings,
      nextRing: findNextRing(data, timeZone),
      timeZone,
      reconciledAtMs: nowMs,
    });
  }

  function requestRearm(): void {
    triggers.requestRearm();
    fallbackAlarm.requestResend();
  }

  function hasDueRing(): boolean {
    const { nextRing } = snapshots.getSnapshot();
    return nextRing !== null && nextRing.occurrenceMs <= clock.getNowMs();
  }

  return { execute, reconcile, requestRearm, hasDueRing };
}

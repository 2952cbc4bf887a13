import type { Ring } from "../../models/Ring";
import { createAttemptStep } from "../attemptStep";
import type { Services } from "../platform/services";
import type { FallbackAlarm } from "../ringing/fallbackAlarm";
import { createRingCollector } from "../ringing/ringCollector";
import type { RingQueue } from "../ringing/ringQueue";
import { ringWithoutData } from "../ringing/ringWithoutData";
import { syncNotifications } from "../ringing/syncNotifications";
import type { SnapshotStore } from "../snapshotStore";
import type { DataStore } from "../storage/dataStore";
import { SchemaTooNewError } from "../storage/migrations";
import type { Moment } from "../time/Moment";
import type { Change } from "./createCommands";
import { createOperation, type Operation } from "./Operation";
import { findNextRing, listExpectedIds } from "./plannedTriggers";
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
  executeChange(change: Change): Promise<void>;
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
  const attemptStep = createAttemptStep(logger);
  const triggers = createTriggerSync(services, store);
  const collector = createRingCollector(services, store, queue);

  async function executeChange(change: Change): Promise<void> {
    const operation = await collectRings();
    try {
      await triggers.commitChange(change, operation);
    } finally {
      await cleanUpOperation(operation);
    }
  }

  async function reconcile(deliveredRing: Ring | null): Promise<void> {
    try {
      const operation = await collectRings();
      await attemptStep("reading the device settings", readDeviceSettings);
      await cleanUpOperation(operation);
    } catch (error) {
      logger.logError("reading the alarms failed", error);
      await ringWithoutData(services, { collector, queue, fallbackAlarm }, deliveredRing);
      await attemptStep("reading the device settings", readDeviceSettings);
      snapshots.publish({
        storageStatus: error instanceof SchemaTooNewError ? "tooNew" : "unreadable",
        nextRing: null,
      });
    }
  }

  /** Comes first and commits alone, so that no change can delay or cancel a due alarm. */
  async function collectRings(): Promise<Operation> {
    await store.load();
    triggers.beginOperation();
    const operation = createOperation(services);
    await collector.collectFromData(operation);
    await queue.updateLockScreen();
    await updateFallbackTimes();
    await attemptStep("storing the ring queue", store.flush);
    return operation;
  }

  /** Follows a commit and a rollback alike. No step depends on the success of another. */
  async function cleanUpOperation(operation: Operation): Promise<void> {
    publishData(operation);
    const results = [
      // Before the cancellation: if the process dies between the two, the stale trigger still
      // starts a reconciliation before its fallback time.
      await updateFallbackTimes(),
      await attemptStep("arming triggers", () => triggers.armExpected(operation)),
      await attemptStep("storing the trigger ids", store.flush),
      await attemptStep("cancelling triggers", triggers.cancelUnexpected),
      await attemptStep("updating notifications", cleanUpNotifications),
    ];
    // Arming may have renewed ids.
    publishData(operation);
    snapshots.publish({ isSchedulingFailing: results.includes(false) });
  }

  async function readDeviceSettings(): Promise<void> {
    const is24Hour = clock.uses24HourFormat();
    const permissionGrants = await permissions.getGrants();
    const previousGrants = snapshots.getSnapshot().permissionGrants;
    // Without the permission the scheduler stores a trigger but does not arm it.
    if (permissionGrants.exactAlarms !== previousGrants.exactAlarms) requestRearm();
    snapshots.publish({ is24Hour, permissionGrants });
  }

  function updateFallbackTimes(): Promise<boolean> {
    return attemptStep("setting the fallback times", () =>
      fallbackAlarm.setOccurrences(listExpectedIds(store.getData()).map(getTriggerInstantMs)),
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

  return { executeChange, reconcile, requestRearm, hasDueRing };
}

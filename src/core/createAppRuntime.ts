import pLimit from "p-limit";

import type { Ring } from "../models/Ring";
import { createCommands } from "./alarms/createCommands";
import { createReconciler } from "./alarms/reconciler";
import type { AppRuntime, AppSnapshot } from "./AppRuntime";
import { createAttemptStep } from "./attemptStep";
import type { Services } from "./platform/services";
import { createFallbackAlarm } from "./ringing/fallbackAlarm";
import { createPlayback } from "./ringing/playback";
import { createRingQueue } from "./ringing/ringQueue";
import { createSnapshotStore } from "./snapshotStore";
import { createDataStore } from "./storage/dataStore";
import { MIDNIGHT, toInstantMs } from "./time/localTime";
import { getToday } from "./time/Moment";
import { MINUTE_MS } from "./time/units";

const RETRY_DELAY_MS = MINUTE_MS;

/** Creates the one runtime of a process. It calls no service until one of its methods is called. */
export function createAppRuntime(services: Services): AppRuntime {
  const { repository, ringingHost, permissions, clock, random, logger } = services;
  const attemptStep = createAttemptStep(logger);
  const snapshots = createSnapshotStore();
  const store = createDataStore(repository);
  const fallbackAlarm = createFallbackAlarm(services);
  const playback = createPlayback(services, {
    onToneAudible: () =>
      void attemptStep("postponing the fallback alarm", fallbackAlarm.confirmTone),
    onPreviewChange: (previewRingtoneId) => snapshots.publish({ previewRingtoneId }),
  });
  const queue = createRingQueue(services, playback, fallbackAlarm, snapshots);
  const reconciler = createReconciler(services, { store, queue, fallbackAlarm, snapshots });
  const runSerially = pLimit(1);
  let stopTimer: (() => void) | null = null;

  function enqueueOperation<T>(operation: () => Promise<T>): Promise<T> {
    return runSerially(async () => {
      try {
        return await operation();
      } finally {
        // Timers do not run in the background, so an alarm that is already due cannot wait for one.
        while (reconciler.hasDueRing()) await reconciler.reconcile(null);
        restartTimer();
        await updateForegroundService();
      }
    });
  }

  async function updateForegroundService(): Promise<void> {
    if (queue.getEntries().length > 0) {
      // Android may have refused the start when the ring began.
      await attemptStep("starting the foreground service", () => ringingHost.startService());
    } else if (runSerially.pendingCount === 0) {
      await attemptStep("stopping the foreground service", () => ringingHost.stopService());
    }
  }

  function reconcile(deliveredRing: Ring | null = null): Promise<void> {
    return enqueueOperation(() => reconciler.reconcile(deliveredRing));
  }

  function restartTimer(): void {
    stopTimer?.();
    const snapshot = snapshots.getSnapshot();
    if (snapshot.storageStatus !== "ready") return;
    const delayMs = getNextReconciliationMs(snapshot) - clock.getNowMs();
    stopTimer = clock.startTimer(Math.max(0, delayMs), () => void reconcile());
  }

  return {
    getSnapshot: snapshots.getSnapshot,
    subscribe: snapshots.subscribe,
    ...createCommands(
      (change) =>
        enqueueOperation(async () => {
          await reconciler.executeChange(change);
          return store.getData();
        }),
      random,
    ),
    clock,
    random,
    logger,
    reconcile: () => reconcile(),
    handleDelivery(ring) {
      // Until the service runs, Android may freeze the process.
      void attemptStep("starting the foreground service", () => ringingHost.startService());
      return reconcile(ring);
    },
    handleSystemEvent: () =>
      enqueueOperation(async () => {
        reconciler.requestRearm();
        await reconciler.reconcile(null);
        // The fallback deadline is a wall-clock time, which a change of the clock invalidates.
        playback.runHeartbeat();
      }),
    async dismissRing(ringId) {
      await queue.dismiss(ringId);
      await reconcile();
    },
    startPreview: playback.startPreview,
    stopPreview: playback.stopPreview,
    async requestPermission(kind) {
      await permissions.request(kind);
      await reconcile();
    },
    async openPermissionSettings(kind) {
      await permissions.openSettings(kind);
      await reconcile();
    },
  };
}

/** The next alarm, the next local midnight or the retry of a failure, whichever comes first. */
function getNextReconciliationMs(snapshot: AppSnapshot): number {
  const { nextRing, isSchedulingFailing, reconciledAtMs, timeZone } = snapshot;
  const tomorrow = getToday({ nowMs: reconciledAtMs, timeZone }) + 1;
  return Math.min(
    nextRing?.occurrenceMs ?? Infinity,
    toInstantMs(tomorrow, MIDNIGHT, timeZone),
    isSchedulingFailing ? reconciledAtMs + RETRY_DELAY_MS : Infinity,
  );
}

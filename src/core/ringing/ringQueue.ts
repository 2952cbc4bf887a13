import { compareRings, includesOccurrence, type Ring } from "../../models/Ring";
import { createAttemptStep } from "../attemptStep";
import type { Services } from "../platform/services";
import type { SnapshotStore } from "../snapshotStore";
import type { FallbackAlarm } from "./fallbackAlarm";
import type { Playback } from "./playback";

/** The rings that have fired and are not solved yet. It works without the database. */
export interface RingQueue {
  /** The first entry is ringing. */
  getEntries(): readonly Ring[];
  /** True if its occurrence is queued, or `ring` is dismissed and `takeDismissed` has yet to run. */
  has(ring: Ring): boolean;
  /** Queues `rings` behind the one that is ringing, and starts the sound if none is. */
  add(rings: readonly Ring[]): void;
  /** Stops the sound before it returns its promise. Does nothing unless `ringId` is ringing. */
  dismiss(ringId: string): Promise<void>;
  /** Returns the rings that were dismissed since the last call. */
  takeDismissed(): Ring[];
  /** Shows the app over the lock screen only while an alarm is ringing. */
  updateLockScreen(): Promise<void>;
}

export function createRingQueue(
  { ringingHost, logger }: Services,
  playback: Playback,
  fallbackAlarm: FallbackAlarm,
  snapshots: SnapshotStore,
): RingQueue {
  const attemptStep = createAttemptStep(logger);
  let entries: readonly Ring[] = [];
  const dismissedRings: Ring[] = [];

  async function updateLockScreen(): Promise<void> {
    await attemptStep("updating the lock screen", () =>
      entries.length > 0 ? ringingHost.enterLockScreen() : ringingHost.leaveLockScreen(),
    );
  }

  function add(rings: readonly Ring[]): void {
    if (rings.length === 0) return;
    const [head, ...waitingRings] = entries;
    const sortedRings = [...waitingRings, ...rings].sort(compareRings);
    entries = head ? [head, ...sortedRings] : sortedRings;
    if (!head) {
      void attemptStep("starting the foreground service", () => ringingHost.startService());
      void attemptStep("setting the fallback deadline", () => fallbackAlarm.postponeDeadline());
      playback.setRing(entries[0] ?? null);
    }
    snapshots.publish({ ringQueue: entries });
  }

  async function dismiss(ringId: string): Promise<void> {
    const [head, ...waitingRings] = entries;
    if (head?.id !== ringId) return;
    dismissedRings.push(head);
    entries = waitingRings;
    playback.setRing(entries[0] ?? null);
    if (entries.length === 0) {
      await Promise.all([
        attemptStep("clearing the fallback deadline", () => fallbackAlarm.clearDeadline()),
        attemptStep("stopping the fallback alarm", () => ringingHost.stopFallbackAlarm()),
        // Before the publication, so that Home never shows over the lock screen.
        updateLockScreen(),
      ]);
    }
    snapshots.publish({ ringQueue: entries });
  }

  return {
    getEntries: () => entries,
    has: (ring) =>
      includesOccurrence(entries, ring) || dismissedRings.some(({ id }) => id === ring.id),
    add,
    dismiss,
    takeDismissed: () => dismissedRings.splice(0),
    updateLockScreen,
  };
}

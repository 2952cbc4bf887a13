import assert from "node:assert/strict";

import type { AppSnapshot } from "../../src/core/AppRuntime";
import type { AppData } from "../../src/models/AppData";
import { DAY_MS } from "./calendar";
import type { Model } from "./model";
import type { OccurrenceTracker } from "./occurrenceTracker";
import type { SimulatedPhone } from "./simulatedPhone";

/* What must hold after each reconciliation without a fault. */

export const WINDOW_SIZE = 240;

/** Longer than any pause plus a skipped week. */
const LOOKAHEAD_MS = 40 * DAY_MS;

export function listScheduledIds(snapshot: AppSnapshot): string[] {
  return [...snapshot.alarms.values()].flatMap((alarm) => alarm.scheduledIds).sort();
}

export function assertTriggersArmed(phone: SimulatedPhone, snapshot: AppSnapshot): void {
  const armedRings = phone.scheduler.listArmedTriggers();
  assert.equal(
    armedRings
      .map(({ id }) => id)
      .sort()
      .join(),
    listScheduledIds(snapshot).slice(0, WINDOW_SIZE).join(),
    `the armed triggers are not the soonest ${WINDOW_SIZE} of scheduledIds`,
  );
  assert.equal(phone.scheduler.listTriggers().length, armedRings.length, "a trigger is not armed");
  assert(!snapshot.isSchedulingFailing, "isSchedulingFailing is true without a fault");
}

export function assertOneSound(phone: SimulatedPhone, snapshot: AppSnapshot): void {
  const { ringQueue, previewRingtoneId } = snapshot;
  const [head] = ringQueue;
  const notifiedIds = phone.scheduler.listNotifications().map(({ ring }) => ring?.id);
  const gain = phone.audio.getPlayingSound()?.gain;

  assert(!phone.ringingHost.isFallbackSounding(), "the fallback alarm is still sounding");
  assert(
    notifiedIds.every((id) => ringQueue.some((ring) => ring.id === id)),
    "a notification has no queued ring",
  );
  assert.equal(phone.ringingHost.isServiceRunning(), head !== undefined, "foreground service");
  assert.equal(phone.ringingHost.isOverLockScreen(), head !== undefined, "lock screen");
  if (head) {
    assert.equal(gain, head.volume / 10, `the tone of ring ${head.id} is not playing`);
    assert.equal(previewRingtoneId, null, "a preview plays while an alarm rings");
    assert(notifiedIds.includes(head.id), `ring ${head.id} has no notification`);
  } else {
    assert.equal(gain !== undefined, previewRingtoneId !== null, "a sound plays with no ring");
    assert(!phone.vibrator.isVibrating(), "the phone vibrates with no ring");
  }
}

export function assertNextRing(
  phone: SimulatedPhone,
  snapshot: AppSnapshot,
  tracker: OccurrenceTracker,
): void {
  const { nowMs, timeZone } = phone.readClock();
  const actualMs = snapshot.nextRing?.occurrenceMs;
  const [expected] = tracker.listUpcoming({ nowMs: actualMs ?? nowMs + LOOKAHEAD_MS, timeZone });
  assert.equal(actualMs, expected?.dueMs, "nextRing is not the next occurrence");
}

/** No committed change is lost, no other is kept, and only the user switches a repeating alarm. */
export function assertDataEqualsModel(
  data: Pick<AppData, "groups" | "alarms">,
  model: Model,
  tracker: OccurrenceTracker,
): void {
  const groups = [...data.groups.values()].sort((left, right) => left.sortOrder - right.sortOrder);
  const serializeGroup = ({ id, name, enabled, resumeDay }: Model["groups"][number]) =>
    JSON.stringify({ id, name, enabled, resumeDay });
  assert.deepEqual(groups.map(serializeGroup), model.groups.map(serializeGroup));

  assert.equal(data.alarms.size, model.alarms.length, "alarm count");
  for (const expected of model.alarms) {
    // A one-time alarm whose dismissal was lost is on again until it is dismissed again.
    const keys = Object.keys(expected).filter(
      (key) => key !== "enabled" || !tracker.isAwaitingDismissal(expected.id),
    );
    assert.equal(
      JSON.stringify(data.alarms.get(expected.id), keys),
      JSON.stringify(expected, keys),
    );
  }
}

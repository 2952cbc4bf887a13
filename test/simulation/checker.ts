import assert from "node:assert/strict";

import { ValidationError } from "../../src/models/ValidationError";
import { getLocalDay } from "./calendar";
import type { Command } from "./commands";
import { type Fault, InjectedError } from "./faultInjector";
import {
  assertDataEqualsModel,
  assertNextRing,
  assertOneSound,
  assertTriggersArmed,
  listScheduledIds,
  WINDOW_SIZE,
} from "./invariants";
import { expireModelDates, type Model } from "./model";
import { createOccurrenceTracker, type Guarantee } from "./occurrenceTracker";
import type { PhoneEvent, SimulatedPhone } from "./simulatedPhone";

/** Whatever can keep the app from ringing on time. */
type Disruption =
  | Exclude<Fault["type"], "latency" | "duplicateDelivery">
  | "killWhileRinging"
  | "lockedBoot"
  | "forceStop"
  | "powerOff"
  | "clockJump";

/** Counts what the runs have covered, by name. */
export type Statistics = Map<string, number>;

function getGuarantee(disruptions: readonly Disruption[]): Guarantee {
  // Storage never decides whether an alarm rings.
  const relevant = disruptions.filter((disruption) => disruption !== "write");
  if (relevant.length === 0) return "ringsOnTime";
  const isUnreachable = relevant.some((disruption) =>
    ["forceStop", "powerOff", "clockJump"].includes(disruption),
  );
  // A process can die between a commit and the update of the fallback times. The alarm then
  // depends on its trigger alone, which a second disruption can defeat.
  const hasFaultAfterDeath = relevant.slice(0, -1).includes("death");
  return isUnreachable || hasFaultAfterDeath ? "reportedLater" : "fallbackSounds";
}

/** Compares what `phone` does with `model`, each time the phone becomes idle. */
export function createChecker(phone: SimulatedPhone, model: Model, statistics: Statistics) {
  const tracker = createOccurrenceTracker(model, phone.readClock());
  /** Since the last reconciliation without a fault. */
  let disruptions: Disruption[] = [];
  let wasFallbackSounding = false;
  const queuedKeys: string[] = [];

  function incrementCount(name: string): void {
    statistics.set(name, (statistics.get(name) ?? 0) + 1);
  }

  function applyEvent(event: PhoneEvent, command: Command | undefined): void {
    incrementCount(event.type === "fault" ? event.faultType : event.type);
    switch (event.type) {
      case "fault":
        if (event.faultType === "latency" || event.faultType === "duplicateDelivery") return;
        disruptions.push(event.faultType);
        return;
      case "queued":
        queuedKeys.push(`${event.ring.occurrenceMs} ${event.ring.alarmId}`);
        return tracker.recordQueued(event.ring, event.atMs, getGuarantee(disruptions));
      case "missed":
        return tracker.recordMissed(event.ring, event.atMs, getGuarantee(disruptions));
      case "dismissed":
        return tracker.recordDismissed(event.ring, event.atMs);
      case "processEnded":
        return tracker.recordProcessEnd(phone.clock.getNowMs());
      case "committed":
        assert(command && !command.isInvalid, "an invalid command was committed");
        command.apply(event.newId);
        return;
      case "triggerIdReused":
        assert.fail(`trigger id ${event.triggerId} was used again`);
    }
  }

  /** Waits until the phone is idle and checks it. `command` is the one that was just sent. */
  async function checkPhone(command?: Command): Promise<void> {
    await phone.waitUntilIdle();
    const events = phone.events.splice(0);
    const previousDisruptionCount = disruptions.length;
    events.forEach((event) => applyEvent(event, command));
    const newDisruptions = disruptions.slice(previousDisruptionCount);
    for (const { message, cause } of phone.logger.errors.splice(0)) {
      assert(cause instanceof InjectedError, `${message}: ${cause}`);
    }

    const isFallbackSounding = phone.ringingHost.isFallbackSounding();
    if (isFallbackSounding && !wasFallbackSounding) incrementCount("fallbackSounded");
    wasFallbackSounding = isFallbackSounding;
    const guarantee = getGuarantee(disruptions);
    assert(!isFallbackSounding || guarantee !== "ringsOnTime", "the fallback sounds with no fault");
    tracker.advanceTo(phone.readClock());
    tracker.assertGuarantee(guarantee, isFallbackSounding);

    const snapshot = phone.getRuntime()?.getSnapshot();
    if (snapshot?.storageStatus !== "ready") return;
    const { reconciledAtMs, timeZone } = snapshot;
    expireModelDates(model, getLocalDay({ nowMs: reconciledAtMs, timeZone }));
    if (!events.some(({ type }) => type === "operationCompleted")) return;
    if (!newDisruptions.includes("write") && !newDisruptions.includes("death")) {
      tracker.recordWritten();
    }
    if (newDisruptions.length > 0) return;

    disruptions = [];
    incrementCount("reconciliationChecked");
    if (listScheduledIds(snapshot).length > WINDOW_SIZE) incrementCount("windowExceeded");
    tracker.assertNothingDue();
    assertTriggersArmed(phone, snapshot);
    assertOneSound(phone, snapshot);
    assertNextRing(phone, snapshot, tracker);
    assertDataEqualsModel(snapshot, model, tracker);
  }

  return {
    checkPhone,
    incrementCount,
    tracker,
    /** The time and alarm of every ring so far, in order. */
    queuedKeys,
    isDisrupted: () => disruptions.length > 0,

    recordDisruption(disruption: Disruption): void {
      incrementCount(disruption);
      disruptions.push(disruption);
    },

    /** Sends `command`, and checks that its result tells whether it was committed. */
    async checkCommand(command: Command): Promise<void> {
      let result: { error: unknown } | undefined;
      phone.callApp((runtime) =>
        command.send(runtime).then(
          () => (result = { error: null }),
          (error) => (result = { error }),
        ),
      );
      await phone.waitUntilIdle();
      const isCommitted = phone.events.some(({ type }) => type === "committed");
      if (result && isCommitted) assert.equal(result.error, null);
      if (result && !isCommitted) {
        const expectedType = command.isInvalid ? ValidationError : InjectedError;
        assert(result.error instanceof expectedType, `a command ended with ${result.error}`);
      }
      await checkPhone(command);
    },
  };
}

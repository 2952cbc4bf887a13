import assert from "node:assert/strict";

import { listWeekAhead } from "../../src/core/alarms/weekAhead";
import type { SqlConnection } from "../../src/core/storage/SqlConnection";
import type { Action, CommandAction, IdleState, Sequence } from "./actions";
import { DAY_MS, getInstantMs, getLocalDay, HOUR_MS } from "./calendar";
import { createChecker, type Statistics } from "./checker";
import { resolveCommand } from "./commands";
import { LATENCY_MS } from "./faultInjector";
import { assertDataEqualsModel } from "./invariants";
import type { Model } from "./model";
import { createSimulatedPhone } from "./simulatedPhone";

/** A wait ends early after this many rings, which bounds the runs with many alarms. */
const RING_LIMIT_PER_WAIT = 40;

/** Simulates the user and the system. Throws at the first violated invariant. */
export async function runSequence(
  sequence: Sequence,
  connection: SqlConnection,
  statistics: Statistics,
): Promise<void> {
  const phone = createSimulatedPhone(connection, sequence.start, sequence.timeZone);
  const { clock, scheduler, ringingHost, faults } = phone;
  const model: Model = { groups: [], alarms: [] };
  const checker = createChecker(phone, model, statistics);
  const { checkPhone, tracker, queuedKeys } = checker;
  let isLocked = false;
  let isForceStopped = false;

  const getRingingEntry = () => phone.getRuntime()?.getSnapshot().ringQueue[0];

  async function sendSystemEvent(): Promise<void> {
    phone.callApp((runtime) => runtime.handleSystemEvent());
    await checkPhone();
  }

  async function unlockPhone(): Promise<void> {
    isLocked = false;
    if (isForceStopped) return;
    scheduler.setArmed(true);
    await sendSystemEvent();
  }

  async function openApp(): Promise<void> {
    if (isLocked) await unlockPhone();
    isForceStopped = false;
    phone.callApp((runtime) => runtime.reconcile());
    await checkPhone();
  }

  async function reopenWithoutFaults(): Promise<void> {
    faults.clearFaults();
    await openApp();
  }

  async function dismissRing(): Promise<void> {
    const ring = getRingingEntry();
    if (!ring) return;
    phone.events.push({ type: "dismissed", ring, atMs: clock.getNowMs() });
    phone.callApp((runtime) => runtime.dismissRing(ring.id));
    await checkPhone();
    if (phone.duplicateDeliveries.length === 0) return;
    phone.duplicateDeliveries.splice(0).forEach((deliver) => deliver());
    await checkPhone();
  }

  async function killApp(): Promise<void> {
    if (getRingingEntry()) checker.recordDisruption("killWhileRinging");
    await phone.endProcess();
    await checkPhone();
  }

  async function respondToAlarms(): Promise<void> {
    if (ringingHost.isFallbackSounding() && !getRingingEntry()) await openApp();
    while (getRingingEntry()) await dismissRing();
  }

  async function waitUntil(limitMs: number, idleState: IdleState, isResponding: boolean) {
    const ringLimit = queuedKeys.length + RING_LIMIT_PER_WAIT;
    while (clock.getNowMs() < limitMs && queuedKeys.length < ringLimit) {
      if (isResponding) await respondToAlarms();
      if (!getRingingEntry() && phone.getRuntime()) {
        // A failing app retries each minute, which would take too long over days.
        const isRetrying = checker.isDisrupted() && limitMs - clock.getNowMs() > HOUR_MS;
        if (idleState === "killed") await killApp();
        else if (idleState === "background" || isRetrying) clock.cancelAppTimers();
      }
      clock.fireNextTimer(limitMs);
      await checkPhone();
    }
  }

  async function approachNextAlarm(leadMs: number, idleState: IdleState): Promise<void> {
    await respondToAlarms();
    const { nowMs, timeZone } = phone.readClock();
    const [next] = tracker.listUpcoming({ nowMs: nowMs + 8 * DAY_MS, timeZone });
    if (next) await waitUntil(next.dueMs - leadMs, idleState, true);
  }

  async function sendCommand(action: CommandAction): Promise<void> {
    if (!phone.getRuntime()) await openApp();
    const command = resolveCommand(model, action, getLocalDay(phone.readClock()));
    if (command && phone.getRuntime()) await checker.checkCommand(command);
  }

  /**
   * No time passes between a jump and the first reconciliation that completes. The app cannot know
   * when the clock moved back, so it cannot notice an occurrence in that interval.
   */
  async function jumpClock(jump: () => void): Promise<void> {
    if (checker.isDisrupted()) await reopenWithoutFaults();
    faults.disarmFault("latency");
    jump();
    checker.recordDisruption("clockJump");
    tracker.advanceTo(phone.readClock());
    await sendSystemEvent();
    if (checker.isDisrupted()) await reopenWithoutFaults();
  }

  async function rebootPhone(downtimeMs: number, staysLocked: boolean): Promise<void> {
    checker.recordDisruption(downtimeMs > 0 ? "powerOff" : "lockedBoot");
    await phone.killAndDisarm();
    await checkPhone();
    clock.setNowMs(clock.getNowMs() + downtimeMs);
    isLocked = true;
    ringingHost.setFallbackArmed(!isForceStopped);
    await checkPhone();
    if (!staysLocked) await unlockPhone();
  }

  /** The week view lists exactly the occurrences that then ring, in their order. */
  async function compareWeek(): Promise<void> {
    await reopenWithoutFaults();
    await respondToAlarms();
    const start = phone.readClock();
    const listedKeys = listWeekAhead(phone.getRuntime()!.getSnapshot(), start)
      .flatMap(({ entries }) => entries.filter(({ isSkipped }) => !isSkipped))
      .map(({ instantMs, alarm }) => `${instantMs} ${alarm.id}`);
    const firstRingIndex = queuedKeys.length;
    const endMs = getInstantMs(getLocalDay(start) + 8, 0, 0, start.timeZone) - 1;
    await waitUntil(endMs, "background", true);
    const passedKeys = listedKeys.filter((key) => parseInt(key, 10) <= clock.getNowMs());
    assert.deepEqual(queuedKeys.slice(firstRingIndex), passedKeys);
    checker.incrementCount("weekCompared");
  }

  async function runAction(action: Action): Promise<void> {
    switch (action.type) {
      case "command":
        if (action.isNearAlarm) await approachNextAlarm(LATENCY_MS / 2, "background");
        return sendCommand(action.command);
      case "wait":
        return waitUntil(clock.getNowMs() + action.durationMs, action.idleState, true);
      case "ignoreAlarm":
        await approachNextAlarm(1, action.idleState);
        return waitUntil(clock.getNowMs() + 1 + action.durationMs, action.idleState, false);
      case "shiftClock":
        return jumpClock(() => clock.setNowMs(clock.getNowMs() + action.offsetMs));
      case "setTimeZone":
        return jumpClock(() => clock.setTimeZone(action.timeZone));
      case "reboot":
        return rebootPhone(action.downtimeMs, action.staysLocked);
      case "forceStop":
        checker.recordDisruption("forceStop");
        isForceStopped = true;
        await phone.killAndDisarm();
        return checkPhone();
      case "preview":
        phone.getRuntime()?.startPreview(2, 5, () => assert.fail("the preview failed"));
        return checkPhone();
      case "open":
        return openApp();
      case "dismiss":
        return dismissRing();
      case "kill":
        return killApp();
      case "clearFaults":
        return faults.clearFaults();
      case "compareWeek":
        return compareWeek();
    }
  }

  await sendCommand({ type: "createGroup", index: 0, name: "Work" });
  await sendCommand({ type: "createGroup", index: 0, name: "Weekend" });
  const dailyAlarms = Array.from({ length: sequence.dailyAlarmCount }, (_, index) => ({
    hour: index % 24,
    minute: 0,
    repeatDays: 127,
    volume: 7,
  }));
  for (const [index, fields] of [...sequence.initialAlarms, ...dailyAlarms].entries()) {
    await sendCommand({ type: "createAlarm", index, fields });
  }
  for (const { action, fault } of sequence.steps) {
    if (fault) faults.armFault(fault);
    await runAction(action);
  }
  await reopenWithoutFaults();
  assertDataEqualsModel(await phone.readDatabase(), model, tracker);
}

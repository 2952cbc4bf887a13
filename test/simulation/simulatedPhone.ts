import { setImmediate as flushPromises } from "node:timers/promises";

import { createPhoneFakes } from "../../dev/fakes/createPhoneFakes";
import { ALL_GRANTED, createPhoneState } from "../../dev/fakes/PhoneState";
import type { AppRuntime } from "../../src/core/AppRuntime";
import { createAppRuntime } from "../../src/core/createAppRuntime";
import type { Scheduler, Services } from "../../src/core/platform/services";
import { createRepository } from "../../src/core/storage/repository";
import type { SqlConnection } from "../../src/core/storage/SqlConnection";
import type { Ring } from "../../src/models/Ring";
import { createFakeAudio } from "../fakes/createFakeAudio";
import { createRecordingLogger } from "../fakes/createRecordingLogger";
import { createSeededRandom } from "../fakes/createSeededRandom";
import { createFaultInjector, type Fault, type ProcessState } from "./faultInjector";

/** What the simulation observes, in order. */
export type PhoneEvent =
  | { readonly type: "queued" | "missed" | "dismissed"; readonly ring: Ring; readonly atMs: number }
  | { readonly type: "committed"; readonly newId: string }
  | { readonly type: "fault"; readonly faultType: Fault["type"] }
  | { readonly type: "triggerIdReused"; readonly triggerId: string }
  | { readonly type: "operationCompleted" | "processEnded" };

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;

/** Like `createTestPhone`, but its process can die at any call and its deliveries can be lost. */
export function createSimulatedPhone(connection: SqlConnection, start: string, timeZone: string) {
  const state = { ...createPhoneState(timeZone), grants: ALL_GRANTED };
  const events: PhoneEvent[] = [];
  /** The simulation sends these later, when the ring may have been dismissed. */
  const duplicateDeliveries: (() => void)[] = [];
  /** The ids that have fired or been cancelled. */
  const retiredTriggerIds = new Set<string>();
  let appProcess: (ProcessState & { runtime: AppRuntime }) | null = null;
  let lastUuid = "";

  const fakes = createPhoneFakes({
    state,
    isClockRunning: false,
    openConnection: async () => connection,
    onDelivery,
    onSystemEvent: () => callApp((runtime) => runtime.handleSystemEvent()),
  });
  const { clock, scheduler, ringingHost, permissions, vibrator } = fakes;
  const audio = createFakeAudio();
  const logger = createRecordingLogger();
  const random = createSeededRandom();
  const faults = createFaultInjector(clock, (faultType) =>
    events.push({ type: "fault", faultType }),
  );
  clock.setNowMs(Date.parse(start));

  function onDelivery(ring: Ring): void {
    retiredTriggerIds.add(ring.id);
    if (faults.takeFault("lostDelivery")) return;
    const deliver = () => callApp((runtime) => runtime.handleDelivery(ring));
    deliver();
    if (faults.takeFault("duplicateDelivery")) duplicateDeliveries.push(deliver);
  }

  const observedScheduler: Scheduler = {
    ...scheduler,
    createTrigger(ring) {
      if (retiredTriggerIds.has(ring.id) && ring.occurrenceMs > clock.getNowMs()) {
        events.push({ type: "triggerIdReused", triggerId: ring.id });
      }
      return scheduler.createTrigger(ring);
    },
    cancelTriggers(triggerIds) {
      triggerIds.forEach((id) => retiredTriggerIds.add(id));
      return scheduler.cancelTriggers(triggerIds);
    },
  };

  function createServices(processState: ProcessState): Services {
    const repository = createRepository(async () =>
      faults.wrapService(connection, processState, (sql) =>
        /^(INSERT|DELETE|COMMIT)/.test(String(sql)) ? "write" : null,
      ),
    );
    const faultyScheduler = faults.wrapService(observedScheduler, processState, () => "scheduler");
    return {
      repository: {
        load: repository.load,
        async save(stored, next, beforeCommit) {
          await repository.save(stored, next, beforeCommit);
          // Only a command has work to do before its commit.
          if (beforeCommit) events.push({ type: "committed", newId: lastUuid });
        },
      },
      scheduler: {
        ...faultyScheduler,
        // A report counts even if the scheduler rejects it.
        showMissedNotification: (rings) =>
          faultyScheduler.showMissedNotification(rings).finally(() => {
            rings.forEach((ring) => events.push({ type: "missed", ring, atMs: clock.getNowMs() }));
          }),
      },
      ringingHost: faults.wrapService(ringingHost, processState),
      permissions: faults.wrapService(permissions, processState),
      random: { ...random, createUuid: () => (lastUuid = random.createUuid()) },
      audio,
      vibrator,
      clock,
      logger,
    };
  }

  function startProcess() {
    const processState = { isDead: false };
    const runtime = createAppRuntime(createServices(processState));
    let knownRings: readonly Ring[] = [];
    runtime.subscribe(() => {
      const { ringQueue } = runtime.getSnapshot();
      if (processState.isDead || ringQueue === knownRings) return;
      for (const ring of ringQueue.filter((entry) => !knownRings.includes(entry))) {
        events.push({ type: "queued", ring, atMs: clock.getNowMs() });
      }
      knownRings = ringQueue;
    });
    return Object.assign(processState, { runtime });
  }

  /** Starts a process if none is running. The call never settles if the process dies. */
  function callApp(call: (runtime: AppRuntime) => Promise<unknown>): void {
    appProcess ??= startProcess();
    void call(appProcess.runtime).then(() => events.push({ type: "operationCompleted" }));
  }

  async function endProcess(): Promise<void> {
    if (!appProcess) return;
    appProcess = null;
    clock.cancelAppTimers();
    audio.stop();
    vibrator.stop();
    await ringingHost.stopService();
    await ringingHost.leaveLockScreen();
    if (await connection.isInTransactionAsync()) await connection.execAsync("ROLLBACK");
    events.push({ type: "processEnded" });
  }

  return {
    ...fakes,
    audio,
    logger,
    faults,
    events,
    duplicateDeliveries,
    callApp,
    endProcess,
    getRuntime: () => appProcess?.runtime ?? null,
    readClock: () => ({ nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() }),
    readDatabase: () => createRepository(async () => connection).load(),

    /** Runs the app, and everything that is due at the current time, until nothing is left. */
    async waitUntilIdle(): Promise<void> {
      do {
        await flushPromises();
        if (appProcess?.isDead) await endProcess();
      } while (clock.fireNextTimer(clock.getNowMs()));
      scheduler.calls.length = 0;
    },

    /** What a force-stop and a shutdown have in common. */
    async killAndDisarm(): Promise<void> {
      await endProcess();
      scheduler.setArmed(false);
      ringingHost.setFallbackArmed(false);
      state.notifications = [];
      duplicateDeliveries.length = 0;
    },
  };
}

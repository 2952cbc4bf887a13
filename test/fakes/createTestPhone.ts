import { setImmediate as flushPromises } from "node:timers/promises";

import { createPhoneFakes, type PhoneFakes } from "../../dev/fakes/createPhoneFakes";
import { ALL_GRANTED, canArmAlarms, createPhoneState } from "../../dev/fakes/PhoneState";
import type { AppRuntime } from "../../src/core/AppRuntime";
import { createAppRuntime } from "../../src/core/createAppRuntime";
import type { Services } from "../../src/core/platform/services";
import { createRepository } from "../../src/core/storage/repository";
import type { SqlConnection } from "../../src/core/storage/SqlConnection";
import type { PermissionGrants } from "../../src/models/Permission";
import { createFakeAudio, type FakeAudio } from "./createFakeAudio";
import { createInMemoryConnection } from "./createInMemoryConnection";
import { createRecordingLogger, type RecordingLogger } from "./createRecordingLogger";
import { createSeededRandom } from "./createSeededRandom";

export interface TestPhoneOptions {
  /** An ISO 8601 instant. The default is Monday 2027-01-11 at 12:00 UTC. */
  readonly now?: string;
  readonly timeZone?: string;
  readonly is24Hour?: boolean;
  /** Everything is granted by default. */
  readonly grants?: PermissionGrants;
}

/** Each asynchronous method resolves after the app has finished reacting to it. */
export interface TestPhone extends PhoneFakes {
  readonly services: Services;
  readonly audio: FakeAudio;
  readonly logger: RecordingLogger;
  /** Returns the runtime of the current process. Throws if the app is not running. */
  getRuntime(): AppRuntime;
  isAppRunning(): boolean;
  /** Opens the app: starts a process unless one is running, and reconciles. */
  startApp(): Promise<AppRuntime>;
  /** Ends the process. The database, triggers, notifications and fallback times remain. */
  killApp(): Promise<void>;
  /** Kills the app, clears its notifications and disarms everything until `startApp`. */
  forceStop(): Promise<void>;
  /** Powers off now and boots at `bootAt`. A locked phone runs only the fallback alarm. */
  reboot(options?: { bootAt?: string; staysLocked?: boolean }): Promise<void>;
  /** The first unlock after `reboot({ staysLocked: true })`. */
  unlock(): Promise<void>;
  /** Lets time pass, firing timers, triggers and fallback times in order. */
  advanceTo(instant: string): Promise<void>;
  advanceBy(durationMs: number): Promise<void>;
  /** Moves the clock to the soonest trigger and fires it. */
  ringNextAlarm(): Promise<void>;
  /** Changes the wall clock without letting time pass. */
  setClock(instant: string): Promise<void>;
  setTimeZone(timeZone: string): Promise<void>;
}

/**
 * Creates a phone with the app installed but not running. Its clock stands still between calls.
 * If Jest's fake timers are installed first, `jest.advanceTimersByTime` advances it too.
 */
export function createTestPhone(options: TestPhoneOptions = {}): TestPhone {
  const { now = "2027-01-11T12:00:00Z", timeZone = "UTC" } = options;
  const { is24Hour = true, grants = ALL_GRANTED } = options;
  const state = { ...createPhoneState(timeZone), is24Hour, grants };
  let connection: SqlConnection | null = null;
  let runtime: AppRuntime | null = null;
  let isLocked = false;
  let isForceStopped = false;

  const fakes = createPhoneFakes({
    state,
    isClockRunning: "clock" in setTimeout,
    openConnection: async () => (connection ??= await createInMemoryConnection()),
    onDelivery: (ring) => void ensureProcess().handleDelivery(ring),
    onSystemEvent: () => void sendSystemEvent(),
  });
  const { clock, scheduler, ringingHost, permissions, vibrator, database } = fakes;
  const audio = createFakeAudio();
  const logger = createRecordingLogger();
  const services: Services = {
    repository: createRepository(database.openConnection),
    random: createSeededRandom(),
    scheduler,
    audio,
    vibrator,
    permissions,
    clock,
    ringingHost,
    logger,
  };
  clock.setNowMs(parseInstant(now));

  function ensureProcess(): AppRuntime {
    runtime ??= createAppRuntime(services);
    return runtime;
  }

  /** The fakes do no I/O, so the app is idle once the promise queue is empty. */
  async function advanceBy(durationMs: number): Promise<void> {
    if (durationMs < 0)
      throw new RangeError(`durationMs is ${durationMs}; use setClock to go back`);
    const limitMs = clock.getNowMs() + durationMs;
    do await flushPromises();
    while (clock.fireNextTimer(limitMs));
  }

  async function sendSystemEvent(): Promise<void> {
    await advanceBy(0);
    if (!isLocked && !isForceStopped) await ensureProcess().handleSystemEvent();
    await advanceBy(0);
  }

  async function killApp(): Promise<void> {
    await flushPromises();
    runtime = null;
    clock.cancelAppTimers();
    audio.stop();
    vibrator.stop();
    await ringingHost.stopService();
    await ringingHost.leaveLockScreen();
    if (await connection?.isInTransactionAsync()) await connection?.execAsync("ROLLBACK");
  }

  async function killAndDisarm(): Promise<void> {
    await killApp();
    scheduler.setArmed(false);
    ringingHost.setFallbackArmed(false);
    state.notifications = [];
    state.missedRings = [];
  }

  async function unlock(): Promise<void> {
    isLocked = false;
    scheduler.setArmed(canArmAlarms(state) && !isForceStopped);
    await sendSystemEvent();
  }

  return {
    ...fakes,
    services,
    audio,
    logger,
    killApp,
    unlock,
    advanceBy,
    advanceTo: (instant) => advanceBy(parseInstant(instant) - clock.getNowMs()),
    isAppRunning: () => runtime !== null,

    getRuntime() {
      if (!runtime) throw new Error("the app is not running; call startApp first");
      return runtime;
    },
    async startApp() {
      isForceStopped = false;
      const startedRuntime = ensureProcess();
      await startedRuntime.reconcile();
      await advanceBy(0);
      return startedRuntime;
    },
    async forceStop() {
      await killAndDisarm();
      isForceStopped = true;
    },
    async reboot({ bootAt, staysLocked = false } = {}) {
      await killAndDisarm();
      if (bootAt !== undefined) clock.setNowMs(parseInstant(bootAt));
      isLocked = true;
      ringingHost.setFallbackArmed(canArmAlarms(state) && !isForceStopped);
      await advanceBy(0);
      if (!staysLocked) await unlock();
    },
    async ringNextAlarm() {
      await flushPromises();
      if (!scheduler.fireNextTrigger()) throw new Error("the scheduler lists no trigger");
      await advanceBy(0);
    },
    async setClock(instant) {
      clock.setNowMs(parseInstant(instant));
      await sendSystemEvent();
    },
    async setTimeZone(nextTimeZone) {
      clock.setTimeZone(nextTimeZone);
      await sendSystemEvent();
    },
  };
}

function parseInstant(instant: string): number {
  if (!/(Z|[+-]\d\d:\d\d)$/.test(instant) || Number.isNaN(Date.parse(instant))) {
    throw new RangeError(`instant "${instant}" is not an ISO 8601 time with a UTC offset`);
  }
  return Date.parse(instant);
}

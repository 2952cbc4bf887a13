import type { SqlConnection } from "../../src/core/storage/SqlConnection";
import type { Ring } from "../../src/models/Ring";
import { createFakeClock, type FakeClock } from "./createFakeClock";
import { createFakePermissions, type FakePermissions } from "./createFakePermissions";
import { createFakeRingingHost, type FakeRingingHost } from "./createFakeRingingHost";
import { createFakeScheduler, type FakeScheduler } from "./createFakeScheduler";
import { createFakeVibrator, type FakeVibrator } from "./createFakeVibrator";
import { createFaultyDatabase, type FaultyDatabase } from "./createFaultyDatabase";
import type { PhoneState } from "./PhoneState";

export interface PhoneFakes {
  readonly clock: FakeClock;
  readonly scheduler: FakeScheduler;
  readonly ringingHost: FakeRingingHost;
  readonly permissions: FakePermissions;
  readonly vibrator: FakeVibrator;
  readonly database: FaultyDatabase;
}

interface PhoneFakesOptions {
  readonly state: PhoneState;
  readonly isClockRunning: boolean;
  readonly openConnection: () => Promise<SqlConnection>;
  readonly onDelivery: (ring: Ring) => void;
  /** Called for the broadcast that follows a grant of the exact-alarm permission. */
  readonly onSystemEvent: () => void;
}

/** Connects the fakes that the preview and the tests share. */
export function createPhoneFakes(options: PhoneFakesOptions): PhoneFakes {
  const { state } = options;
  const clock = createFakeClock(state, options.isClockRunning);
  const scheduler = createFakeScheduler(state, clock, options.onDelivery);
  const ringingHost = createFakeRingingHost(state, clock);
  const permissions = createFakePermissions(state, (kind, isGranted) => {
    if (kind !== "exactAlarms") return;
    ringingHost.setFallbackArmed(isGranted);
    if (isGranted) options.onSystemEvent();
    else scheduler.setArmed(false);
  });

  return {
    clock,
    scheduler,
    ringingHost,
    permissions,
    vibrator: createFakeVibrator(),
    database: createFaultyDatabase(state, options.openConnection),
  };
}

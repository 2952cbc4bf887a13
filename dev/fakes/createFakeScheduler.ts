import type { AlarmNotification, Scheduler } from "../../src/core/platform/services";
import { compareRings, type Ring } from "../../src/models/Ring";
import type { FakeClock } from "./createFakeClock";
import {
  canArmAlarms,
  canPostNotifications,
  type PhoneState,
  postNotification,
  removeNotification,
  type Trigger,
} from "./PhoneState";

type SchedulerCall =
  | { readonly method: "createTrigger"; readonly ring: Ring }
  | { readonly method: "cancelTriggers"; readonly triggerIds: readonly string[] };

export interface FakeScheduler extends Scheduler {
  /** Every call that creates or cancels triggers, oldest first. */
  readonly calls: SchedulerCall[];
  /** The payloads of the listed triggers, soonest first. */
  listTriggers(): Ring[];
  listArmedTriggers(): Ring[];
  listNotifications(): readonly AlarmNotification[];
  listMissedRings(): readonly Ring[];
  /** Moves the clock to the soonest trigger and fires it, armed or not. Null if there is none. */
  fireNextTrigger(): Ring | null;
  /** Arms or disarms every listed trigger. An armed trigger that is past due fires. */
  setArmed(isArmed: boolean): void;
}

/** AlarmManager's limit for one app. */
const TRIGGER_LIMIT = 500;

export function createFakeScheduler(
  state: PhoneState,
  clock: FakeClock,
  onDelivery: (ring: Ring) => void,
): FakeScheduler {
  const calls: SchedulerCall[] = [];
  let stopSystemTimer: (() => void) | undefined;

  function setTriggers(triggers: readonly Trigger[]): void {
    state.triggers = triggers;
    stopSystemTimer?.();
    const ring = triggers.find(({ isArmed }) => isArmed)?.ring;
    stopSystemTimer = ring && clock.startSystemTimer(ring.occurrenceMs, () => fireTrigger(ring));
  }

  function listOtherTriggers(triggerIds: readonly string[]): Trigger[] {
    const excludedIds = new Set(triggerIds);
    return state.triggers.filter(({ ring }) => !excludedIds.has(ring.id));
  }

  function fireTrigger(ring: Ring): void {
    setTriggers(listOtherTriggers([ring.id]));
    postNotification(state, { ring, postedAtMs: clock.getNowMs() });
    onDelivery(ring);
  }

  setTriggers(state.triggers);

  return {
    calls,

    async createTrigger(ring) {
      calls.push({ method: "createTrigger", ring });
      if (ring.occurrenceMs <= clock.getNowMs()) return;
      const triggers = listOtherTriggers([ring.id]);
      if (triggers.filter(({ isArmed }) => isArmed).length >= TRIGGER_LIMIT) {
        throw new Error(`trigger ${ring.id} exceeds the limit of ${TRIGGER_LIMIT} armed triggers`);
      }
      triggers.push({ ring, isArmed: canArmAlarms(state) });
      setTriggers(triggers.sort((left, right) => compareRings(left.ring, right.ring)));
    },
    async cancelTriggers(triggerIds) {
      calls.push({ method: "cancelTriggers", triggerIds });
      setTriggers(listOtherTriggers(triggerIds));
    },
    listTriggerIds: async () => state.triggers.map(({ ring }) => ring.id),
    listAlarmNotifications: async () => [...state.notifications],
    async showAlarmNotification(ring) {
      postNotification(state, { ring, postedAtMs: clock.getNowMs() });
    },
    async removeAlarmNotification(ringId) {
      removeNotification(state, ringId);
    },
    async showMissedNotification(rings) {
      if (canPostNotifications(state)) state.missedRings = rings;
    },

    listTriggers: () => state.triggers.map(({ ring }) => ring),
    listArmedTriggers: () =>
      state.triggers.filter(({ isArmed }) => isArmed).map(({ ring }) => ring),
    listNotifications: () => state.notifications,
    listMissedRings: () => state.missedRings,
    fireNextTrigger() {
      const ring = state.triggers[0]?.ring;
      if (!ring) return null;
      clock.setNowMs(Math.max(ring.occurrenceMs, clock.getNowMs()));
      fireTrigger(ring);
      return ring;
    },
    setArmed(isArmed) {
      setTriggers(state.triggers.map(({ ring }) => ({ ring, isArmed })));
    },
  };
}

import fc from "fast-check";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "./calendar";
import type { Fault } from "./faultInjector";
import type { ModelFields } from "./model";

/** `index` selects a group or an alarm, modulo their count. */
export type CommandAction = { readonly index: number } & (
  | { readonly type: "createGroup" | "renameGroup"; readonly name: string }
  | { readonly type: "switchGroup" | "switchAlarm"; readonly enabled: boolean }
  | { readonly type: "moveGroup"; readonly direction: "up" | "down" }
  | { readonly type: "pauseGroup"; readonly dayOffset: number }
  | { readonly type: "createAlarm" | "editAlarm"; readonly fields: ModelFields }
  | { readonly type: "skipDay"; readonly dayOffset: number; readonly isSkipped: boolean }
  | { readonly type: "deleteGroup" | "copyAlarm" | "deleteAlarm" }
);

/** What happens to the process while nothing rings. Timers run only in the foreground. */
export type IdleState = "foreground" | "background" | "killed";

export type Action =
  | { readonly type: "command"; readonly command: CommandAction; readonly isNearAlarm: boolean }
  /** The user solves each ring at once, and opens the app if the fallback alarm sounds. */
  | { readonly type: "wait"; readonly durationMs: number; readonly idleState: IdleState }
  /** The user ignores the next alarm, and everything else for `durationMs` after it. */
  | { readonly type: "ignoreAlarm"; readonly durationMs: number; readonly idleState: IdleState }
  | { readonly type: "shiftClock"; readonly offsetMs: number }
  | { readonly type: "setTimeZone"; readonly timeZone: string }
  | { readonly type: "reboot"; readonly downtimeMs: number; readonly staysLocked: boolean }
  | { readonly type: "open" | "dismiss" | "preview" | "kill" | "forceStop" | "clearFaults" }
  | { readonly type: "compareWeek" };

interface Step {
  readonly action: Action;
  /** Armed before the action. It stays armed until a call reaches it. */
  readonly fault: Fault | null;
}

export interface Sequence {
  readonly start: string;
  readonly timeZone: string;
  readonly initialAlarms: readonly ModelFields[];
  /** 36 daily alarms have more triggers than can be armed. */
  readonly dailyAlarmCount: number;
  readonly steps: readonly Step[];
}

/** A few days before the changes of 2027 in America, Europe and Australia, and a new year. */
const START_DATES = ["03-12", "03-26", "04-01", "10-01", "10-29", "11-05", "12-29"];

const timeZone = fc.constantFrom(
  "Europe/Berlin",
  "Europe/London",
  "America/New_York",
  "America/Havana",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);

const fields: fc.Arbitrary<ModelFields> = fc.record({
  hour: fc.constantFrom(7, 0, 1, 2, 3, 23),
  minute: fc.constantFrom(0, 10, 30, 55),
  repeatDays: fc.oneof(fc.constantFrom(0, 0, 1, 64, 31, 127), fc.integer({ min: 1, max: 127 })),
  volume: fc.integer({ min: 1, max: 10 }),
});

const index = fc.nat(40);
const name = fc.constantFrom("Gym", "gym", "Travel", "Nights");
const idleState = fc.constantFrom("killed", "background", "foreground");

function buildVariant(weight: number, type: string, properties = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...properties }) };
}

const command = fc.oneof(
  buildVariant(1, "createGroup", { index, name }),
  buildVariant(1, "renameGroup", { index, name }),
  buildVariant(1, "moveGroup", { index, direction: fc.constantFrom("up", "down") }),
  buildVariant(3, "switchGroup", { index, enabled: fc.boolean() }),
  buildVariant(3, "pauseGroup", { index, dayOffset: fc.constantFrom(1, 0, 2, 3, 9) }),
  buildVariant(1, "deleteGroup", { index }),
  buildVariant(4, "createAlarm", { index, fields }),
  buildVariant(3, "editAlarm", { index, fields }),
  buildVariant(3, "switchAlarm", { index, enabled: fc.boolean() }),
  buildVariant(2, "copyAlarm", { index }),
  buildVariant(5, "skipDay", {
    index,
    dayOffset: fc.nat(7),
    isSkipped: fc.constantFrom(true, true, false),
  }),
  buildVariant(1, "deleteAlarm", { index }),
);

const action = fc.oneof(
  buildVariant(12, "command", { command, isNearAlarm: fc.constantFrom(false, false, true) }),
  buildVariant(5, "wait", {
    durationMs: fc.constantFrom(HOUR_MS, 9 * HOUR_MS, DAY_MS, DAY_MS, 2 * DAY_MS, 8 * DAY_MS),
    idleState,
  }),
  buildVariant(4, "ignoreAlarm", {
    durationMs: fc.constantFrom(0, 0, 5000, MINUTE_MS, 21 * MINUTE_MS),
    idleState,
  }),
  buildVariant(2, "shiftClock", {
    offsetMs: fc
      .tuple(fc.constantFrom(1, -1), fc.constantFrom(2000, 600_000, 2 * HOUR_MS, 2 * DAY_MS))
      .map(([sign, distanceMs]) => sign * distanceMs),
  }),
  buildVariant(2, "setTimeZone", { timeZone }),
  buildVariant(2, "reboot", {
    downtimeMs: fc.constantFrom(0, 0, 0, 5 * MINUTE_MS, 10 * HOUR_MS, 8 * DAY_MS),
    staysLocked: fc.boolean(),
  }),
  buildVariant(1, "open"),
  buildVariant(2, "dismiss"),
  buildVariant(1, "preview"),
  buildVariant(2, "kill"),
  buildVariant(1, "forceStop"),
  buildVariant(1, "clearFaults"),
  buildVariant(1, "compareWeek"),
) as fc.Arbitrary<Action>;

const isPersistent = fc.constantFrom(false, false, true);

const fault = fc.oneof(
  { weight: 14, arbitrary: fc.constant(null) },
  buildVariant(4, "death", { callIndex: fc.nat(24) }),
  buildVariant(2, "latency", { callIndex: fc.nat(8) }),
  buildVariant(2, "write", { callIndex: fc.nat(3), isPersistent }),
  buildVariant(2, "scheduler", { callIndex: fc.nat(5), isPersistent, takesEffect: fc.boolean() }),
  buildVariant(1, "lostDelivery", { callIndex: fc.nat(1), isPersistent }),
  buildVariant(1, "duplicateDelivery", { callIndex: fc.nat(1), isPersistent }),
) as fc.Arbitrary<Fault | null>;

export const sequenceArbitrary: fc.Arbitrary<Sequence> = fc.record({
  start: fc
    .tuple(fc.constantFrom(...START_DATES), fc.constantFrom("05", "12", "23"))
    .map(([date, hour]) => `2027-${date}T${hour}:00:00Z`),
  timeZone,
  initialAlarms: fc.array(fields, { minLength: 1, maxLength: 4 }),
  dailyAlarmCount: fc.nat(39).map((value) => (value === 20 ? 36 : 0)),
  steps: fc.array(fc.record({ action, fault }), { maxLength: 24, size: "max" }),
});

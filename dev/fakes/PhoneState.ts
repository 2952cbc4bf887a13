import type { AlarmNotification } from "../../src/core/platform/services";
import type { PermissionGrants } from "../../src/models/Permission";
import type { Ring } from "../../src/models/Ring";

export interface Trigger {
  readonly ring: Ring;
  /** A trigger that is not armed is listed but does not fire. */
  readonly isArmed: boolean;
}

export type DatabaseFault = "none" | "nextWrite" | "writes" | "reads" | "open";

/** What a phone keeps while the app is not running. The fakes mutate it; it is valid JSON. */
export interface PhoneState {
  /** The wall clock minus the clock's time source. */
  clockOffsetMs: number;
  timeZone: string;
  is24Hour: boolean;
  grants: PermissionGrants;
  /** Ordered by time. */
  triggers: readonly Trigger[];
  notifications: readonly AlarmNotification[];
  /** The content of the "Missed alarm" notification; empty if it is not displayed. */
  missedRings: readonly Ring[];
  /** Ascending. */
  fallbackTimesMs: readonly number[];
  isFallbackArmed: boolean;
  databaseFault: DatabaseFault;
}

export const ALL_GRANTED = { notifications: true, exactAlarms: true, fullScreen: true } as const;
const NONE_GRANTED = {
  notifications: false,
  exactAlarms: false,
  fullScreen: false,
} as const;

/** Returns the state after a fresh install. */
export function createPhoneState(timeZone: string): PhoneState {
  return {
    clockOffsetMs: 0,
    timeZone,
    is24Hour: true,
    grants: NONE_GRANTED,
    triggers: [],
    notifications: [],
    missedRings: [],
    fallbackTimesMs: [],
    isFallbackArmed: false,
    databaseFault: "none",
  };
}

export function canArmAlarms(state: PhoneState): boolean {
  return state.grants.exactAlarms !== false;
}

export function canPostNotifications(state: PhoneState): boolean {
  return state.grants.notifications !== false;
}

export function removeNotification(state: PhoneState, ringId: string | null): void {
  state.notifications = state.notifications.filter(({ ring }) => (ring?.id ?? null) !== ringId);
}

/** Replaces the notification with the same id. Does nothing without the permission. */
export function postNotification(state: PhoneState, notification: AlarmNotification): void {
  if (!canPostNotifications(state)) return;
  removeNotification(state, notification.ring?.id ?? null);
  state.notifications = [...state.notifications, notification];
}

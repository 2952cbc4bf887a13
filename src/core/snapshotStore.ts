import isEqual from "fast-deep-equal";

import { EMPTY_APP_DATA } from "../models/AppData";
import type { AppRuntime, AppSnapshot } from "./AppRuntime";

export interface SnapshotStore extends Pick<AppRuntime, "getSnapshot" | "subscribe"> {
  publish(changes: Partial<AppSnapshot>): void;
}

const INITIAL_SNAPSHOT: AppSnapshot = {
  storageStatus: "loading",
  groups: EMPTY_APP_DATA.groups,
  alarms: EMPTY_APP_DATA.alarms,
  settings: EMPTY_APP_DATA.settings,
  ringQueue: [],
  nextRing: null,
  isSchedulingFailing: false,
  permissionGrants: {},
  previewRingtoneId: null,
  timeZone: "UTC",
  is24Hour: true,
  reconciledAtMs: 0,
};

export function createSnapshotStore(): SnapshotStore {
  let snapshot = INITIAL_SNAPSHOT;
  const listeners = new Set<() => void>();

  return {
    getSnapshot: () => snapshot,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    publish(changes) {
      const next = { ...snapshot, ...changes };
      snapshot = {
        ...next,
        // These two are rebuilt by every operation.
        nextRing: keepIfEqual(snapshot.nextRing, next.nextRing),
        permissionGrants: keepIfEqual(snapshot.permissionGrants, next.permissionGrants),
      };
      listeners.forEach((listener) => listener());
    },
  };
}

function keepIfEqual<T>(previous: T, next: T): T {
  return isEqual(previous, next) ? previous : next;
}

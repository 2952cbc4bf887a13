import { type Atom, atom } from "jotai";

import type { AppSnapshot } from "../core/AppRuntime";
import type { Moment } from "../core/time/Moment";
import { sortGroups } from "../models/Group";

export const snapshotAtom = atom<AppSnapshot | null>(null);

function selectProperty<K extends keyof AppSnapshot>(key: K): Atom<AppSnapshot[K]> {
  return atom((get) => {
    const snapshot = get(snapshotAtom);
    if (!snapshot) throw new Error("snapshotAtom is null; create the store with createAtomStore");
    return snapshot[key];
  });
}

export const storageStatusAtom = selectProperty("storageStatus");
export const groupTableAtom = selectProperty("groups");
export const alarmTableAtom = selectProperty("alarms");
export const appSettingsAtom = selectProperty("settings");
export const ringQueueAtom = selectProperty("ringQueue");
export const nextRingAtom = selectProperty("nextRing");
export const isSchedulingFailingAtom = selectProperty("isSchedulingFailing");
export const permissionGrantsAtom = selectProperty("permissionGrants");
export const previewRingtoneIdAtom = selectProperty("previewRingtoneId");
export const timeZoneAtom = selectProperty("timeZone");
export const is24HourAtom = selectProperty("is24Hour");
const reconciledAtMsAtom = selectProperty("reconciledAtMs");

export const isRingingAtom = atom((get) => get(ringQueueAtom).length > 0);
export const sortedGroupsAtom = atom((get) => sortGroups(get(groupTableAtom).values()));

/** The time of the last operation. One runs at each alarm, at midnight and on resume. */
export const reconciledMomentAtom = atom((get): Moment => ({
  nowMs: get(reconciledAtMsAtom),
  timeZone: get(timeZoneAtom),
}));

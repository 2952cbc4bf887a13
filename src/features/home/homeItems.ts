import isEqual from "fast-deep-equal";
import { atom } from "jotai";
import { selectAtom } from "jotai/utils";

import { alarmTableAtom, sortedGroupsAtom } from "../../atoms/snapshotAtoms";
import { type Alarm, getMinuteOfDay } from "../../models/Alarm";
import type { Group } from "../../models/Group";

/** One segment of a card. Each item reads its own data, so a switch does not render the list. */
export interface HomeItem {
  readonly type: "group" | "alarm" | "emptyGroup";
  /** An alarm id for `alarm`, and a group id otherwise. */
  readonly id: string;
  /** The segment closes its card. */
  readonly isLast: boolean;
}

export const alarmsByGroupAtom = atom((get) => {
  const alarmsByGroup = new Map<string, Alarm[]>();
  for (const alarm of get(alarmTableAtom).values()) {
    const groupAlarms = alarmsByGroup.get(alarm.groupId);
    if (groupAlarms) groupAlarms.push(alarm);
    else alarmsByGroup.set(alarm.groupId, [alarm]);
  }
  return alarmsByGroup;
});

const computedItemsAtom = atom((get) =>
  get(sortedGroupsAtom).flatMap((group) =>
    listCardItems(group, get(alarmsByGroupAtom).get(group.id) ?? []),
  ),
);

export const homeItemsAtom = selectAtom(computedItemsAtom, (items) => items, isEqual);

export function getItemKey({ type, id }: HomeItem): string {
  return `${type}:${id}`;
}

function listCardItems(group: Group, alarms: readonly Alarm[]): HomeItem[] {
  const header: HomeItem = { type: "group", id: group.id, isLast: group.collapsed };
  if (group.collapsed) return [header];
  if (alarms.length === 0) return [header, { type: "emptyGroup", id: group.id, isLast: true }];
  const rows = [...alarms]
    .sort((left, right) => getMinuteOfDay(left) - getMinuteOfDay(right))
    .map(({ id }, index): HomeItem => ({ type: "alarm", id, isLast: index === alarms.length - 1 }));
  return [header, ...rows];
}

import type { Alarm } from "../../src/models/Alarm";
import type { Group } from "../../src/models/Group";
import { buildAlarm } from "../builders/buildAlarm";
import { buildGroup } from "../builders/buildGroup";

/** Spreads one-time alarms, a minute apart from 00:00, over "Group 0", "Group 1" and so on. */
export function generateData(
  groupCount: number,
  alarmCount: number,
): { groups: Group[]; alarms: Alarm[] } {
  return {
    groups: Array.from({ length: groupCount }, (_, index) =>
      buildGroup({ id: `group-${index}`, name: `Group ${index}`, sortOrder: index }),
    ),
    alarms: Array.from({ length: alarmCount }, (_, index) =>
      buildAlarm({
        id: `alarm-${index}`,
        groupId: `group-${index % groupCount}`,
        hour: Math.floor(index / 60),
        minute: index % 60,
      }),
    ),
  };
}

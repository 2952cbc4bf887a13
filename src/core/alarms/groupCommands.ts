import {
  type AppData,
  deleteRows,
  getGroup,
  listGroupAlarms,
  putGroups,
} from "../../models/AppData";
import type { EpochDay } from "../../models/EpochDay";
import { type Group, GROUP_COUNT_LIMIT, parseGroupName, sortGroups } from "../../models/Group";
import { ValidationError } from "../../models/ValidationError";
import { getToday, type Moment, toIsoString } from "../time/Moment";

export function createGroup(data: AppData, id: string, name: string, moment: Moment): AppData {
  const groups = sortGroups(data.groups.values());
  if (groups.length >= GROUP_COUNT_LIMIT) {
    throw new ValidationError("groupLimit", `group count is at its limit of ${GROUP_COUNT_LIMIT}`);
  }
  const group: Group = {
    id,
    name: parseGroupName(name, groups),
    enabled: true,
    resumeDay: null,
    sortOrder: (groups.at(-1)?.sortOrder ?? -1) + 1,
    collapsed: false,
    createdAt: toIsoString(moment),
  };
  return putGroups(data, [group]);
}

export function updateGroup(data: AppData, groupId: string, changes: Partial<Group>): AppData {
  return putGroups(data, [{ ...getGroup(data, groupId), ...changes }]);
}

export function renameGroup(data: AppData, groupId: string, name: string): AppData {
  const otherGroups = [...data.groups.values()].filter((group) => group.id !== groupId);
  return updateGroup(data, groupId, { name: parseGroupName(name, otherGroups) });
}

/** Never writes to the group's alarms, so each keeps its own `enabled`. */
export function switchGroup(data: AppData, groupId: string, enabled: boolean): AppData {
  return updateGroup(data, groupId, { enabled, resumeDay: null });
}

export function pauseGroup(
  data: AppData,
  groupId: string,
  resumeDay: EpochDay,
  moment: Moment,
): AppData {
  const today = getToday(moment);
  if (!Number.isInteger(resumeDay) || resumeDay <= today) {
    throw new ValidationError(
      "dateNotInFuture",
      `resumeDay ${resumeDay} is not a date after today, ${today}`,
    );
  }
  return updateGroup(data, groupId, { enabled: false, resumeDay });
}

/** Swaps the group with its neighbour, if it has one in that direction. */
export function moveGroup(data: AppData, groupId: string, direction: "up" | "down"): AppData {
  const group = getGroup(data, groupId);
  const groups = sortGroups(data.groups.values());
  const neighbour = groups[groups.indexOf(group) + (direction === "up" ? -1 : 1)];
  if (!neighbour) return data;
  return putGroups(data, [
    { ...group, sortOrder: neighbour.sortOrder },
    { ...neighbour, sortOrder: group.sortOrder },
  ]);
}

export function deleteGroup(data: AppData, groupId: string): AppData {
  const alarmIds = listGroupAlarms(data, groupId).map((alarm) => alarm.id);
  return {
    ...data,
    groups: deleteRows(data.groups, [groupId]),
    alarms: deleteRows(data.alarms, alarmIds),
  };
}

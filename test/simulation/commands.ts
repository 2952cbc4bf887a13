import type { AppRuntime } from "../../src/core/AppRuntime";
import { buildAlarmInput } from "../builders/buildAlarmInput";
import type { CommandAction } from "./actions";
import { hasSameTimeAndDays, type Model, type ModelAlarm, type ModelGroup } from "./model";

/** One command, as the engine receives it and as the model applies it. */
export interface Command {
  readonly send: (runtime: AppRuntime) => Promise<unknown>;
  /** `newId` is the id that the engine chose, if the command creates a row. */
  readonly apply: (newId: string) => unknown;
  /** True if the rules reject the command. */
  readonly isInvalid?: boolean;
}

/** Returns null if the model has no group or alarm for `action` to act on. */
export function resolveCommand(model: Model, action: CommandAction, today: number): Command | null {
  if (action.type === "createGroup") {
    const { name } = action;
    return {
      send: (runtime) => runtime.createGroup(name),
      apply: (id) => model.groups.push({ id, name, enabled: true, resumeDay: null }),
      isInvalid: hasName(model.groups, name),
    };
  }
  const group = model.groups[action.index % model.groups.length];
  const alarm = model.alarms[action.index % model.alarms.length];
  if (!group) return null;
  return (
    resolveGroupCommand(model, group, action, today) ??
    (alarm ? resolveAlarmCommand(model, alarm, group, action, today) : null)
  );
}

function hasName(groups: readonly ModelGroup[], name: string): boolean {
  return groups.some((group) => group.name.toLowerCase() === name.toLowerCase());
}

function resolveGroupCommand(
  model: Model,
  group: ModelGroup,
  action: CommandAction,
  today: number,
): Command | null {
  const groupId = group.id;
  const otherGroups = model.groups.filter((other) => other !== group);
  switch (action.type) {
    case "renameGroup":
      return {
        send: (runtime) => runtime.renameGroup(groupId, action.name),
        apply: () => (group.name = action.name),
        isInvalid: hasName(otherGroups, action.name),
      };
    case "moveGroup": {
      const index = Math.max(0, model.groups.indexOf(group) + (action.direction === "up" ? -1 : 1));
      return {
        send: (runtime) => runtime.moveGroup(groupId, action.direction),
        apply: () => (model.groups = otherGroups.toSpliced(index, 0, group)),
      };
    }
    case "switchGroup":
      return {
        send: (runtime) => runtime.switchGroup(groupId, action.enabled),
        apply: () => Object.assign(group, { enabled: action.enabled, resumeDay: null }),
      };
    case "pauseGroup": {
      const resumeDay = today + action.dayOffset;
      return {
        send: (runtime) => runtime.pauseGroup(groupId, resumeDay),
        apply: () => Object.assign(group, { enabled: false, resumeDay }),
        isInvalid: resumeDay <= today,
      };
    }
    case "deleteGroup":
      return {
        send: (runtime) => runtime.deleteGroup(groupId),
        apply() {
          model.groups = otherGroups;
          model.alarms = model.alarms.filter((alarm) => alarm.groupId !== groupId);
        },
      };
    case "createAlarm":
      return {
        send: (runtime) => runtime.saveAlarm(buildAlarmInput({ ...action.fields, groupId })),
        apply: (id) =>
          model.alarms.push({ ...action.fields, id, groupId, enabled: true, skippedDays: [] }),
      };
    default:
      return null;
  }
}

function resolveAlarmCommand(
  model: Model,
  alarm: ModelAlarm,
  targetGroup: ModelGroup,
  action: CommandAction,
  today: number,
): Command | null {
  switch (action.type) {
    case "editAlarm": {
      const changes = { ...action.fields, groupId: targetGroup.id };
      return {
        send: (runtime) => runtime.saveAlarm(buildAlarmInput({ ...changes, id: alarm.id })),
        apply() {
          if (!hasSameTimeAndDays(alarm, changes)) alarm.skippedDays = [];
          Object.assign(alarm, changes, { enabled: true });
        },
      };
    }
    case "switchAlarm":
      return {
        send: (runtime) => runtime.switchAlarm(alarm.id, action.enabled),
        apply: () => (alarm.enabled = action.enabled),
      };
    case "copyAlarm": {
      const date = new Date(Date.UTC(1970, 0, 1, alarm.hour, alarm.minute + 10));
      const time = { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
      return {
        send: (runtime) => runtime.copyAlarm(alarm.id),
        apply: (id) => model.alarms.push({ ...alarm, ...time, id, enabled: true, skippedDays: [] }),
      };
    }
    case "skipDay": {
      const epochDay = today + action.dayOffset;
      return {
        send: (runtime) => runtime.setDaySkipped([alarm.id], epochDay, action.isSkipped),
        apply() {
          alarm.skippedDays = alarm.skippedDays.filter((day) => day !== epochDay);
          if (action.isSkipped && alarm.repeatDays !== 0) alarm.skippedDays.push(epochDay);
          alarm.skippedDays.sort((left, right) => left - right);
        },
      };
    }
    case "deleteAlarm":
      return {
        send: (runtime) => runtime.deleteAlarm(alarm.id),
        apply: () => (model.alarms = model.alarms.filter((other) => other !== alarm)),
      };
    default:
      return null;
  }
}

import { type AppData, getAlarm, getGroup } from "../../models/AppData";
import type { Commands } from "../AppRuntime";
import type { RandomSource } from "../platform/services";
import type { Moment } from "../time/Moment";
import { copyAlarm, deleteAlarm, saveAlarm, setDaySkipped, updateAlarm } from "./alarmCommands";
import {
  createGroup,
  deleteGroup,
  moveGroup,
  pauseGroup,
  renameGroup,
  switchGroup,
  updateGroup,
} from "./groupCommands";

/** A pure change of the data. It leaves `scheduledIds` to the planner. */
export type Change = (data: AppData, moment: Moment) => AppData;

/** Binds the pure changes to `commit`, which resolves with the committed data. */
export function createCommands(
  commit: (change: Change) => Promise<AppData>,
  random: RandomSource,
): Commands {
  async function executeChange(change: Change): Promise<void> {
    await commit(change);
  }

  return {
    async createGroup(name) {
      const id = random.createUuid();
      return getGroup(await commit((data, moment) => createGroup(data, id, name, moment)), id);
    },
    renameGroup: (groupId, name) => executeChange((data) => renameGroup(data, groupId, name)),
    moveGroup: (groupId, direction) => executeChange((data) => moveGroup(data, groupId, direction)),
    switchGroup: (groupId, enabled) => executeChange((data) => switchGroup(data, groupId, enabled)),
    pauseGroup: (groupId, resumeDay) =>
      executeChange((data, moment) => pauseGroup(data, groupId, resumeDay, moment)),
    setGroupCollapsed: (groupId, collapsed) =>
      executeChange((data) => updateGroup(data, groupId, { collapsed })),
    deleteGroup: (groupId) => executeChange((data) => deleteGroup(data, groupId)),

    async saveAlarm(input) {
      const id = input.id ?? random.createUuid();
      return getAlarm(await commit((data, moment) => saveAlarm(data, id, input, moment)), id);
    },
    switchAlarm: (alarmId, enabled) =>
      executeChange((data, moment) => updateAlarm(data, alarmId, { enabled }, moment)),
    async copyAlarm(alarmId) {
      const id = random.createUuid();
      return getAlarm(await commit((data, moment) => copyAlarm(data, alarmId, id, moment)), id);
    },
    setDaySkipped: (alarmIds, epochDay, isSkipped) =>
      executeChange((data, moment) => setDaySkipped(data, alarmIds, epochDay, isSkipped, moment)),
    deleteAlarm: (alarmId) => executeChange((data) => deleteAlarm(data, alarmId)),

    updateSettings: (changes) =>
      executeChange((data) => ({ ...data, settings: { ...data.settings, ...changes } })),
  };
}

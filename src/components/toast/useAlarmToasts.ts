import { useRuntime } from "../../atoms/runtimeAtom";
import { i18n } from "../../core/i18n/i18n";
import { formatCountdown, formatOccurrence, formatTimeOfDay } from "../../core/time/format";
import { getActiveSchedule, getNextOccurrenceMs } from "../../core/time/occurrence";
import { type Alarm, COPY_OFFSET_MINUTES, getMinuteOfDay } from "../../models/Alarm";
import { getAlarm, getGroup } from "../../models/AppData";
import { NO_REPEAT } from "../../models/RepeatDays";
import { showToast, type ToastAction } from "./showToast";
import { useRunCommand } from "./useRunCommand";

interface AlarmToasts {
  /** Says when the alarm will ring, or that its group is off. */
  showScheduled(alarmId: string): void;
  /** Says only that the alarm's group is off or paused, if it is. */
  showIfGroupOff(alarmId: string): void;
  showCopied(copy: Alarm): void;
}

interface AlarmStatus {
  readonly isGroupOn: boolean;
  readonly message: string;
  readonly actions: ToastAction[];
}

export function useAlarmToasts(): AlarmToasts {
  const runtime = useRuntime();
  const runCommand = useRunCommand();

  function getStatus(alarmId: string): AlarmStatus {
    const snapshot = runtime.getSnapshot();
    const alarm = getAlarm(snapshot, alarmId);
    const group = getGroup(snapshot, alarm.groupId);
    const schedule = getActiveSchedule({ ...alarm, enabled: true }, group);
    const turnOn = {
      label: i18n.t("alarm.toast.turnOn"),
      onPress: () => void runCommand(() => runtime.switchGroup(group.id, true)),
    };
    if (!schedule) {
      const message = i18n.t("alarm.toast.groupOff", { group: group.name });
      return { isGroupOn: false, message, actions: [turnOn] };
    }

    const moment = { nowMs: runtime.clock.getNowMs(), timeZone: snapshot.timeZone };
    const instantMs = getNextOccurrenceMs(schedule, moment.nowMs, moment.timeZone);
    const occurrence = formatOccurrence(instantMs, moment, snapshot.is24Hour, !group.enabled);
    if (!group.enabled) {
      const message = i18n.t("alarm.toast.groupPaused", { group: group.name, occurrence });
      return { isGroupOn: false, message, actions: [turnOn] };
    }
    const countdown = formatCountdown(instantMs - moment.nowMs);
    const message = i18n.t("alarm.toast.scheduled", { occurrence, countdown });
    return { isGroupOn: true, message, actions: [] };
  }

  return {
    showScheduled(alarmId) {
      const { message, actions } = getStatus(alarmId);
      showToast(message, actions);
    },

    showIfGroupOff(alarmId) {
      const { isGroupOn, message, actions } = getStatus(alarmId);
      if (!isGroupOn) showToast(message, actions);
    },

    showCopied(copy) {
      const time = formatTimeOfDay(copy, runtime.getSnapshot().is24Hour);
      const hasWrapped =
        copy.repeatDays !== NO_REPEAT && getMinuteOfDay(copy) < COPY_OFFSET_MINUTES;
      const copied = i18n.t(hasWrapped ? "alarm.toast.copiedSameDays" : "alarm.toast.copied", {
        time,
      });
      const undo = {
        label: i18n.t("alarm.toast.undo"),
        onPress: () => void runCommand(() => runtime.deleteAlarm(copy.id)),
      };
      const { isGroupOn, message, actions } = getStatus(copy.id);
      showToast(isGroupOn ? copied : `${copied}. ${message}`, [...actions, undo]);
    },
  };
}

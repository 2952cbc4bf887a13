import notifee, {
  AlarmType,
  type DisplayedNotification,
  TriggerType,
} from "@notifee/react-native";

import type { AlarmNotification, Clock, Scheduler } from "../services";
import type { Channels } from "./channels";
import { KOTLIN_NAMES } from "./nativeNames";
import { buildAlarmNotification, buildMissedNotification, readRing } from "./notifications";

export function createScheduler(channels: Channels, clock: Clock): Scheduler {
  return {
    async createTrigger(ring) {
      await channels.ensureCreated();
      try {
        await notifee.createTriggerNotification(buildAlarmNotification(ring, "trigger"), {
          type: TriggerType.TIMESTAMP,
          timestamp: ring.occurrenceMs,
          // Doze defers Notifee's default type, SET_EXACT.
          alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
        });
      } catch (error) {
        // Notifee rejects a time that has passed, even during the call. That occurrence is due.
        if (ring.occurrenceMs > clock.getNowMs()) throw error;
      }
    },

    cancelTriggers: (triggerIds) => notifee.cancelTriggerNotifications([...triggerIds]),

    listTriggerIds: () => notifee.getTriggerNotificationIds(),

    async listAlarmNotifications() {
      // Notifee lists every notification of the app, including the one that Kotlin posts.
      return (await notifee.getDisplayedNotifications()).flatMap(toAlarmNotifications);
    },

    async showAlarmNotification(ring) {
      await channels.ensureCreated();
      await notifee.displayNotification(buildAlarmNotification(ring, "app"));
    },

    removeAlarmNotification: (ringId) => notifee.cancelDisplayedNotification(ringId),

    async showMissedNotification(rings) {
      await channels.ensureCreated();
      await notifee.displayNotification(buildMissedNotification(rings, clock));
    },
  };
}

function toAlarmNotifications({ notification, date }: DisplayedNotification): AlarmNotification[] {
  const ring = readRing(notification);
  const isFallback = notification.android?.tag === KOTLIN_NAMES.fallbackNotificationTag;
  return ring || isFallback ? [{ ring, postedAtMs: Number(date) }] : [];
}

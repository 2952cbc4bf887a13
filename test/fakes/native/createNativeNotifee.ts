import type { AndroidChannel, Notification, TimestampTrigger } from "@notifee/react-native";

import { recordCalls } from "./recordCalls";

/** Values of Notifee's EventType. Importing Notifee here would evaluate it before its fake exists. */
export const NOTIFEE_EVENT = { dismissed: 0, press: 1, delivered: 3 } as const;

const EVENT_TASK_KEY = "app.notifee.notification-event";
const SERVICE_TASK_KEY = "app.notifee.foreground-service-headless-task";
const TRIGGER_NOTIFICATION_TYPE = 2;

type StartHeadlessTask = (taskKey: string, data: object) => void;

/** Notifee's Java module, NotifeeApiModule, for an app that is in the background. */
export function createNativeNotifee(callLog: string[], startHeadlessTask: StartHeadlessTask) {
  const state = {
    areNotificationsEnabled: true,
    canScheduleExactAlarms: true,
    isServiceRunning: false,
    channels: [] as AndroidChannel[],
    triggers: new Map<string, { notification: Notification; trigger: TimestampTrigger }>(),
    displayed: new Map<string, { notification: Notification; date: string }>(),
  };

  function sendEvent(type: number, notification: Notification): void {
    startHeadlessTask(EVENT_TASK_KEY, { type, detail: { notification } });
  }

  function postNotification(notification: Notification): void {
    if (!state.areNotificationsEnabled) return;
    state.displayed.set(String(notification.id), { notification, date: String(Date.now()) });
  }

  function displayNotification(notification: Notification): void {
    if (!notification.android?.asForegroundService) {
      postNotification(notification);
    } else if (!state.isServiceRunning) {
      state.isServiceRunning = true;
      // The service starts on the main thread, after the call has resolved.
      setTimeout(() => startHeadlessTask(SERVICE_TASK_KEY, { notification }), 0);
    }
    sendEvent(NOTIFEE_EVENT.delivered, notification);
  }

  function getNextTrigger() {
    const [next] = [...state.triggers.values()].sort(
      (left, right) => left.trigger.timestamp - right.trigger.timestamp,
    );
    if (!next) throw new Error("state.triggers is empty");
    return next;
  }

  const methods = recordCalls(callLog, "notifee", {
    async createChannels(channels: AndroidChannel[]) {
      const isNew = ({ id }: AndroidChannel) => state.channels.every((other) => other.id !== id);
      state.channels.push(...channels.filter(isNew));
    },
    getChannels: async () => state.channels,
    async createTriggerNotification(notification: Notification, trigger: TimestampTrigger) {
      state.triggers.set(String(notification.id), { notification, trigger });
    },
    getTriggerNotificationIds: async () => [...state.triggers.keys()],
    displayNotification: async (notification: Notification) => displayNotification(notification),
    getDisplayedNotifications: async () => [...state.displayed.values()],
    async cancelAllNotificationsWithIds(ids: string[], notificationType: number) {
      const table =
        notificationType === TRIGGER_NOTIFICATION_TYPE ? state.triggers : state.displayed;
      ids.forEach((id) => table.delete(id));
    },
    async stopForegroundService() {
      state.isServiceRunning = false;
    },
    getNotificationSettings: async () => ({
      authorizationStatus: Number(state.areNotificationsEnabled),
      android: { alarm: Number(state.canScheduleExactAlarms) },
    }),
    async openNotificationSettings(_channelId: string | null) {},
    async openAlarmPermissionSettings() {},
    addListener() {},
    removeListeners() {},
  });

  return {
    ...methods,
    state,
    eventName: EVENT_TASK_KEY,
    getNextTrigger,
    postNotification,
    sendEvent,

    /** Fires the trigger with the earliest timestamp, at that time. Returns its notification. */
    fireNextTrigger(): Notification {
      const next = getNextTrigger();
      jest.setSystemTime(next.trigger.timestamp);
      state.triggers.delete(String(next.notification.id));
      displayNotification(next.notification);
      return next.notification;
    },
  };
}

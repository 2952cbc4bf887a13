/** Strings that the Kotlin sources repeat. `npm run check:android` compares the two. */
export const KOTLIN_NAMES = {
  mainComponent: "main",
  systemEventTask: "app.wakerota.system-event",
  fallbackChannelId: "fallback-v1",
  fallbackNotificationTag: "fallback-alarm",
} as const;

/** Android resources that Notifee looks up by name, by resource type. */
export const RESOURCE_NAMES = {
  drawable: { notificationIcon: "ic_notification" },
  raw: { alarmChime: "alarm_chime" },
} as const;

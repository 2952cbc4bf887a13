import {
  AndroidCategory,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
} from "@notifee/react-native";
import escapeHtml from "escape-html";

import type { Ring } from "../../../models/Ring";
import { i18n } from "../../i18n/i18n";
import { formatDate, formatTimeOfDay } from "../../time/format";
import { toLocalDateTime } from "../../time/localTime";
import type { Clock } from "../services";
import { CHANNEL_IDS } from "./channels";
import { RESOURCE_NAMES } from "./nativeNames";

/** Notifee reports DELIVERED both when a trigger fires and when the app posts a notification. */
type NotificationSource = "trigger" | "app";

/** Android's inbox style shows no more lines than this. */
const MISSED_LINE_LIMIT = 5;

/** For the id "default", Notifee starts the launcher activity. */
const OPEN_APP_ACTION = { id: "default" };

const COMMON_OPTIONS = {
  smallIcon: RESOURCE_NAMES.drawable.notificationIcon,
  pressAction: OPEN_APP_ACTION,
};

// Notifee parses a title, a body and an inbox line as HTML, so the user's text is escaped.

export function buildAlarmNotification(ring: Ring, source: NotificationSource): Notification {
  return {
    id: ring.id,
    title: escapeHtml(ring.label ?? i18n.t("notifications.alarmTitle")),
    body: escapeHtml(i18n.t("notifications.alarmBody", { groupName: ring.groupName })),
    // `data` accepts neither null nor a boolean, and a Ring has both.
    data: { ring: JSON.stringify(ring), source },
    android: {
      ...COMMON_OPTIONS,
      channelId: CHANNEL_IDS.alarm,
      // MainActivity shows over the lock screen while a notification has this category.
      category: AndroidCategory.ALARM,
      fullScreenAction: OPEN_APP_ACTION,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      timestamp: ring.occurrenceMs,
      showTimestamp: true,
    },
  };
}

export function buildServiceNotification(): Notification {
  return {
    id: "ringing-service",
    title: i18n.t("notifications.serviceTitle"),
    android: {
      ...COMMON_OPTIONS,
      channelId: CHANNEL_IDS.service,
      category: AndroidCategory.SERVICE,
      asForegroundService: true,
      ongoing: true,
      autoCancel: false,
    },
  };
}

export function buildMissedNotification(rings: readonly Ring[], clock: Clock): Notification {
  const lines = rings
    .slice(-MISSED_LINE_LIMIT)
    .map((ring) => escapeHtml(formatMissedLine(ring, clock)));
  return {
    id: "missed-alarms",
    title: i18n.t("notifications.missedTitle", { count: rings.length }),
    body: lines.at(-1),
    android: {
      ...COMMON_OPTIONS,
      channelId: CHANNEL_IDS.missed,
      category: AndroidCategory.REMINDER,
      style: { type: AndroidStyle.INBOX, lines },
    },
  };
}

/** Returns null unless `notification` is the result of `buildAlarmNotification`. */
export function readRing(notification: Notification): Ring | null {
  const json = notification.data?.ring;
  return typeof json === "string" ? (JSON.parse(json) as Ring) : null;
}

export function isPostedByTrigger(notification: Notification): boolean {
  return notification.data?.source === ("trigger" satisfies NotificationSource);
}

function formatMissedLine(ring: Ring, clock: Clock): string {
  const { epochDay } = toLocalDateTime(ring.occurrenceMs, clock.getTimeZone());
  return i18n.t("notifications.missedLine", {
    weekday: formatDate(epochDay, "weekday"),
    time: formatTimeOfDay(ring, clock.uses24HourFormat()),
    name: ring.label ?? ring.groupName,
  });
}

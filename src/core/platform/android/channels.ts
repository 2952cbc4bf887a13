import notifee, { type AndroidChannel, AndroidImportance } from "@notifee/react-native";

import { i18n } from "../../i18n/i18n";
import { RESOURCE_NAMES } from "./nativeNames";

/** Android ignores later changes to a channel's sound and vibration, so those need a new id. */
export const CHANNEL_IDS = {
  alarm: "alarm-v1",
  service: "service-v1",
  missed: "missed-v1",
} as const;

export interface Channels {
  /** Android drops a notification whose channel does not exist. */
  ensureCreated(): Promise<void>;
}

export function createChannels(): Channels {
  let creation: Promise<void> | null = null;

  return {
    ensureCreated() {
      creation ??= notifee.createChannels(buildChannels()).catch((error: unknown) => {
        creation = null;
        throw error;
      });
      return creation;
    },
  };
}

function buildChannels(): AndroidChannel[] {
  return [
    {
      ...buildSilentChannel("alarm", AndroidImportance.HIGH),
      // Silent mode mutes a Notifee channel, so this chime only covers the start of the process.
      sound: RESOURCE_NAMES.raw.alarmChime,
    },
    buildSilentChannel("service", AndroidImportance.LOW),
    buildSilentChannel("missed", AndroidImportance.DEFAULT),
  ];
}

function buildSilentChannel(
  kind: keyof typeof CHANNEL_IDS,
  importance: AndroidImportance,
): AndroidChannel {
  return {
    id: CHANNEL_IDS[kind],
    name: i18n.t(`notifications.channels.${kind}.name`),
    description: i18n.t(`notifications.channels.${kind}.description`),
    importance,
    // Vibration is a setting of each alarm.
    vibration: false,
  };
}

import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from "@notifee/react-native";
import { PermissionsAndroid, Platform } from "react-native";

import type { PermissionGrants, PermissionKind } from "../../../models/Permission";
import type { Permissions } from "../services";
import { CHANNEL_IDS } from "./channels";
import { KOTLIN_NAMES } from "./nativeNames";
import NativeAlarmSystem from "./specs/NativeAlarmSystem";

const ANDROID_12 = 31;
const ANDROID_13 = 33;
const ANDROID_14 = 34;

/** Android shows a full-screen notification only on a channel of high importance. */
const FULL_SCREEN_CHANNEL_IDS: readonly string[] = [
  CHANNEL_IDS.alarm,
  KOTLIN_NAMES.fallbackChannelId,
];

export const permissions: Permissions = { getGrants, request: requestPermission, openSettings };

async function getGrants(): Promise<PermissionGrants> {
  const [settings, loweredChannelId, fullScreen] = await Promise.all([
    notifee.getNotificationSettings(),
    findLoweredChannelId(),
    hasApiLevel(ANDROID_14) ? NativeAlarmSystem.canUseFullScreenIntent() : undefined,
  ]);
  const isAuthorized = settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;
  const exactAlarms = settings.android.alarm === AndroidNotificationSetting.ENABLED;
  return {
    notifications: isAuthorized && loweredChannelId === undefined,
    ...(hasApiLevel(ANDROID_12) && { exactAlarms }),
    ...(hasApiLevel(ANDROID_14) && { fullScreen }),
  };
}

async function requestPermission(kind: PermissionKind): Promise<void> {
  if (kind === "notifications" && hasApiLevel(ANDROID_13)) {
    // Unlike Notifee's request, this one tells a refusal from a dialog that Android did not show.
    const result = await PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS");
    if (result === "denied" || (await getGrants()).notifications) return;
  }
  await openSettings(kind);
}

async function openSettings(kind: PermissionKind): Promise<void> {
  switch (kind) {
    case "notifications":
      return openNotificationSettings();
    case "exactAlarms":
      return notifee.openAlarmPermissionSettings();
    case "fullScreen":
      return NativeAlarmSystem.openFullScreenPermissionPage();
  }
}

/** Opens the page of a lowered channel if that is the only problem, and the app's page otherwise. */
async function openNotificationSettings(): Promise<void> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAuthorized = authorizationStatus === AuthorizationStatus.AUTHORIZED;
  await notifee.openNotificationSettings(isAuthorized ? await findLoweredChannelId() : undefined);
}

async function findLoweredChannelId(): Promise<string | undefined> {
  const channels = await notifee.getChannels();
  return channels.find(
    ({ id, importance = AndroidImportance.NONE }) =>
      FULL_SCREEN_CHANNEL_IDS.includes(id) && importance < AndroidImportance.HIGH,
  )?.id;
}

function hasApiLevel(apiLevel: number): boolean {
  return Number(Platform.Version) >= apiLevel;
}

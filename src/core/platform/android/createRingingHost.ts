import { activateKeepAwake, deactivateKeepAwake } from "@sayem314/react-native-keep-awake";

import type { RingingHost } from "../services";
import type { ForegroundService } from "./createForegroundService";
import NativeAlarmSystem from "./specs/NativeAlarmSystem";

export function createRingingHost(foregroundService: ForegroundService): RingingHost {
  let isKeptAwake = false;

  return {
    ...foregroundService,

    enterLockScreen() {
      // Both calls change the current activity, which may be new since the last call.
      activateKeepAwake();
      isKeptAwake = true;
      return NativeAlarmSystem.setShowOverLockScreen(true);
    },

    leaveLockScreen() {
      if (isKeptAwake) deactivateKeepAwake();
      isKeptAwake = false;
      // Unconditional, because MainActivity turns this on by itself for an alarm notification.
      return NativeAlarmSystem.setShowOverLockScreen(false);
    },

    setFallbackTimes: (timesMs) => NativeAlarmSystem.setFallbackTimes(timesMs),
    stopFallbackAlarm: () => NativeAlarmSystem.stopFallbackAlarm(),
  };
}

import { type TurboModule, TurboModuleRegistry } from "react-native";

/** Codegen generates the base class of AlarmSystemModule.kt from this interface. */
export interface Spec extends TurboModule {
  /** Replaces the times of the fallback alarm and arms the earliest. They survive a reboot. */
  setFallbackTimes(timesMs: ReadonlyArray<number>): Promise<void>;
  /** Removes the fallback alarm's notification, which stops its sound. */
  stopFallbackAlarm(): Promise<void>;
  /** Also sets whether the activity turns the screen on. Does nothing without an activity. */
  setShowOverLockScreen(isShown: boolean): Promise<void>;
  /** Always true before Android 14. */
  canUseFullScreenIntent(): Promise<boolean>;
  /** Rejects before Android 14, which added that settings page. */
  openFullScreenPermissionPage(): Promise<void>;
  /** Sets the alarm stream to its maximum, and stores the user's level unless one is stored. */
  raiseAlarmVolume(): Promise<void>;
  /** Restores the stored level, if there is one. */
  restoreAlarmVolume(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("AlarmSystem");

import type * as ReactNative from "react-native";

import type { Spec } from "../../../src/core/platform/android/specs/NativeAlarmSystem";
import type { Services } from "../../../src/core/platform/services";
import { createInMemoryConnection } from "../createInMemoryConnection";
import { createNativeNotifee } from "./createNativeNotifee";
import { createNativeSound } from "./createNativeSound";
import { recordCalls } from "./recordCalls";

export type NativeDevice = Awaited<ReturnType<typeof createNativeDevice>>;

/** Monday noon, the day before the occurrence of `buildRing`. */
const START_TIME = "2027-01-11T12:00:00Z";

/** Runs the promise callbacks and timers that are due now. */
export async function flushTasks(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

function requireReactNative(): typeof ReactNative {
  return require("react-native");
}

/**
 * Fakes of the native modules, under the real JavaScript of React Native, Notifee and the other
 * libraries. The fake of our own Kotlin module only records its calls.
 */
export async function createNativeDevice({ apiLevel = 36 } = {}) {
  jest.useFakeTimers({ now: Date.parse(START_TIME), doNotFake: ["nextTick"] });
  const connection = await createInMemoryConnection();
  const callLog: string[] = [];
  const activeTasks = new Map<number, string>();
  let lastTaskId = 0;
  let uuidCount = 0;

  function startHeadlessTask(taskKey: string, data: object = {}): void {
    lastTaskId += 1;
    activeTasks.set(lastTaskId, taskKey);
    requireReactNative().AppRegistry.startHeadlessTask(lastTaskId, taskKey, data);
  }

  const notifee = createNativeNotifee(callLog, startHeadlessTask);
  const sound = createNativeSound(callLog);
  const alarmSystem = recordCalls(callLog, "alarmSystem", {
    async setFallbackTimes(_timesMs: readonly number[]) {},
    async stopFallbackAlarm() {},
    async setShowOverLockScreen(_isShown: boolean) {},
    canUseFullScreenIntent: async (): Promise<boolean> => true,
    async openFullScreenPermissionPage() {},
    async raiseAlarmVolume() {},
    async restoreAlarmVolume() {},
  } satisfies Spec);
  const localize = recordCalls(callLog, "localize", {
    getTimeZone: (): string => "UTC",
    uses24HourClock: (): boolean => true,
  });
  const keepAwake = recordCalls(callLog, "keepAwake", { activate() {}, deactivate() {} });
  const vibration = recordCalls(callLog, "vibration", { vibrate() {}, cancel() {} });
  const permissions = recordCalls(callLog, "permissions", {
    requestPermission: async (): Promise<string> => "granted",
  });
  const database = recordCalls(callLog, "sqlite", { ...connection });
  const sqlite = recordCalls(callLog, "sqlite", { openDatabaseAsync: async () => database });
  const crypto = recordCalls(callLog, "crypto", {
    randomUUID: () => `${String(++uuidCount).padStart(8, "0")}-0000-4000-8000-000000000000`,
  });

  /** Kills the process, if one runs, and prepares the modules of a new one. */
  function resetProcess(): void {
    // Clearing the timers also resets the fake clock.
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    jest.resetModules();
    activeTasks.clear();
    sound.state.players.clear();
    notifee.state.isServiceRunning = false;

    // The Jest preset resolves iOS files.
    jest.doMock("react-native/Libraries/Utilities/Platform", () =>
      jest.requireActual("react-native/Libraries/Utilities/Platform.android"),
    );
    // These two bind to C++ objects, which have no module to fake.
    jest.doMock("expo-sqlite", () => sqlite);
    jest.doMock("expo-crypto", () => crypto);
    const { NativeModules, Vibration } = requireReactNative();
    Object.assign(Vibration, vibration);
    Object.assign(NativeModules, {
      PlatformConstants: { getConstants: () => ({ Version: apiLevel }) },
      HeadlessJsTaskSupport: { notifyTaskFinished: (id: number) => activeTasks.delete(id) },
      PermissionsAndroid: permissions,
      NotifeeApiModule: { ...notifee, ANDROID_API_LEVEL: apiLevel },
      RNSound: sound,
      RNLocalize: localize,
      ReactNativeKCKeepAwake: keepAwake,
      AlarmSystem: alarmSystem,
    });
  }

  return {
    callLog,
    notifee,
    sound,
    alarmSystem,
    localize,
    keepAwake,
    vibration,
    permissions,
    sqlite,
    startHeadlessTask,
    listActiveTasks: () => [...activeTasks.values()],

    /** Starts a process that has the Android services and no runtime. */
    startServices(): Services {
      resetProcess();
      const module = require("../../../src/core/platform/android/createAndroidServices");
      // Without a handler, Notifee warns about each notification that it displays.
      require("@notifee/react-native").default.onBackgroundEvent(async () => {});
      return module.createAndroidServices();
    },

    /** Starts a process from index.js, with no activity. */
    startApp(): void {
      resetProcess();
      require("../../../index");
    },
  };
}

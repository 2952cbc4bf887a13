import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import pLimit from "p-limit";

import type { AppRuntime } from "../../src/core/AppRuntime";
import { createAppRuntime } from "../../src/core/createAppRuntime";
import type { Logger, RandomSource } from "../../src/core/platform/services";
import { createRepository, DATABASE_FILE_NAME } from "../../src/core/storage/repository";
import { SimulatedDatabaseError } from "../fakes/createFaultyDatabase";
import { createPhoneFakes } from "../fakes/createPhoneFakes";
import { createPhoneState, type PhoneState } from "../fakes/PhoneState";
import { createBrowserAudio } from "./createBrowserAudio";
import { loadSampleData } from "./loadSampleData";
import { persistPhoneState, readPhoneState } from "./phoneStateStorage";
import type { PreviewDevice } from "./PreviewDevice";

const random: RandomSource = {
  getFraction: Math.random,
  createUuid: () => window.crypto.randomUUID(),
};

const logger: Logger = {
  logError(message, cause) {
    // A fault that was asked for is not a defect, and a console error fails a browser test.
    if (cause instanceof SimulatedDatabaseError) console.warn(message, cause);
    else console.error(message, cause);
  },
};

async function installApp(): Promise<PhoneState> {
  await deleteDatabaseAsync(DATABASE_FILE_NAME);
  return createPhoneState(Intl.DateTimeFormat().resolvedOptions().timeZone);
}

/** Creates the simulated phone and the app's runtime. The page is the app's process. */
export async function createPreviewDevice(
  renderApp: (runtime: AppRuntime) => void,
): Promise<PreviewDevice> {
  const state = readPhoneState() ?? (await installApp());
  const deletePhoneState = persistPhoneState(state);
  const { database, ...fakes } = createPhoneFakes({
    state,
    isClockRunning: true,
    openConnection: () => openDatabaseAsync(DATABASE_FILE_NAME),
    onDelivery: (ring) => void runtime.handleDelivery(ring),
    onSystemEvent: () => void runtime.handleSystemEvent(),
  });
  const { clock, scheduler, permissions, vibrator } = fakes;
  const audio = createBrowserAudio();
  const repository = createRepository(database.openConnection);
  const runtime = createAppRuntime({ ...fakes, repository, audio, random, logger });
  const runSerially = pLimit(1);

  return {
    runtime,
    openApp: () => renderApp(runtime),
    getStatus: () => ({
      ...state,
      nowMs: clock.getNowMs(),
      sound: audio.getStatus(),
      isVibrating: vibrator.isVibrating(),
    }),

    async ringNextAlarm() {
      const ring = scheduler.fireNextTrigger();
      await runtime.reconcile();
      return ring !== null;
    },
    setClock(nowMs) {
      clock.setNowMs(nowMs);
      return runtime.handleSystemEvent();
    },
    setTimeZone(timeZone) {
      clock.setTimeZone(timeZone);
      return runtime.handleSystemEvent();
    },
    set24HourFormat(is24Hour) {
      clock.set24HourFormat(is24Hour);
      return runtime.handleSystemEvent();
    },
    setPermission(kind, isGranted) {
      permissions.setGranted(kind, isGranted);
      // On a phone the app resumes when the user returns from the system settings.
      return runtime.reconcile();
    },
    setDatabaseFault: (fault) => database.setFault(fault),
    loadSampleData: () => runSerially(() => loadSampleData(runtime)),
    restartApp: () => window.location.reload(),
    reset() {
      deletePhoneState();
      window.location.reload();
    },
  };
}

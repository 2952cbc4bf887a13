import { randomUUID } from "expo-crypto";
import { openDatabaseAsync } from "expo-sqlite";

import { createRepository, DATABASE_FILE_NAME } from "../../storage/repository";
import type { Logger, Services } from "../services";
import { createChannels } from "./channels";
import { clock } from "./clock";
import { createAudioPlayer } from "./createAudioPlayer";
import { createForegroundService } from "./createForegroundService";
import { createRingingHost } from "./createRingingHost";
import { createScheduler } from "./createScheduler";
import { permissions } from "./permissions";
import { vibrator } from "./vibrator";

/** The console writes to logcat, under the tag ReactNativeJS. */
const logger: Logger = { logError: (message, cause) => console.error(message, cause) };

/** Call it once per process: it registers the runner of Notifee's foreground service. */
export function createAndroidServices(): Services {
  const channels = createChannels();
  return {
    repository: createRepository(() => openDatabaseAsync(DATABASE_FILE_NAME)),
    scheduler: createScheduler(channels, clock),
    audio: createAudioPlayer(logger),
    vibrator,
    permissions,
    clock,
    ringingHost: createRingingHost(createForegroundService(channels, logger)),
    random: { getFraction: Math.random, createUuid: randomUUID },
    logger,
  };
}

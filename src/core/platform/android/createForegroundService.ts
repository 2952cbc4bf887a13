import notifee from "@notifee/react-native";

import { createAttemptStep } from "../../attemptStep";
import type { Logger, RingingHost } from "../services";
import type { Channels } from "./channels";
import { buildServiceNotification } from "./notifications";

/**
 * Notifee does not report when its service has stopped, and a start that overtakes the stop is
 * lost. So the next start waits this long.
 */
const SERVICE_SHUTDOWN_MS = 500;

export type ForegroundService = Pick<RingingHost, "startService" | "stopService">;

/**
 * Notifee calls the runner once the service is in the foreground. Only the runner stops it, because
 * Android crashes an app whose service stops earlier. The runner is a headless task, so timers run
 * for as long as it does.
 */
export function createForegroundService(channels: Channels, logger: Logger): ForegroundService {
  const attemptStep = createAttemptStep(logger);
  let isRequested = false;
  /** True from the request to Notifee until the end of the runner. */
  let isLaunched = false;
  let resumeRunner: (() => void) | null = null;

  async function launchService(): Promise<void> {
    isLaunched = true;
    try {
      await channels.ensureCreated();
      await notifee.displayNotification(buildServiceNotification());
    } catch (error) {
      isLaunched = false;
      throw error;
    }
  }

  function waitForStopRequest(): Promise<void> {
    return new Promise((resolve) => {
      resumeRunner = resolve;
    });
  }

  notifee.registerForegroundService(async () => {
    while (isRequested) await waitForStopRequest();
    await attemptStep("stopping the foreground service", () => notifee.stopForegroundService());
    await new Promise((resolve) => setTimeout(resolve, SERVICE_SHUTDOWN_MS));
    isLaunched = false;
    if (isRequested) void attemptStep("restarting the foreground service", launchService);
  });

  return {
    async startService() {
      isRequested = true;
      if (!isLaunched) await launchService();
    },
    async stopService() {
      isRequested = false;
      resumeRunner?.();
    },
  };
}

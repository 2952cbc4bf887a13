import notifee, { type Event, EventType } from "@notifee/react-native";
import { AppRegistry } from "react-native";

import type { AppRuntime } from "../../AppRuntime";
import { createAttemptStep } from "../../attemptStep";
import { KOTLIN_NAMES } from "./nativeNames";
import { isPostedByTrigger, readRing } from "./notifications";

type EventRuntime = Pick<AppRuntime, "reconcile" | "handleDelivery" | "handleSystemEvent" | "logger">;

/** Call it while the bundle loads: an event can start the process with no activity. */
export function registerEventHandlers(runtime: EventRuntime): void {
  const attemptStep = createAttemptStep(runtime.logger);

  // React Native never reports a headless task that rejects as finished.
  async function handleEvent(event: Event): Promise<void> {
    await attemptStep(`handling Notifee event type ${event.type}`, () => dispatchEvent(runtime, event));
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));
  AppRegistry.registerHeadlessTask(
    KOTLIN_NAMES.systemEventTask,
    () => () => runtime.handleSystemEvent(),
  );
}

async function dispatchEvent(runtime: EventRuntime, { type, detail }: Event): Promise<void> {
  const { notification } = detail;
  const ring = notification && readRing(notification);
  if (!ring) return;

  // Reacting to a notification that the app posted would loop while Android blocks it.
  if (type === EventType.DELIVERED && isPostedByTrigger(notification)) {
    await runtime.handleDelivery(ring);
  } else if (type === EventType.PRESS || type === EventType.DISMISSED) {
    await runtime.reconcile();
  }
}

import { useEffect, useState } from "react";

import type { DeviceControls, DeviceStatus } from "../device/PreviewDevice";

/** Calls a method of the device, and reports its failure in the panel. */
export type RunAction = (action: (device: DeviceControls) => Promise<unknown> | void) => void;

export interface DeviceConnection {
  /** Null while the app is starting. */
  readonly status: DeviceStatus | null;
  readonly isWaitingForDatabase: boolean;
  /** The message of the last action, if it failed. */
  readonly failure: string | null;
  readonly runAction: RunAction;
}

const POLL_INTERVAL_MS = 200;

/** The app runs in the page's only iframe if there is one, and in the page itself otherwise. */
function getHandle(): Window["previewDevice"] {
  return (window.frames[0] ?? window).previewDevice;
}

function readDevice(): Pick<DeviceConnection, "status" | "isWaitingForDatabase"> {
  const handle = getHandle();
  return {
    status: typeof handle === "object" ? handle.getStatus() : null,
    isWaitingForDatabase: handle === "waitingForDatabase",
  };
}

/** Polls, because the clock runs and a restart replaces the device. */
export function useDeviceConnection(): DeviceConnection {
  const [reading, setReading] = useState(readDevice);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    const interval = setInterval(() => setReading(readDevice()), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const runAction: RunAction = (action) => {
    const handle = getHandle();
    if (typeof handle !== "object") return;
    setFailure(null);
    Promise.resolve(action(handle)).catch((error: Error) => setFailure(error.message));
    setReading(readDevice());
  };

  return { ...reading, failure, runAction };
}

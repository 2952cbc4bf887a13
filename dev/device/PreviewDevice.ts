import type { AppRuntime } from "../../src/core/AppRuntime";
import type { PermissionKind } from "../../src/models/Permission";
import type { DatabaseFault, PhoneState } from "../fakes/PhoneState";

export interface SoundStatus {
  readonly assetFile: string;
  readonly gain: number;
  /** "blocked" means that the browser allows no sound until the page has been clicked. */
  readonly state: "loading" | "blocked" | "playing";
}

export interface DeviceStatus extends Readonly<PhoneState> {
  readonly nowMs: number;
  readonly sound: SoundStatus | null;
  readonly isVibrating: boolean;
}

/** The simulated phone. An asynchronous method resolves after the app has reacted to it. */
export interface DeviceControls {
  getStatus(): DeviceStatus;
  /** Renders the app. Only a page that was opened with `?launch=manual` needs this call. */
  openApp(): void;
  /** Moves the clock to the soonest trigger and fires it. Resolves with false if there is none. */
  ringNextAlarm(): Promise<boolean>;
  setClock(nowMs: number): Promise<void>;
  setTimeZone(timeZone: string): Promise<void>;
  set24HourFormat(is24Hour: boolean): Promise<void>;
  setPermission(kind: PermissionKind, isGranted: boolean): Promise<void>;
  /** "open" takes effect at the next start of the app. */
  setDatabaseFault(fault: DatabaseFault): void;
  loadSampleData(): Promise<void>;
  restartApp(): void;
  /** Restarts as a fresh install. */
  reset(): void;
}

export interface PreviewDevice extends DeviceControls {
  readonly runtime: AppRuntime;
}

declare global {
  interface Window {
    /** The handle of the panel and the browser tests, on the window that runs the app. */
    previewDevice?: PreviewDevice | "waitingForDatabase";
  }
}

import type { PermissionGrants, PermissionKind } from "../../models/Permission";
import type { Ring } from "../../models/Ring";
import type { Repository } from "../storage/repository";

/** Everything outside the app. The phone, the preview and the tests each pass their own. */
export interface Services {
  readonly repository: Repository;
  readonly scheduler: Scheduler;
  readonly audio: AudioPlayer;
  readonly vibrator: Vibrator;
  readonly permissions: Permissions;
  readonly clock: Clock;
  readonly ringingHost: RingingHost;
  readonly random: RandomSource;
  readonly logger: Logger;
}

export interface AlarmNotification {
  /** The trigger's payload, or null for the notification of the fallback alarm. */
  readonly ring: Ring | null;
  readonly postedAtMs: number;
}

/** One-shot exact triggers and their notifications. A refused permission is not an error. */
export interface Scheduler {
  /**
   * Arms a trigger with id `ring.id` for `ring.occurrenceMs`, replacing a pending one with that id.
   * Resolves without arming if that time is not in the future.
   */
  createTrigger(ring: Ring): Promise<void>;
  /** Leaves displayed notifications in place. */
  cancelTriggers(triggerIds: readonly string[]): Promise<void>;
  /** Lists the triggers that have not fired. After a force-stop they are listed but not armed. */
  listTriggerIds(): Promise<string[]>;
  /** Lists the displayed notifications of triggers and of the fallback alarm. */
  listAlarmNotifications(): Promise<AlarmNotification[]>;
  /** Posts the notification that the trigger of `ring` posts, without reporting a delivery. */
  showAlarmNotification(ring: Ring): Promise<void>;
  removeAlarmNotification(ringId: string): Promise<void>;
  /**
   * Posts or replaces the single "Missed alarm" notification. One per alarm could fill Android's
   * quota of 50 and block an alarm notification. `rings` is not empty and is ordered by time.
   */
  showMissedNotification(rings: readonly Ring[]): Promise<void>;
}

export interface PlaybackRequest {
  readonly assetFile: string;
  /** 0–1, as a fraction of the maximum volume. */
  readonly gain: number;
  readonly onStart: () => void;
  /** Called at most once, if loading or playback fails. */
  readonly onError: (error: Error) => void;
}

/** Plays one looping sound at a time. */
export interface AudioPlayer {
  /** Replaces the current sound. A replaced or stopped request receives no further callback. */
  play(request: PlaybackRequest): void;
  stop(): void;
  /** Undoes a press of the volume keys during playback. */
  reassertVolume(): void;
}

export interface Vibrator {
  /** Starts or restarts the repeating pattern. */
  start(): void;
  stop(): void;
}

export interface Permissions {
  getGrants(): Promise<PermissionGrants>;
  /** Shows the system's dialog for `kind` if there is one, and its settings page otherwise. */
  request(kind: PermissionKind): Promise<void>;
  openSettings(kind: PermissionKind): Promise<void>;
}

export interface Clock {
  getNowMs(): number;
  /** For durations: unaffected by changes of the wall clock. */
  getMonotonicMs(): number;
  /** The current IANA time zone. */
  getTimeZone(): string;
  uses24HourFormat(): boolean;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
}

/** What the operating system does for a ringing alarm. Every method is idempotent. */
export interface RingingHost {
  /** Starts the foreground service, which keeps the process and its timers running. */
  startService(): Promise<void>;
  /** Makes no native call if this process has not started the service. */
  stopService(): Promise<void>;
  /** Shows the app over the lock screen and keeps the screen awake. */
  enterLockScreen(): Promise<void>;
  /** Undoes `enterLockScreen`, and the same state of an activity that a notification opened. */
  leaveLockScreen(): Promise<void>;
  /** Replaces the times at which the system sounds the fallback alarm without JavaScript. */
  setFallbackTimes(timesMs: readonly number[]): Promise<void>;
  /** Removes the notification of the fallback alarm, which stops its sound. */
  stopFallbackAlarm(): Promise<void>;
}

export interface RandomSource {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  createUuid(): string;
}

export interface Logger {
  logError(message: string, cause: unknown): void;
}

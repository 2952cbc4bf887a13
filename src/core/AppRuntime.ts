import type { Alarm } from "../models/Alarm";
import type { AppData } from "../models/AppData";
import type { EpochDay } from "../models/EpochDay";
import type { Group } from "../models/Group";
import type { PermissionGrants, PermissionKind } from "../models/Permission";
import type { Ring } from "../models/Ring";
import type { Settings } from "../models/Settings";
import type { AlarmInput } from "./alarms/alarmCommands";
import type { Services } from "./platform/services";

type StorageStatus = "loading" | "ready" | "unreadable" | "tooNew";

/** What the screens show. A property keeps its identity until its value changes. */
export interface AppSnapshot extends Omit<AppData, "pendingRings"> {
  readonly storageStatus: StorageStatus;
  /** The first entry is ringing. */
  readonly ringQueue: readonly Ring[];
  /** The soonest planned occurrence. */
  readonly nextRing: Ring | null;
  readonly isSchedulingFailing: boolean;
  readonly permissionGrants: PermissionGrants;
  readonly previewRingtoneId: number | null;
  readonly timeZone: string;
  readonly is24Hour: boolean;
  /** The time of the last operation. It changes after every change of the clock. */
  readonly reconciledAtMs: number;
}

/**
 * Each command commits together with its triggers. It rejects, having changed nothing, with a
 * ValidationError or with the error of the database or scheduler.
 */
export interface Commands {
  createGroup(name: string): Promise<Group>;
  renameGroup(groupId: string, name: string): Promise<void>;
  moveGroup(groupId: string, direction: "up" | "down"): Promise<void>;
  /** Also ends a pause. */
  switchGroup(groupId: string, enabled: boolean): Promise<void>;
  /** Switches the group off until `resumeDay`, which must be after today. */
  pauseGroup(groupId: string, resumeDay: EpochDay): Promise<void>;
  setGroupCollapsed(groupId: string, collapsed: boolean): Promise<void>;
  deleteGroup(groupId: string): Promise<void>;
  saveAlarm(input: AlarmInput): Promise<Alarm>;
  switchAlarm(alarmId: string, enabled: boolean): Promise<void>;
  /** Resolves with the copy. Deleting it is the undo. */
  copyAlarm(alarmId: string): Promise<Alarm>;
  /** Ignores one-time alarms. */
  setDaySkipped(alarmIds: readonly string[], epochDay: EpochDay, isSkipped: boolean): Promise<void>;
  deleteAlarm(alarmId: string): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

/** The app without its screens. Only commands and the two permission methods can reject. */
export interface AppRuntime extends Commands, Pick<Services, "clock" | "random" | "logger"> {
  getSnapshot(): AppSnapshot;
  /** Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /**
   * Loads the database if necessary, rings what is due, re-reads the permissions and brings the
   * triggers up to date. Call it at start, on resume and when a notification is pressed or removed.
   */
  reconcile(): Promise<void>;
  /** Reconciles after the trigger of `ring` fired. `ring` is used only if the load fails. */
  handleDelivery(ring: Ring): Promise<void>;
  /** Reconciles and re-arms every trigger, after a reboot or another system event. */
  handleSystemEvent(): Promise<void>;
  /** Stops the sound at once and starts the next ring. Does nothing unless `ringId` is ringing. */
  dismissRing(ringId: string): Promise<void>;
  /** Does nothing while an alarm is ringing. `onError` is called if the tone cannot play. */
  startPreview(ringtoneId: number, volume: number, onError: () => void): void;
  stopPreview(): void;
  requestPermission(kind: PermissionKind): Promise<void>;
  openPermissionSettings(kind: PermissionKind): Promise<void>;
}

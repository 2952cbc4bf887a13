import type { Page } from "@playwright/test";

import type {
  DeviceControls,
  DeviceStatus,
  PreviewDevice,
} from "../../../dev/device/PreviewDevice";
import type { DatabaseFault } from "../../../dev/fakes/PhoneState";
import type { AlarmInput } from "../../../src/core/alarms/alarmCommands";
import type { Commands } from "../../../src/core/AppRuntime";
import type { Alarm } from "../../../src/models/Alarm";
import type { PermissionKind } from "../../../src/models/Permission";
import { buildAlarmInput } from "../../builders/buildAlarmInput";

/** Arranges and inspects the simulated phone of a page that runs the app without the frame. */
export interface DeviceDriver {
  /** Renders the app. Arrange before this call what must be true when the app starts. */
  openApp(): Promise<void>;
  /** Reloads the page, which ends the app's process and opens the app again. */
  restartApp(): Promise<void>;
  /** `instant` is ISO 8601 with a UTC offset. The clock keeps running from there. */
  setClock(instant: string): Promise<void>;
  setTimeZone(timeZone: string): Promise<void>;
  set24HourFormat(is24Hour: boolean): Promise<void>;
  setPermission(kind: PermissionKind, isGranted: boolean): Promise<void>;
  setDatabaseFault(fault: DatabaseFault): Promise<void>;
  loadSampleData(): Promise<void>;
  /** Calls a command of the runtime: `runCommand("switchGroup", group.id, false)`. */
  runCommand<Name extends keyof Commands>(
    name: Name,
    ...args: Parameters<Commands[Name]>
  ): Promise<Awaited<ReturnType<Commands[Name]>>>;
  /** Creates a group and one alarm for each entry of `alarms`, with the editor's defaults. */
  createGroupWithAlarms(name: string, alarms: readonly Partial<AlarmInput>[]): Promise<Alarm[]>;
  /** Moves the clock to the soonest trigger and fires it. */
  ringNextAlarm(): Promise<void>;
  /** The triggers, sound, vibration and notifications. Assert on it with `expect.poll`. */
  getStatus(): Promise<DeviceStatus>;
}

type Methods = Record<string, (...args: unknown[]) => unknown>;

export async function waitForDevice(page: Page): Promise<void> {
  await page.waitForFunction(() => typeof window.previewDevice === "object");
}

export function createDeviceDriver(page: Page): DeviceDriver {
  /** Only the method's name and arguments can cross into the page, so its types are restated. */
  async function callInPage<Result>(
    target: "device" | "runtime",
    name: string,
    args: unknown[],
  ): Promise<Result> {
    await waitForDevice(page);
    const result = await page.evaluate(
      (call) => {
        const device = window.previewDevice as PreviewDevice;
        const methods = (call.target === "device" ? device : device.runtime) as unknown as Methods;
        return methods[call.name]?.(...call.args);
      },
      { target, name, args },
    );
    return result as Result;
  }

  function callDevice<Name extends keyof DeviceControls>(
    name: Name,
    ...args: Parameters<DeviceControls[Name]>
  ): Promise<Awaited<ReturnType<DeviceControls[Name]>>> {
    return callInPage("device", name, args);
  }

  const runCommand: DeviceDriver["runCommand"] = (name, ...args) =>
    callInPage("runtime", name, args);

  return {
    runCommand,
    openApp: () => callDevice("openApp"),
    setClock: (instant) => callDevice("setClock", Date.parse(instant)),
    setTimeZone: (timeZone) => callDevice("setTimeZone", timeZone),
    set24HourFormat: (is24Hour) => callDevice("set24HourFormat", is24Hour),
    setPermission: (kind, isGranted) => callDevice("setPermission", kind, isGranted),
    setDatabaseFault: (fault) => callDevice("setDatabaseFault", fault),
    loadSampleData: () => callDevice("loadSampleData"),
    getStatus: () => callDevice("getStatus"),

    async restartApp() {
      await page.reload();
      await waitForDevice(page);
    },
    async createGroupWithAlarms(name, alarms) {
      const { id: groupId } = await runCommand("createGroup", name);
      const savedAlarms: Alarm[] = [];
      for (const fields of alarms) {
        savedAlarms.push(await runCommand("saveAlarm", buildAlarmInput({ ...fields, groupId })));
      }
      return savedAlarms;
    },
    async ringNextAlarm() {
      if (!(await callDevice("ringNextAlarm"))) throw new Error("the scheduler lists no trigger");
    },
  };
}

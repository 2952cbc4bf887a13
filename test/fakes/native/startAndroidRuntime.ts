import type { AppRuntime } from "../../../src/core/AppRuntime";
import type { AlarmFields } from "../../../src/models/Alarm";
import { buildAlarmInput } from "../../builders/buildAlarmInput";
import type { NativeDevice } from "./createNativeDevice";

/** Starts a process as index.js does, saves `alarms` in the group "Work" and returns its runtime. */
export async function startAndroidRuntime(
  device: NativeDevice,
  alarms: readonly Partial<AlarmFields>[],
): Promise<AppRuntime> {
  const services = device.startServices();
  const runtime: AppRuntime = require("../../../src/core/createAppRuntime").createAppRuntime(
    services,
  );
  require("../../../src/core/platform/android/registerEventHandlers").registerEventHandlers(
    runtime,
  );
  await runtime.reconcile();
  const group = await runtime.createGroup("Work");
  for (const alarm of alarms) {
    await runtime.saveAlarm(buildAlarmInput({ ...alarm, groupId: group.id }));
  }
  return runtime;
}

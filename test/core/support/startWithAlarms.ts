import type { AlarmInput } from "../../../src/core/alarms/alarmCommands";
import type { Alarm } from "../../../src/models/Alarm";
import { buildAlarmInput } from "../../builders/buildAlarmInput";
import { createTestPhone, type TestPhoneOptions } from "../../fakes/createTestPhone";

/** Starts the app with the group "Work", which holds one alarm for each of `inputs`. */
export async function startWithAlarms(inputs: Partial<AlarmInput>[], options?: TestPhoneOptions) {
  const phone = createTestPhone(options);
  const runtime = await phone.startApp();
  const group = await runtime.createGroup("Work");
  const alarms: Alarm[] = [];
  for (const input of inputs) {
    alarms.push(await runtime.saveAlarm(buildAlarmInput({ groupId: group.id, ...input })));
  }
  phone.scheduler.calls.length = 0;
  return { phone, runtime, group, alarms, alarm: alarms[0]! };
}

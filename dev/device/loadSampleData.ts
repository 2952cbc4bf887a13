import type { AppRuntime } from "../../src/core/AppRuntime";
import { type AlarmFields, DEFAULT_ALARM_FIELDS } from "../../src/models/Alarm";
import { getGroupNameKey } from "../../src/models/Group";

interface SampleGroup {
  readonly name: string;
  readonly enabled: boolean;
  readonly alarms: readonly (Partial<AlarmFields> & { readonly enabled?: false })[];
}

const MONDAY_TO_FRIDAY = 0b001_1111;
const TUESDAY_AND_THURSDAY = 0b000_1010;
const SATURDAY = 0b010_0000;

const SAMPLE_GROUPS: readonly SampleGroup[] = [
  {
    name: "Workdays",
    enabled: true,
    alarms: [
      { hour: 6, minute: 30, label: "Get up", repeatDays: MONDAY_TO_FRIDAY, dismissMethod: "math" },
      {
        hour: 6,
        minute: 40,
        label: "Last call",
        repeatDays: MONDAY_TO_FRIDAY,
        dismissMethod: "hold",
      },
      {
        hour: 7,
        minute: 15,
        label: "School run",
        repeatDays: TUESDAY_AND_THURSDAY,
        enabled: false,
      },
    ],
  },
  {
    name: "Weekend",
    enabled: true,
    alarms: [{ hour: 9, minute: 30, label: "Market", repeatDays: SATURDAY, dismissMethod: "tap" }],
  },
  { name: "Night shift", enabled: false, alarms: [{ hour: 3, minute: 40, label: "Break over" }] },
  { name: "Travel", enabled: false, alarms: [] },
];

/** Adds each sample group whose name is not in use. Calls must not overlap. */
export async function loadSampleData(runtime: AppRuntime): Promise<void> {
  await runtime.reconcile();
  const { groups, settings } = runtime.getSnapshot();
  const usedNameKeys = new Set([...groups.values()].map(({ name }) => getGroupNameKey(name)));

  for (const group of SAMPLE_GROUPS) {
    if (!usedNameKeys.has(getGroupNameKey(group.name))) await createSampleGroup(runtime, group);
  }
  // Saving an alarm makes its group the default of the next new alarm.
  await runtime.updateSettings({ lastGroupId: settings.lastGroupId });
}

async function createSampleGroup(runtime: AppRuntime, group: SampleGroup): Promise<void> {
  const { id: groupId } = await runtime.createGroup(group.name);
  if (!group.enabled) await runtime.switchGroup(groupId, false);
  for (const { enabled = true, ...fields } of group.alarms) {
    const alarm = await runtime.saveAlarm({
      ...DEFAULT_ALARM_FIELDS,
      ...fields,
      id: null,
      groupId,
    });
    if (!enabled) await runtime.switchAlarm(alarm.id, false);
  }
}

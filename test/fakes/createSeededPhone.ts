import type { Alarm } from "../../src/models/Alarm";
import { createTable } from "../../src/models/AppData";
import type { Group } from "../../src/models/Group";
import type { Settings } from "../../src/models/Settings";
import { buildGroup } from "../builders/buildGroup";
import { createTestPhone, type TestPhone, type TestPhoneOptions } from "./createTestPhone";

export interface AppOptions extends TestPhoneOptions {
  /** The default is the group of `buildGroup` if there are alarms, and none otherwise. */
  readonly groups?: readonly Group[];
  readonly alarms?: readonly Alarm[];
  /** By default the permission prompt has been acknowledged. */
  readonly settings?: Partial<Settings>;
}

/** Creates a test phone whose database holds the given rows. The app is not running. */
export async function createSeededPhone(options: AppOptions = {}): Promise<TestPhone> {
  const { alarms = [], groups = alarms.length > 0 ? [buildGroup()] : [], settings } = options;
  const phone = createTestPhone(options);
  const { repository } = phone.services;
  const stored = await repository.load();
  await repository.save(stored, {
    ...stored,
    groups: createTable(groups),
    alarms: createTable(alarms),
    settings: { ...stored.settings, permissionsAcknowledged: true, ...settings },
  });
  return phone;
}

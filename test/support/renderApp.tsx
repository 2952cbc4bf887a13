import "../setup/uiEnvironment";
import "./consoleGuard";
import "./device";

import { render, screen } from "@testing-library/react-native";

import { createRootComponent } from "../../src/app/createRootComponent";
import type { Alarm } from "../../src/models/Alarm";
import { createTable } from "../../src/models/AppData";
import type { Group } from "../../src/models/Group";
import type { Settings } from "../../src/models/Settings";
import { buildGroup } from "../builders/buildGroup";
import { createTestPhone, type TestPhone, type TestPhoneOptions } from "../fakes/createTestPhone";
import { actAndSettle } from "./time";

export interface AppOptions extends TestPhoneOptions {
  /** The default is the group of `buildGroup` if there are alarms, and none otherwise. */
  readonly groups?: readonly Group[];
  readonly alarms?: readonly Alarm[];
  /** By default the permission prompt has been acknowledged. */
  readonly settings?: Partial<Settings>;
}

export interface RenderedApp extends TestPhone {
  /** Mounts the screens again in the same process, as Android may on a configuration change. */
  recreateActivity(): Promise<void>;
}

/** Opens the app on a test phone whose database holds the given rows. */
export async function renderApp(options: AppOptions = {}): Promise<RenderedApp> {
  return launchApp(await createSeededPhone(options));
}

/** The first half of `renderApp`, for a test that changes the phone before the app opens. */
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

export async function launchApp(phone: TestPhone): Promise<RenderedApp> {
  const Root = createRootComponent(await phone.startApp());

  async function mountRoot(): Promise<void> {
    render(<Root />);
    await actAndSettle(() => {});
  }

  await mountRoot();
  return {
    ...phone,
    async recreateActivity() {
      await screen.unmountAsync();
      await mountRoot();
    },
  };
}

/** Kills the process and opens the app again. */
export async function restartApp(phone: TestPhone): Promise<RenderedApp> {
  await screen.unmountAsync();
  await phone.killApp();
  return launchApp(phone);
}

import "../setup/uiEnvironment";
import "./consoleGuard";
import "./device";

import { render, screen } from "@testing-library/react-native";

import { createRootComponent } from "../../src/app/createRootComponent";
import { type AppOptions, createSeededPhone } from "../fakes/createSeededPhone";
import type { TestPhone } from "../fakes/createTestPhone";
import { actAndSettle } from "./time";

export interface RenderedApp extends TestPhone {
  /** Mounts the screens again in the same process, as Android may on a configuration change. */
  recreateActivity(): Promise<void>;
}

/** Opens the app on a test phone whose database holds the given rows. */
export async function renderApp(options: AppOptions = {}): Promise<RenderedApp> {
  return launchApp(await createSeededPhone(options));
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

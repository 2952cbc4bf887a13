import { fireEvent, screen } from "@testing-library/react-native";
import { useSyncExternalStore } from "react";
import {
  AppState,
  type AppStateStatus,
  DeviceEventEmitter,
  Dimensions,
  Modal,
  useColorScheme,
} from "react-native";

import { actAndSettle } from "./time";

type ColorScheme = "light" | "dark";

export const PORTRAIT = { width: 390, height: 844 };
export const LANDSCAPE = { width: 844, height: 390 };

const APP_STATE_EVENT = "testAppStateChange";
const COLOR_SCHEME_EVENT = "testColorSchemeChange";

let colorScheme: ColorScheme = "light";

function subscribeToColorScheme(listener: () => void): () => void {
  const subscription = DeviceEventEmitter.addListener(COLOR_SCHEME_EVENT, listener);
  return () => subscription.remove();
}

function setDimensions(size: typeof PORTRAIT): void {
  const metrics = { ...size, scale: 3, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

// React Native's Jest preset replaces AppState and useColorScheme with functions that never emit.
beforeEach(() => {
  colorScheme = "light";
  setDimensions(PORTRAIT);
  jest
    .mocked(useColorScheme)
    .mockImplementation(() => useSyncExternalStore(subscribeToColorScheme, () => colorScheme));
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) =>
      DeviceEventEmitter.addListener(APP_STATE_EVENT, listener),
    );
});

function setAppState(state: AppStateStatus): Promise<void> {
  return actAndSettle(() => DeviceEventEmitter.emit(APP_STATE_EVENT, state));
}

export function sendAppToBackground(): Promise<void> {
  return setAppState("background");
}

export function resumeApp(): Promise<void> {
  return setAppState("active");
}

export function setColorScheme(nextColorScheme: ColorScheme): Promise<void> {
  colorScheme = nextColorScheme;
  return actAndSettle(() => DeviceEventEmitter.emit(COLOR_SCHEME_EVENT));
}

export function resizeWindow(size: typeof PORTRAIT): Promise<void> {
  return actAndSettle(() => setDimensions(size));
}

/** Presses the system's Back. As on Android, an open modal receives it instead of the activity. */
export function pressBack(): Promise<void> {
  const modal = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
  return actAndSettle(() =>
    modal ? fireEvent(modal, "requestClose") : DeviceEventEmitter.emit("hardwareBackPress"),
  );
}

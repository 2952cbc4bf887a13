import { useSyncExternalStore } from "react";

/** Undefined follows the browser. */
export type ColorScheme = "light" | "dark" | undefined;

const STORAGE_KEY = "wakerota.colorScheme";

function readColorScheme(): ColorScheme {
  const value = window.localStorage.getItem(STORAGE_KEY);
  return value === "light" || value === "dark" ? value : undefined;
}

function subscribe(listener: () => void): () => void {
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}

export function setColorScheme(colorScheme: ColorScheme): void {
  window.localStorage.setItem(STORAGE_KEY, colorScheme ?? "");
  // The browser sends this event only to other windows, such as the app's iframe.
  window.dispatchEvent(new Event("storage"));
}

export function useColorSchemeSetting(): ColorScheme {
  return useSyncExternalStore(subscribe, readColorScheme);
}

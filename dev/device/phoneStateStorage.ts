import type { PhoneState } from "../fakes/PhoneState";

const STORAGE_KEY = "wakerota.phoneState";
const SAVE_INTERVAL_MS = 1000;

/** Returns null before the first start and after a reset. */
export function readPhoneState(): PhoneState | null {
  const json = window.localStorage.getItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as PhoneState);
}

/** Keeps the stored copy of `state` current. Returns a function that stops and deletes it. */
export function persistPhoneState(state: PhoneState): () => void {
  const saveState = (): void => window.localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  saveState();
  // A tab that crashes or is discarded receives no "pagehide".
  const interval = setInterval(saveState, SAVE_INTERVAL_MS);
  window.addEventListener("pagehide", saveState);

  return () => {
    clearInterval(interval);
    window.removeEventListener("pagehide", saveState);
    window.localStorage.removeItem(STORAGE_KEY);
  };
}

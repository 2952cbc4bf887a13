import { atom, useAtomValue } from "jotai";

import type { AppRuntime } from "../core/AppRuntime";

export const runtimeAtom = atom<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useAtomValue(runtimeAtom);
  if (!runtime) throw new Error("runtimeAtom is null; create the store with createAtomStore");
  return runtime;
}

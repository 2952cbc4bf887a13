import { createStore } from "jotai";

import type { AppRuntime } from "../core/AppRuntime";
import { runtimeAtom } from "./runtimeAtom";
import { snapshotAtom } from "./snapshotAtoms";

/** Creates a store that follows `runtime` for the life of the process. */
export function createAtomStore(runtime: AppRuntime): ReturnType<typeof createStore> {
  const store = createStore();
  store.set(runtimeAtom, runtime);
  store.set(snapshotAtom, runtime.getSnapshot());
  runtime.subscribe(() => store.set(snapshotAtom, runtime.getSnapshot()));
  return store;
}

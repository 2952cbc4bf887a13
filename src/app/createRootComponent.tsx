import { Provider } from "jotai";
import type { ComponentType } from "react";

import { createAtomStore } from "../atoms/createAtomStore";
import type { AppRuntime } from "../core/AppRuntime";
import { App } from "./App";
import { AppContextProviders } from "./AppContextProviders";

/** Call once per process: the atoms then outlive an activity that Android recreates. */
export function createRootComponent(runtime: AppRuntime): ComponentType {
  const store = createAtomStore(runtime);
  return function Root() {
    return (
      <Provider store={store}>
        <AppContextProviders>
          <App />
        </AppContextProviders>
      </Provider>
    );
  };
}

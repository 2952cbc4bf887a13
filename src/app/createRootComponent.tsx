import { Provider } from "jotai";
import type { ComponentType } from "react";

import { createAtomStore } from "../atoms/createAtomStore";
import type { AppRuntime } from "../core/AppRuntime";
import { App } from "./App";
import { AppContextProviders, type AppContextProvidersProps } from "./AppContextProviders";

type RootProps = Pick<AppContextProvidersProps, "colorScheme">;

/** Call once per process: the atoms then outlive an activity that Android recreates. */
export function createRootComponent(runtime: AppRuntime): ComponentType<RootProps> {
  const store = createAtomStore(runtime);
  return function Root({ colorScheme }) {
    return (
      <Provider store={store}>
        <AppContextProviders colorScheme={colorScheme}>
          <App />
        </AppContextProviders>
      </Provider>
    );
  };
}

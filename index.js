import { AppRegistry } from "react-native";

import { createAppRuntime } from "./src/core/createAppRuntime";
import { createAndroidServices } from "./src/core/platform/android/createAndroidServices";
import { KOTLIN_NAMES } from "./src/core/platform/android/nativeNames";
import { registerEventHandlers } from "./src/core/platform/android/registerEventHandlers";

const runtime = createAppRuntime(createAndroidServices());
registerEventHandlers(runtime);

/** @type {import("react").ComponentType | undefined} */
let rootComponent;

// The UI is required only when an activity starts, so a delivery to a killed app evaluates none.
AppRegistry.registerComponent(KOTLIN_NAMES.mainComponent, () => {
  const { createRootComponent } = require("./src/app/createRootComponent");
  rootComponent ??= createRootComponent(runtime);
  return rootComponent;
});

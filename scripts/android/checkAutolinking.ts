import { existsSync } from "node:fs";
import path from "node:path";

import { dependencies } from "../../package.json";
import { NODE_MODULES, runPackageScript } from "./project";

const AUTOLINKING_CLI = "expo-modules-autolinking/bin/expo-modules-autolinking.js";

/** Expo's JavaScript requires these native modules while the bundle loads. */
const EXPO_RUNTIME_PACKAGES = ["expo-modules-core", "expo-asset", "expo-constants"];

/** Every dependency with Android code is linked, in one version. */
export function checkAutolinking(): string[] {
  // "verify" exits with 0 even when it finds duplicates.
  const { duplicates } = queryAutolinking<{ duplicates: { name: string }[] }>("verify");
  const linkedPackages = listLinkedPackages();
  const unlinkedPackages = [...Object.keys(dependencies), ...EXPO_RUNTIME_PACKAGES]
    .filter((name) => existsSync(path.join(NODE_MODULES, name, "android")))
    .filter((name) => !linkedPackages.includes(name));
  return [
    ...duplicates.map(({ name }) => `package ${name} is installed more than once`),
    ...unlinkedPackages.map((name) => `package ${name} has Android code and is not linked`),
  ];
}

/** Lists the React Native libraries and Expo modules that Gradle builds into the app. */
export function listLinkedPackages(): string[] {
  const libraries = queryAutolinking<{ dependencies: object }>("react-native-config");
  const { modules } = queryAutolinking<{ modules: { packageName: string }[] }>("resolve");
  return [...Object.keys(libraries.dependencies), ...modules.map(({ packageName }) => packageName)];
}

function queryAutolinking<T>(command: string): T {
  const json = runPackageScript(AUTOLINKING_CLI, [command, "--platform", "android", "--json"]);
  return JSON.parse(json) as T;
}

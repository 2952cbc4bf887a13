import path from "node:path";

import which from "which";

import { KOTLIN_NAMES } from "../../src/core/platform/android/nativeNames";
import {
  APP_SOURCE_DIRECTORY,
  listCaptures,
  listFiles,
  NODE_MODULES,
  readAppSources,
  runCommand,
} from "./project";

const SOURCE_ROOTS = [
  path.join(APP_SOURCE_DIRECTORY, "main/java"),
  path.join(NODE_MODULES, "react-native/ReactAndroid/src/main/java"),
  path.join(NODE_MODULES, "expo/android/src/main/java"),
];

/** Gradle generates these. The codegen check covers com.facebook.fbreact.specs. */
const GENERATED_CLASSES = [
  "app.wakerota.R",
  "com.facebook.react.PackageList",
  "com.facebook.react.ReactNativeApplicationEntryPoint",
];

/** The capture ends at the class, so it omits an imported member. */
const CLASS_IMPORT = /^import ((?:app\.wakerota|com\.facebook\.react|expo)[a-z.]*\.[A-Z]\w*)/gm;

/** ktlint parses every file, so it also reports syntax errors. */
export function checkKotlinStyle(): string[] {
  const ktlintPath = which.sync("ktlint", { nothrow: true });
  if (!ktlintPath) return ["ktlint is not on PATH; docs/android.md says how to install it"];
  runCommand(ktlintPath, ["--relative", "android/app/src/**/*.kt"]);
  return [];
}

/** Each class imported from the app, React Native or Expo has a source file. */
export function checkKotlinImports(): string[] {
  const knownClasses = new Set([...GENERATED_CLASSES, ...SOURCE_ROOTS.flatMap(listClassNames)]);
  return readAppSources(".kt").flatMap(({ name, text }) =>
    listCaptures(text, CLASS_IMPORT)
      .filter((className) => !knownClasses.has(className))
      .map((className) => `${name} imports ${className}, which has no source file`),
  );
}

/** Each string that TypeScript shares with Kotlin is a literal in the Kotlin sources. */
export function checkKotlinNames(): string[] {
  const sources = readAppSources(".kt");
  return Object.entries(KOTLIN_NAMES)
    .filter(([, value]) => !sources.some(({ text }) => text.includes(`= "${value}"`)))
    .map(([key, value]) => `KOTLIN_NAMES.${key} is "${value}", which no Kotlin source defines`);
}

function listClassNames(sourceRoot: string): string[] {
  return listFiles(sourceRoot).map((file) =>
    path
      .relative(sourceRoot, file)
      .replace(/\.(kt|java)$/, "")
      .replaceAll(path.sep, "."),
  );
}

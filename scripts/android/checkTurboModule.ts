import { readFileSync } from "node:fs";
import path from "node:path";

import {
  APP_SOURCE_DIRECTORY,
  clearOutputDirectory,
  listCaptures,
  runPackageScript,
} from "./project";

const SPEC_CLASS = "com.facebook.fbreact.specs.NativeAlarmSystemSpec";
const GENERATED_JAVA_DIRECTORY = "android/app/build/generated/source/codegen/java";
const MODULE_FILE = path.join(
  APP_SOURCE_DIRECTORY,
  "main/java/app/wakerota/alarm/AlarmSystemModule.kt",
);

const KOTLIN_TYPES: Record<string, string> = { boolean: "Boolean", double: "Double" };

/** The Kotlin module overrides exactly the methods that codegen derives from the TypeScript spec. */
export function checkTurboModule(): string[] {
  const kotlin = readFileSync(MODULE_FILE, "utf8");
  const expectedMethods = listJavaMethods(generateSpecClass());
  const actualMethods = listKotlinMethods(kotlin);
  const missing = expectedMethods.filter((method) => !actualMethods.includes(method));
  const unexpected = actualMethods.filter((method) => !expectedMethods.includes(method));
  return [
    ...(kotlin.includes(`import ${SPEC_CLASS}\n`) ? [] : [`the module lacks import ${SPEC_CLASS}`]),
    ...missing.map((method) => `the module does not override ${method}`),
    ...unexpected.map((method) => `the module overrides ${method}, which is not in the spec`),
  ];
}

/** Returns the Java source of SPEC_CLASS. */
function generateSpecClass(): string {
  const outputDirectory = clearOutputDirectory("codegen");
  runPackageScript("react-native/scripts/generate-codegen-artifacts.js", [
    "--path=.",
    "--targetPlatform=android",
    "--source=app",
    `--outputPath=${outputDirectory}`,
  ]);
  const classPath = path.join(outputDirectory, GENERATED_JAVA_DIRECTORY, ...SPEC_CLASS.split("."));
  return readFileSync(`${classPath}.java`, "utf8");
}

/** Turns "void name(boolean isShown)" into "name(isShown:Boolean)". */
function listJavaMethods(java: string): string[] {
  return listCaptures(java, /public abstract \w+ (\w+\([^)]*\))/g).map((method) =>
    method
      .replace(/(\w+) (\w+)/g, (_, type: string, name) => `${name}:${KOTLIN_TYPES[type] ?? type}`)
      .replaceAll(" ", ""),
  );
}

/** Turns "override fun name(isShown: Boolean,)" into "name(isShown:Boolean)". */
function listKotlinMethods(kotlin: string): string[] {
  return listCaptures(kotlin, /override fun (\w+\([^)]*\))/g).map((method) =>
    method.replace(/\s/g, "").replace(",)", ")"),
  );
}

import { readFileSync, statSync } from "node:fs";

import { clearOutputDirectory, listFiles, runPackageScript } from "./project";

/** Source paths start with "/" at the project root. */
const FORBIDDEN_SOURCE = /^\/(dev|test)\/|\/node_modules\/(sql\.js|react-native-web|react-dom)\//;

/** Their presence shows that FORBIDDEN_SOURCE is matched against paths of the expected form. */
const REQUIRED_SOURCES = ["/index.js", "/src/app/createRootComponent.tsx"];

/** The release bundle compiles to Hermes bytecode and holds no preview or test code. */
export function checkBundle(): string[] {
  const outputDirectory = clearOutputDirectory("android-bundle");
  runPackageScript("expo/bin/cli", [
    "export",
    "--platform=android",
    "--source-maps",
    `--output-dir=${outputDirectory}`,
  ]);
  const bytecodeFile = listFiles(outputDirectory).find((file) => file.endsWith(".hbc"));
  if (!bytecodeFile) return [`directory ${outputDirectory} has no Hermes bytecode`];

  const { sources } = JSON.parse(readFileSync(`${bytecodeFile}.map`, "utf8")) as {
    sources: string[];
  };
  const megabytes = (statSync(bytecodeFile).size / 1e6).toFixed(2);
  console.log(`Hermes bytecode: ${megabytes} MB from ${sources.length} modules`);

  const missing = REQUIRED_SOURCES.filter((source) => !sources.includes(source));
  const forbidden = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  return [
    ...missing.map((source) => `the source map does not list ${source}`),
    ...forbidden.map((source) => `the release bundle contains ${source}`),
  ];
}

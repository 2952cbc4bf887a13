import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

const PROJECT_ROOT = path.resolve(__dirname, "../..");
export const NODE_MODULES = path.join(PROJECT_ROOT, "node_modules");
export const APP_SOURCE_DIRECTORY = path.join(PROJECT_ROOT, "android/app/src");

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export interface SourceFile {
  readonly name: string;
  readonly text: string;
}

/** Returns the absolute paths of everything below `directory`. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" }).map((file) =>
    path.join(directory, file),
  );
}

/** Reads the files below android/app/src whose names end with `extension`. */
export function readAppSources(extension: ".kt" | ".xml"): SourceFile[] {
  return listFiles(APP_SOURCE_DIRECTORY)
    .filter((file) => file.endsWith(extension))
    .map((file) => ({
      name: path.relative(APP_SOURCE_DIRECTORY, file),
      text: readFileSync(file, "utf8"),
    }));
}

/** Returns the first group of every match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

/** Returns the path of build/`name`, after deleting the output of an earlier run. */
export function clearOutputDirectory(name: string): string {
  const outputDirectory = path.join(PROJECT_ROOT, "build", name);
  rmSync(outputDirectory, { recursive: true, force: true });
  return outputDirectory;
}

/** Runs `command` in the project root and returns its standard output. Throws if it fails. */
export function runCommand(command: string, commandArguments: readonly string[]): string {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: "utf8",
    maxBuffer: MAX_OUTPUT_BYTES,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  const commandLine = [command, ...commandArguments].join(" ");
  if (error) throw new Error(`"${commandLine}" did not run: ${error.message}`);
  if (status !== 0) throw new Error(`"${commandLine}" exited with ${status}\n${stdout}${stderr}`);
  return stdout;
}

/** Runs a script of an installed package, given its path below node_modules. */
export function runPackageScript(script: string, scriptArguments: readonly string[]): string {
  return runCommand(process.execPath, [path.join(NODE_MODULES, script), ...scriptArguments]);
}

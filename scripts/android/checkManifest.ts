import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { XMLParser } from "fast-xml-parser";

import { listLinkedPackages } from "./checkAutolinking";
import { APP_SOURCE_DIRECTORY, listFiles, NODE_MODULES, runCommand } from "./project";

interface ManifestElement {
  readonly "android:name": string;
  readonly "android:exported"?: string;
  readonly "tools:node"?: string;
}

interface Manifest {
  readonly "uses-permission"?: ManifestElement[];
  readonly application?: ManifestElement & Partial<Record<ComponentTag, ManifestElement[]>>;
}

const COMPONENT_TAGS = ["activity", "receiver", "service"] as const;
type ComponentTag = (typeof COMPONENT_TAGS)[number];

const KOTLIN_DIRECTORY = path.join(APP_SOURCE_DIRECTORY, "main/java/app/wakerota");
const LAUNCHER_ACTIVITY = ".MainActivity";

const RELEASE_PERMISSIONS = [
  "USE_EXACT_ALARM",
  "SCHEDULE_EXACT_ALARM",
  "USE_FULL_SCREEN_INTENT",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
  "WAKE_LOCK",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_SYSTEM_EXEMPTED",
  // Declared by Notifee.
  "ACCESS_NOTIFICATION_POLICY",
  "BROADCAST_CLOSE_SYSTEM_DIALOGS",
].map((name) => `android.permission.${name}`);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  isArray: (tag) => ["uses-permission", ...COMPONENT_TAGS].includes(tag),
});

/** The manifest's classes exist, only the launcher is exported, and release has no extra permission. */
export function checkManifest(): string[] {
  const main = readManifest(path.join(APP_SOURCE_DIRECTORY, "main"));
  const release = readManifest(path.join(APP_SOURCE_DIRECTORY, "release"));
  const notifee = readNotifeeCoreManifest();
  return [
    ...checkClasses(main, notifee),
    ...checkExports(main),
    ...checkPermissions([main, release, notifee, ...readLibraryManifests()]),
  ];
}

function checkClasses(main: Manifest, notifee: Manifest): string[] {
  const notifeeClasses = listComponents(notifee).map(getName);
  return [...(main.application ? [main.application] : []), ...listComponents(main)]
    .map(getName)
    .filter((name) => !notifeeClasses.includes(name) && !hasKotlinClass(name))
    .map((name) => `class ${name} is neither in the Kotlin sources nor a component of Notifee`);
}

function checkExports(main: Manifest): string[] {
  return listComponents(main)
    .filter((component) => component["android:exported"] === "true")
    .map(getName)
    .filter((name) => name !== LAUNCHER_ACTIVITY)
    .map((name) => `component ${name} is exported; only ${LAUNCHER_ACTIVITY} may be`);
}

/** Libraries that Gradle downloads from Maven are not covered. */
function checkPermissions(manifests: readonly Manifest[]): string[] {
  const elements = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
  const removed = elements.filter((element) => element["tools:node"] === "remove").map(getName);
  const merged = [...new Set(elements.map(getName))].filter((name) => !removed.includes(name));
  const unexpected = merged.filter((name) => !RELEASE_PERMISSIONS.includes(name));
  const missing = RELEASE_PERMISSIONS.filter((name) => !merged.includes(name));
  return [
    ...unexpected.map((name) => `the release build would request ${name}`),
    ...missing.map((name) => `the release build would lack ${name}`),
  ];
}

/** `relativeName` is relative to the namespace, as in ".alarm.RescheduleReceiver". */
function hasKotlinClass(relativeName: string): boolean {
  const segments = relativeName.split(".");
  const file = `${path.join(KOTLIN_DIRECTORY, ...segments)}.kt`;
  if (!existsSync(file)) return false;
  const packageName = ["app.wakerota", ...segments.slice(1, -1)].join(".");
  const text = readFileSync(file, "utf8");
  return text.startsWith(`package ${packageName}\n`) && text.includes(`class ${segments.at(-1)} `);
}

function getName(element: ManifestElement): string {
  return element["android:name"];
}

function listComponents({ application }: Manifest): ManifestElement[] {
  return COMPONENT_TAGS.flatMap((tag) => application?.[tag] ?? []);
}

function readLibraryManifests(): Manifest[] {
  return listLinkedPackages()
    .map((name) => path.join(NODE_MODULES, name, "android/src/main"))
    .filter((directory) => existsSync(path.join(directory, "AndroidManifest.xml")))
    .map(readManifest);
}

/** Notifee's npm package holds its core library as an AAR, which is a ZIP archive. */
function readNotifeeCoreManifest(): Manifest {
  const repository = path.join(NODE_MODULES, "@notifee/react-native/android/libs");
  const archive = listFiles(repository).find((file) => file.endsWith(".aar"));
  if (!archive) throw new Error(`directory ${repository} has no .aar file`);
  return parseManifest(runCommand("unzip", ["-p", archive, "AndroidManifest.xml"]));
}

function readManifest(directory: string): Manifest {
  return parseManifest(readFileSync(path.join(directory, "AndroidManifest.xml"), "utf8"));
}

function parseManifest(xml: string): Manifest {
  return (parser.parse(xml, true) as { manifest: Manifest }).manifest;
}

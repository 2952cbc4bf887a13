import path from "node:path";

import { RESOURCE_NAMES } from "../../src/core/platform/android/nativeNames";
import { RINGTONES } from "../../src/models/Ringtone";
import { APP_SOURCE_DIRECTORY, listFiles, readAppSources, type SourceFile } from "./project";

interface Reference {
  readonly sourceName: string;
  /** "type/name", as in "raw/alarm_chime". */
  readonly resource: string;
}

// In each pattern, group 1 is the resource's type and group 2 is its name.
const VALUE_DEFINITION = /<(string|color|style|bool|dimen) name="([\w.]+)"/g;
const XML_REFERENCE = /[">,]@([a-z]+)\/([\w.]+)(?=["<,])/g;
const KOTLIN_REFERENCE = /\bR\.([a-z]+)\.(\w+)/g;
const KOTLIN_URI = /android\.resource:\/\/[^/]+\/([a-z]+)\/(\w+)/g;

/** AppCompat's resources, which React Native's template uses. */
const APPCOMPAT_RESOURCE = /^\w+\/abc_/;

/** Each resource that the XML, Kotlin or TypeScript names is defined. */
export function checkResources(): string[] {
  const xmlSources = readAppSources(".xml");
  const kotlinSources = readAppSources(".kt");
  const definedResources = new Set([
    ...listFileResources(),
    ...findMatches(xmlSources, VALUE_DEFINITION).map(({ resource }) => resource),
  ]);
  return [
    ...findMatches(xmlSources, XML_REFERENCE),
    ...findMatches(kotlinSources, KOTLIN_REFERENCE),
    ...findMatches(kotlinSources, KOTLIN_URI),
    ...listTypeScriptReferences(),
  ]
    .filter(({ resource }) => !definedResources.has(resource) && !APPCOMPAT_RESOURCE.test(resource))
    .map(({ sourceName, resource }) => `${sourceName} names ${resource}, which is not defined`);
}

function findMatches(sources: readonly SourceFile[], pattern: RegExp): Reference[] {
  return sources.flatMap(({ name, text }) =>
    [...text.matchAll(pattern)].map((match) => ({
      sourceName: name,
      resource: `${match[1]}/${match[2]}`,
    })),
  );
}

/** "mipmap-anydpi-v26/ic_launcher.xml" defines "mipmap/ic_launcher". */
function listFileResources(): string[] {
  return listFiles(path.join(APP_SOURCE_DIRECTORY, "main/res")).map((file) => {
    const [type] = path.basename(path.dirname(file)).split("-");
    return `${type}/${path.parse(file).name}`;
  });
}

function listTypeScriptReferences(): Reference[] {
  const notifeeReferences = Object.entries(RESOURCE_NAMES).flatMap(([type, names]) =>
    Object.values<string>(names).map((name) => ({
      sourceName: "RESOURCE_NAMES",
      resource: `${type}/${name}`,
    })),
  );
  const ringtoneReferences = RINGTONES.map(({ assetFile }) => ({
    sourceName: "RINGTONES",
    resource: `raw/${path.parse(assetFile).name}`,
  }));
  return [...notifeeReferences, ...ringtoneReferences];
}

/** Writes the licence list that Settings shows. With `--check`, exits 1 if that file is stale. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { dependencies } from "../package.json";

interface PackageManifest {
  version: string;
  license?: string;
  devDependencies?: Record<string, string>;
}

interface LicensedPackage {
  name: string;
  version: string;
  license: string;
  copyright: string | null;
}

const PROJECT_ROOT = path.resolve(__dirname, "..");
const OUTPUT_FILE = path.join(PROJECT_ROOT, "src/generated/licenses.json");
const OUTFIT_LICENSE_FILE = path.join(PROJECT_ROOT, "android/app/src/main/assets/fonts/OFL.txt");
const OUTFIT_VERSION = "1.100";
const ICON_PACKAGE = "@react-native-vector-icons/material-design-icons";
/** The file ships in the JavaScript bundle. */
const MAX_OUTPUT_BYTES = 25_000;

const LICENSE_TEXT_FILES: Record<string, string> = {
  "Apache-2.0": path.join(__dirname, "licenseTexts/Apache-2.0.txt"),
  MIT: path.join(__dirname, "licenseTexts/MIT.txt"),
  "OFL-1.1": OUTFIT_LICENSE_FILE,
};
const COPYRIGHT_LINE = /^Copyright (?:\(c\)|©|\d{4}).*$/gm;
const HORIZONTAL_RULE = /^-+$/gm;

function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_ROOT, "node_modules", packageName);
}

function readManifest(packageName: string): PackageManifest {
  const manifestFile = path.join(getPackageDirectory(packageName), "package.json");
  return JSON.parse(readFileSync(manifestFile, "utf8")) as PackageManifest;
}

/** Returns the distinct copyright lines of `licenseFile`, joined by newlines. */
function readCopyright(licenseFile: string): string | null {
  const lines = readFileSync(licenseFile, "utf8").match(COPYRIGHT_LINE);
  return lines && [...new Set(lines.map((line) => line.trim()))].join("\n");
}

function describeDependency(name: string): LicensedPackage {
  const { version, license } = readManifest(name);
  if (!license) {
    throw new Error(`Package ${name} has no "license" field in its package.json`);
  }
  const directory = getPackageDirectory(name);
  const licenseFileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const copyright = licenseFileName ? readCopyright(path.join(directory, licenseFileName)) : null;
  return { name, version, license, copyright };
}

function describeFonts(): LicensedPackage[] {
  // The icon package copies its font from @mdi/font, whose licence differs from the package's.
  const iconFontVersion = readManifest(ICON_PACKAGE).devDependencies?.["@mdi/font"];
  if (!iconFontVersion) {
    throw new Error(`Package ${ICON_PACKAGE} does not declare the version of @mdi/font`);
  }
  return [
    {
      name: "Material Design Icons",
      version: iconFontVersion,
      license: "Apache-2.0",
      copyright: null,
    },
    {
      name: "Outfit",
      version: OUTFIT_VERSION,
      license: "OFL-1.1",
      copyright: readCopyright(OUTFIT_LICENSE_FILE),
    },
  ];
}

/** Returns the text with one line per paragraph, so that the screen wraps it to its own width. */
function readLicenseText(spdxId: string): string {
  const textFile = LICENSE_TEXT_FILES[spdxId];
  if (!textFile) {
    throw new Error(`LICENSE_TEXT_FILES has no entry for the SPDX id ${spdxId}`);
  }
  return readFileSync(textFile, "utf8")
    .replace(COPYRIGHT_LINE, "")
    .replace(HORIZONTAL_RULE, "")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");
}

function serializeLicenses(): string {
  const packages = [...Object.keys(dependencies).map(describeDependency), ...describeFonts()].sort(
    (first, second) => first.name.localeCompare(second.name, "en"),
  );
  const spdxIds = [...new Set(packages.map(({ license }) => license))].sort();
  const texts = Object.fromEntries(spdxIds.map((spdxId) => [spdxId, readLicenseText(spdxId)]));
  const json = `${JSON.stringify({ packages, texts })}\n`;
  const byteCount = Buffer.byteLength(json);
  if (byteCount > MAX_OUTPUT_BYTES) {
    throw new Error(`The licence list is ${byteCount} bytes; the maximum is ${MAX_OUTPUT_BYTES}`);
  }
  return json;
}

const { values: options } = parseArgs({ options: { check: { type: "boolean" } } });
const expectedJson = serializeLicenses();
if (!options.check) {
  writeFileSync(OUTPUT_FILE, expectedJson);
} else if (!existsSync(OUTPUT_FILE) || readFileSync(OUTPUT_FILE, "utf8") !== expectedJson) {
  console.error(`${path.relative(PROJECT_ROOT, OUTPUT_FILE)} is stale. Run "npm run licenses".`);
  process.exitCode = 1;
}

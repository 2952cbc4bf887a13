/** Renders every sound into res/raw, prints its measurements and exits 1 if one is out of range. */
import path from "node:path";

import { type Ringtone, RINGTONES } from "../../src/models/Ringtone";
import type { Composition } from "./Composition";
import { alarmChime } from "./compositions/alarmChime";
import * as bright from "./compositions/bright";
import * as gentle from "./compositions/gentle";
import * as loud from "./compositions/loud";
import { encodeVorbis } from "./ffmpeg";
import { normalizeLoudness } from "./mastering";
import { findViolations, type Limits, measureFile, type Measurements } from "./measurements";
import { renderLoop, renderOneShot } from "./synthesis/mixer";
import type { Signal } from "./synthesis/signal";

interface RenderResult {
  fileName: string;
  measurements: Measurements;
  violations: string[];
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../android/app/src/main/res/raw");
const COMPOSITIONS: Record<Ringtone["titleKey"], Composition> = { ...gentle, ...bright, ...loud };
const TARGET_LUFS: Record<Ringtone["category"], number> = {
  gentle: -14.5,
  bright: -12.5,
  loud: -9.5,
};

const RINGTONE_LIMITS: Limits = {
  durationS: [4, 20],
  loudnessLufs: [-16, -8],
  truePeakDb: [-Infinity, -1],
  speakerBandPercent: [70, Infinity],
  seamStepPercent: [0, 1],
};
const CHIME_LIMITS: Limits = { ...RINGTONE_LIMITS, durationS: [1.5, 2.5] };
const MAX_TOTAL_SIZE_KB = 2000;

function writeSound(fileName: string, signal: Signal, limits: Limits): RenderResult {
  const outputFile = path.join(OUTPUT_DIRECTORY, fileName);
  encodeVorbis(signal, outputFile);
  const measurements = measureFile(outputFile);
  const violations = findViolations(measurements, limits).map((text) => `${fileName}: ${text}`);
  return { fileName, measurements, violations };
}

function writeRingtone({ assetFile, category, titleKey }: Ringtone): RenderResult {
  const signal = normalizeLoudness(renderLoop(COMPOSITIONS[titleKey]), TARGET_LUFS[category]);
  return writeSound(assetFile, signal, RINGTONE_LIMITS);
}

function writeAlarmChime(): RenderResult {
  const signal = normalizeLoudness(renderOneShot(alarmChime), TARGET_LUFS.bright);
  return writeSound("alarm_chime.ogg", signal, CHIME_LIMITS);
}

function formatTableRow({ fileName, measurements }: RenderResult) {
  return {
    File: fileName,
    Seconds: measurements.durationS.toFixed(1),
    LUFS: measurements.loudnessLufs.toFixed(1),
    dBTP: measurements.truePeakDb.toFixed(1),
    "Above 400 Hz, %": measurements.speakerBandPercent.toFixed(0),
    "Seam step, %": measurements.seamStepPercent.toFixed(2),
    kB: measurements.sizeKb.toFixed(0),
  };
}

const results = [...RINGTONES.map(writeRingtone), writeAlarmChime()];
const totalSizeKb = results.reduce((total, { measurements }) => total + measurements.sizeKb, 0);
console.table(results.map(formatTableRow));
console.log(`Total size: ${totalSizeKb.toFixed(0)} kB`);

const violations = results.flatMap((result) => result.violations);
if (totalSizeKb >= MAX_TOTAL_SIZE_KB) {
  violations.push(`totalSizeKb is ${totalSizeKb.toFixed(0)}; expected below ${MAX_TOTAL_SIZE_KB}`);
}
if (violations.length > 0) {
  console.error(violations.join("\n"));
  process.exitCode = 1;
}

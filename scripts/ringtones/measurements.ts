import { statSync } from "node:fs";

import { decodeVorbis, measureLoudness, removeFrequenciesBelow } from "./ffmpeg";
import { getEnergy, SAMPLE_RATE_HZ, type Signal } from "./synthesis/signal";

export interface Measurements {
  durationS: number;
  loudnessLufs: number;
  truePeakDb: number;
  /** Share of the energy above SPEAKER_CUTOFF_HZ. */
  speakerBandPercent: number;
  /** The largest step at the loop seam, as a share of full scale. */
  seamStepPercent: number;
  sizeKb: number;
}

export type Limits = Partial<Record<keyof Measurements, [minimum: number, maximum: number]>>;

/** A phone's speaker reproduces little below this frequency. */
const SPEAKER_CUTOFF_HZ = 400;

/** Covers a gapless loop (last sample to first) and a loop with a gap (each of them to zero). */
function getSeamStep(signal: Signal): number {
  const firstSample = signal.at(0) ?? 0;
  const lastSample = signal.at(-1) ?? 0;
  return Math.max(...[firstSample - lastSample, firstSample, lastSample].map(Math.abs));
}

export function measureFile(oggFile: string): Measurements {
  const signal = decodeVorbis(oggFile);
  const speakerBand = removeFrequenciesBelow(signal, SPEAKER_CUTOFF_HZ);
  return {
    durationS: signal.length / SAMPLE_RATE_HZ,
    ...measureLoudness(signal),
    speakerBandPercent: (100 * getEnergy(speakerBand)) / getEnergy(signal),
    seamStepPercent: 100 * getSeamStep(signal),
    sizeKb: statSync(oggFile).size / 1000,
  };
}

export function findViolations(measurements: Measurements, limits: Limits): string[] {
  return Object.entries(limits).flatMap(([name, [minimum, maximum]]) => {
    const value = measurements[name as keyof Measurements];
    const isInRange = value >= minimum && value <= maximum;
    return isInRange ? [] : [`${name} is ${value.toFixed(2)}; expected ${minimum} to ${maximum}`];
  });
}

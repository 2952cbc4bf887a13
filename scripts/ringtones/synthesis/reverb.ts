import type { Room } from "../Composition";
import {
  addSignal,
  createLowPassFilter,
  getEnergy,
  SAMPLE_RATE_HZ,
  type Signal,
  toGain,
  toSampleCount,
} from "./signal";

/** Prime lengths, so that the echoes of different delay lines do not coincide. */
const DELAY_SAMPLE_COUNTS = [601, 797, 1009, 1201, 1453, 1699, 1949, 2213, 2503, 2801, 3137, 3469];
const DAMPING_CUTOFF_HZ = 6500;

/** A feedback delay network with a Householder matrix. Returns `dry` plus the room's response. */
export function addReverb(dry: Signal, { decayS, levelDb }: Room): Signal {
  const delayLines = DELAY_SAMPLE_COUNTS.map((sampleCount, lineIndex) => ({
    buffer: new Float32Array(sampleCount),
    feedbackGain: toGain((-60 * sampleCount) / SAMPLE_RATE_HZ / decayS),
    polarity: lineIndex % 2 === 0 ? 1 : -1,
    applyDamping: createLowPassFilter(DAMPING_CUTOFF_HZ),
    output: 0,
  }));

  const wet = new Float32Array(dry.length + toSampleCount(decayS)).map((_, index) => {
    let outputSum = 0;
    for (const line of delayLines) {
      const delayed = line.buffer[index % line.buffer.length] ?? 0;
      line.output = line.feedbackGain * line.applyDamping(delayed);
      outputSum += line.output;
    }
    const reflection = (2 * outputSum) / delayLines.length;
    for (const { buffer, output, polarity } of delayLines) {
      buffer[index % buffer.length] = polarity * (dry[index] ?? 0) + output - reflection;
    }
    return outputSum;
  });

  const mix = new Float32Array(wet.length);
  addSignal(mix, dry);
  addSignal(mix, wet, 0, toGain(levelDb) * Math.sqrt(getEnergy(dry) / getEnergy(wet)));
  return mix;
}

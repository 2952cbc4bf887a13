export const SAMPLE_RATE_HZ = 44_100;
export const TWO_PI = 2 * Math.PI;
/** Partials above this frequency are omitted, so that none aliases. */
export const MAX_PARTIAL_HZ = 14_000;

/** Mono samples at SAMPLE_RATE_HZ; full scale is ±1. */
export type Signal = Float32Array;

/** Returns a number in [-1, 1). */
export type RandomSource = () => number;

export function toSampleCount(durationS: number): number {
  return Math.round(durationS * SAMPLE_RATE_HZ);
}

export function toGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** Calls `getSample` once per sample in time order, so it may keep state. */
export function generateSignal(durationS: number, getSample: (timeS: number) => number): Signal {
  return new Float32Array(toSampleCount(durationS)).map((_, index) =>
    getSample(index / SAMPLE_RATE_HZ),
  );
}

/** Adds `source` to `target` in place. Samples past the end of `target` wrap to its start. */
export function addSignal(target: Signal, source: Signal, startIndex = 0, gain = 1): void {
  source.forEach((sample, sourceIndex) => {
    const index = (startIndex + sourceIndex) % target.length;
    target[index] = (target[index] ?? 0) + sample * gain;
  });
}

export function getEnergy(signal: Signal): number {
  return signal.reduce((energy, sample) => energy + sample * sample, 0);
}

/** A raised cosine from 0 to 1; `progress` is clamped to [0, 1]. */
export function easeInOut(progress: number): number {
  if (progress >= 1) {
    return 1;
  }
  return progress <= 0 ? 0 : (1 - Math.cos(Math.PI * progress)) / 2;
}

/** A linear congruential generator with a fixed seed, which makes every render identical. */
export function createRandomSource(): RandomSource {
  let state = 1;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 31 - 1;
  };
}

/** A one-pole filter: 6 dB per octave. */
export function createLowPassFilter(cutoffHz: number): (sample: number) => number {
  const coefficient = 1 - Math.exp((-TWO_PI * cutoffHz) / SAMPLE_RATE_HZ);
  let output = 0;
  return (sample) => {
    output += coefficient * (sample - output);
    return output;
  };
}

/** Noise that falls by 12 dB per octave on both sides of `centerHz`. */
export function createBandNoise(centerHz: number, getRandom: RandomSource): () => number {
  const filterLowPass1 = createLowPassFilter(centerHz);
  const filterLowPass2 = createLowPassFilter(centerHz);
  const extractLowBand1 = createLowPassFilter(centerHz);
  const extractLowBand2 = createLowPassFilter(centerHz);
  const makeUpGain = 4 * Math.sqrt(SAMPLE_RATE_HZ / (TWO_PI * centerHz));
  return () => {
    const lowPassed = filterLowPass2(filterLowPass1(getRandom()));
    const highPassed = lowPassed - extractLowBand1(lowPassed);
    return makeUpGain * (highPassed - extractLowBand2(highPassed));
  };
}

import type { Instrument } from "../Composition";
import { createBandNoise, easeInOut, generateSignal } from "./signal";

interface NoiseOptions {
  /** Fraction of the note's length that the level takes to rise. */
  attackRatio: number;
  /** Exponent of the fall over the rest of the note; a higher one is more percussive. */
  decayExponent: number;
}

/** Band-limited noise centred on the note's pitch, which lasts exactly as long as the note. */
export function createNoiseInstrument({ attackRatio, decayExponent }: NoiseOptions): Instrument {
  return ({ frequenciesHz: [centerHz], durationS }, getRandom) => {
    const getNoise = createBandNoise(centerHz, getRandom);
    return generateSignal(durationS, (timeS) => {
      const progress = timeS / durationS;
      const decayProgress = Math.max(0, (progress - attackRatio) / (1 - attackRatio));
      return getNoise() * easeInOut(progress / attackRatio) * (1 - decayProgress) ** decayExponent;
    });
  };
}

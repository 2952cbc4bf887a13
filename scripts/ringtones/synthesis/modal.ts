import type { Instrument } from "../Composition";
import {
  addSignal,
  createBandNoise,
  easeInOut,
  generateSignal,
  MAX_PARTIAL_HZ,
  toSampleCount,
  TWO_PI,
} from "./signal";

/** One resonance: its frequency relative to the note, and the time it takes to fall by 60 dB. */
type Mode = [frequencyRatio: number, gain: number, decayS: number];

interface ModalOptions {
  modes: Mode[];
  attackS: number;
  /** The noise of the hammer, mallet or finger. */
  strike: { centerHz: number; gain: number; decayS: number };
}

/** The decay times of the modes apply at this pitch; higher notes decay faster. */
const REFERENCE_PITCH_HZ = 660;

/** A struck or plucked body: a sum of decaying sine waves that ignores the note's length. */
export function createModalInstrument({ modes, attackS, strike }: ModalOptions): Instrument {
  return ({ frequenciesHz: [pitchHz] }, getRandom) => {
    const decayScale = (REFERENCE_PITCH_HZ / pitchHz) ** 0.3;
    const longestDecayS = Math.max(...modes.map(([, , decayS]) => decayS * decayScale));
    const output = new Float32Array(toSampleCount(Math.max(longestDecayS, strike.decayS)));

    const addComponent = (gain: number, decayS: number, getSample: (timeS: number) => number) => {
      const decayRate = Math.log(1000) / decayS;
      const component = generateSignal(
        decayS,
        (timeS) => getSample(timeS) * easeInOut(timeS / attackS) * Math.exp(-decayRate * timeS),
      );
      addSignal(output, component, 0, gain);
    };

    for (const [frequencyRatio, gain, decayS] of modes) {
      const frequencyHz = pitchHz * frequencyRatio;
      // A random phase keeps the modes from peaking together.
      const phase = Math.PI * getRandom();
      if (frequencyHz < MAX_PARTIAL_HZ) {
        addComponent(gain, decayS * decayScale, (timeS) =>
          Math.sin(TWO_PI * frequencyHz * timeS + phase),
        );
      }
    }
    addComponent(strike.gain, strike.decayS, createBandNoise(strike.centerHz, getRandom));
    return output;
  };
}

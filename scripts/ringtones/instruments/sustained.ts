import { createHarmonicInstrument } from "../synthesis/harmonic";

export const stringPad = createHarmonicInstrument({
  harmonicGains: [1, 0.5, 0.3, 0.16, 0.1, 0.05, 0.03],
  attackS: 0.9,
  releaseS: 1.3,
  gateRatio: 0.8,
  brightnessTracking: 0.3,
  detuningsCents: [-7, 0, 6],
});

export const glassPad = createHarmonicInstrument({
  harmonicGains: [1, 0.2, 0.26, 0.04, 0.07],
  attackS: 1.5,
  releaseS: 2.4,
  gateRatio: 0.6,
  brightnessTracking: 0.5,
  vibrato: { rateHz: 0.6, depthCents: 3 },
  detuningsCents: [-4, 0, 5],
});

export const flute = createHarmonicInstrument({
  harmonicGains: [1, 0.3, 0.15, 0.05, 0.02],
  attackS: 0.035,
  releaseS: 0.07,
  gateRatio: 0.86,
  sustain: { level: 0.78, timeConstantS: 0.25 },
  brightnessTracking: 0.3,
  vibrato: { rateHz: 5.4, depthCents: 14 },
  scoopCents: 25,
  breathGain: 0.05,
});

export const birdCall = createHarmonicInstrument({
  harmonicGains: [1, 0.09, 0.03],
  attackS: 0.018,
  releaseS: 0.03,
  gateRatio: 0.62,
  sustain: { level: 0.6, timeConstantS: 0.12 },
  vibrato: { rateHz: 31, depthCents: 55 },
});

export const bugle = createHarmonicInstrument({
  harmonicGains: [0.6, 0.95, 1, 0.8, 0.55, 0.38, 0.25, 0.16, 0.1, 0.06, 0.04, 0.02],
  attackS: 0.028,
  releaseS: 0.05,
  gateRatio: 0.76,
  sustain: { level: 0.8, timeConstantS: 0.1 },
  brightnessTracking: 0.4,
  vibrato: { rateHz: 5.6, depthCents: 8 },
  scoopCents: 70,
  breathGain: 0.03,
});

/** The Fourier series of a pulse wave with a 25% duty cycle. */
export const pulseWave = createHarmonicInstrument({
  harmonicGains: [1, 0.71, 0.33, 0, 0.2, 0.24, 0.14, 0, 0.11, 0.14, 0.09],
  attackS: 0.003,
  releaseS: 0.025,
  gateRatio: 0.78,
  sustain: { level: 0.55, timeConstantS: 0.09 },
  vibrato: { rateHz: 7, depthCents: 22 },
});

export const squareWave = createHarmonicInstrument({
  harmonicGains: [1, 0, 0.33, 0, 0.2, 0, 0.14, 0, 0.11, 0, 0.09],
  attackS: 0.003,
  releaseS: 0.02,
  gateRatio: 0.6,
  sustain: { level: 0.4, timeConstantS: 0.07 },
});

export const piezoBuzzer = createHarmonicInstrument({
  harmonicGains: [1, 0.22, 0.3, 0.05, 0.09],
  attackS: 0.004,
  releaseS: 0.014,
  gateRatio: 0.56,
  sustain: { level: 0.85, timeConstantS: 0.03 },
});

/** Harmonics 3 to 6 carry the energy, so a phone's speaker still conveys the low fundamental. */
export const resonantBass = createHarmonicInstrument({
  harmonicGains: [0.35, 0.45, 0.85, 1, 0.8, 0.65, 0.45, 0.36, 0.25, 0.2, 0.13, 0.1, 0.06, 0.04],
  attackS: 0.012,
  releaseS: 0.07,
  gateRatio: 0.66,
  sustain: { level: 0.65, timeConstantS: 0.16 },
  brightnessTracking: 0.22,
  scoopCents: 60,
});

/** Two rotors a minor third apart, as in a mechanical siren. */
export const sirenRotor = createHarmonicInstrument({
  harmonicGains: [1, 0.3, 0.4, 0.12, 0.16, 0.05, 0.06],
  attackS: 0.05,
  releaseS: 0.1,
  gateRatio: 0.95,
  brightnessTracking: 0.2,
  detuningsCents: [0, 316],
  breathGain: 0.02,
});

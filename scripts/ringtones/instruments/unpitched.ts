import { createNoiseInstrument } from "../synthesis/noise";

export const breeze = createNoiseInstrument({ attackRatio: 0.45, decayExponent: 1.2 });

export const surf = createNoiseInstrument({ attackRatio: 0.3, decayExponent: 1.6 });

export const shaker = createNoiseInstrument({ attackRatio: 0.08, decayExponent: 7 });

export const noiseBurst = createNoiseInstrument({ attackRatio: 0.01, decayExponent: 5 });

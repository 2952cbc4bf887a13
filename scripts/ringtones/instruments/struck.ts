import { createModalInstrument } from "../synthesis/modal";

// Two modes at nearly the same ratio beat against each other, as in a real string or bell.

export const feltPiano = createModalInstrument({
  attackS: 0.007,
  strike: { centerHz: 900, gain: 0.1, decayS: 0.06 },
  modes: [
    [1, 0.7, 1.8],
    [1.0009, 0.35, 4.5],
    [2.002, 0.34, 2.4],
    [3.008, 0.14, 1.6],
    [4.02, 0.07, 1.1],
    [5.04, 0.03, 0.7],
    [6.07, 0.012, 0.5],
  ],
});

export const musicBoxComb = createModalInstrument({
  attackS: 0.001,
  strike: { centerHz: 5000, gain: 0.12, decayS: 0.02 },
  modes: [
    [1, 0.8, 3],
    [1.002, 0.2, 2.4],
    [2, 0.08, 1.2],
    [3, 0.04, 0.8],
    [6.27, 0.24, 0.5],
  ],
});

export const chimeTube = createModalInstrument({
  attackS: 0.0015,
  strike: { centerHz: 3500, gain: 0.08, decayS: 0.025 },
  modes: [
    [1, 0.7, 6],
    [1.003, 0.28, 5],
    [2.756, 0.34, 3],
    [2.761, 0.14, 2.6],
    [5.404, 0.14, 1.2],
    [8.933, 0.05, 0.5],
  ],
});

export const vibraphone = createModalInstrument({
  attackS: 0.006,
  strike: { centerHz: 1200, gain: 0.04, decayS: 0.04 },
  modes: [
    [1, 0.85, 4.5],
    [1.005, 0.2, 4.5],
    [4, 0.14, 1.1],
    [10, 0.02, 0.25],
  ],
});

export const kalimbaTine = createModalInstrument({
  attackS: 0.002,
  strike: { centerHz: 600, gain: 0.3, decayS: 0.05 },
  modes: [
    [1, 1, 1.9],
    [2, 0.07, 0.7],
    [3, 0.03, 0.4],
    [5.9, 0.26, 0.2],
    [13.1, 0.06, 0.07],
  ],
});

export const marimba = createModalInstrument({
  attackS: 0.0015,
  strike: { centerHz: 1500, gain: 0.2, decayS: 0.03 },
  modes: [
    [1, 1, 0.85],
    [3.98, 0.38, 0.22],
    [9.6, 0.1, 0.07],
  ],
});

/** Hum, prime, tierce, quint, nominal and the upper partials of a major-third carillon bell. */
export const carillonBell = createModalInstrument({
  attackS: 0.0015,
  strike: { centerHz: 2800, gain: 0.2, decayS: 0.04 },
  modes: [
    [0.5, 0.2, 4],
    [1, 0.7, 3.2],
    [1.003, 0.2, 3],
    [1.26, 0.2, 1.5],
    [1.5, 0.1, 1.2],
    [2, 0.6, 2.2],
    [2.004, 0.16, 2],
    [3.01, 0.3, 1.2],
    [4.15, 0.17, 0.7],
    [5.43, 0.08, 0.4],
  ],
});

export const nylonGuitar = createModalInstrument({
  attackS: 0.003,
  strike: { centerHz: 1800, gain: 0.12, decayS: 0.03 },
  modes: [
    [1, 0.6, 1.7],
    [2, 0.6, 1.3],
    [3.002, 0.36, 0.9],
    [4.005, 0.18, 0.6],
    [6.02, 0.09, 0.35],
    [7.03, 0.07, 0.25],
    [8.04, 0.04, 0.2],
  ],
});

export const harp = createModalInstrument({
  attackS: 0.004,
  strike: { centerHz: 1200, gain: 0.06, decayS: 0.03 },
  modes: [
    [1, 1, 2],
    [2, 0.4, 1.1],
    [3, 0.2, 0.6],
    [4, 0.07, 0.35],
    [5, 0.04, 0.2],
  ],
});

export const clockBell = createModalInstrument({
  attackS: 0.0006,
  strike: { centerHz: 4200, gain: 0.7, decayS: 0.02 },
  modes: [
    [1, 0.8, 1.1],
    [1.006, 0.3, 0.9],
    [1.72, 0.25, 0.5],
    [2.61, 0.65, 0.6],
    [2.63, 0.25, 0.5],
    [4.72, 0.35, 0.3],
    [7.2, 0.14, 0.15],
  ],
});

export const woodBlock = createModalInstrument({
  attackS: 0.0006,
  strike: { centerHz: 3000, gain: 0.5, decayS: 0.015 },
  modes: [
    [1, 1, 0.1],
    [1.58, 0.5, 0.06],
    [2.7, 0.3, 0.04],
  ],
});

export const snareDrum = createModalInstrument({
  attackS: 0.001,
  strike: { centerHz: 3200, gain: 1.2, decayS: 0.24 },
  modes: [
    [1, 0.6, 0.1],
    [1.59, 0.5, 0.08],
    [2.14, 0.35, 0.06],
  ],
});

import type { RandomSource, Signal } from "./synthesis/signal";

export interface Note {
  /** One frequency, or several that the pitch glides through at equal intervals. */
  frequenciesHz: [number, ...number[]];
  durationS: number;
}

/** Renders one note. The signal includes the decay, so it may be longer than the note. */
export type Instrument = (note: Note, getRandom: RandomSource) => Signal;

interface Track {
  instrument: Instrument;
  gainDb: number;
  /** One string per bar, in the syntax of notation.ts. Repeated to fill the composition. */
  bars: string[];
}

export interface Room {
  /** Time for the reverberation to fall by 60 dB. */
  decayS: number;
  /** Energy of the reverberation relative to the dry signal. */
  levelDb: number;
}

export interface Composition {
  beatsPerMinute: number;
  beatsPerBar: number;
  room: Room;
  tracks: Track[];
}

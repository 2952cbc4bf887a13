import type { Composition } from "../Composition";
import { chimeTube, feltPiano, kalimbaTine, musicBoxComb, vibraphone } from "../instruments/struck";
import { glassPad, stringPad } from "../instruments/sustained";
import { breeze, shaker, surf } from "../instruments/unpitched";

/** D major: a rising piano phrase over broken chords and strings. */
export const firstLight: Composition = {
  beatsPerMinute: 80,
  beatsPerBar: 4,
  room: { decayS: 2.2, levelDb: -9 },
  tracks: [
    {
      instrument: feltPiano,
      gainDb: 0,
      bars: [
        "F#5:1 A5:.5 D6:1.5 C#6:.5 A5",
        "B5:1.5 F#5:.5 A5:2",
        "G5:1 B5:.5 E6:1.5 D6:.5 B5",
        "D6:1 C#6:.5 A5:2.5",
      ],
    },
    {
      instrument: feltPiano,
      gainDb: -9,
      bars: [
        "D4:.5 A4 D5? E5 A4? F#5 E5? A4",
        "B3:.5 F#4 B4? D5 F#4? B4 D5 F#5?",
        "G3:.5 D4 B4? D5 G4? B4 G5? D5",
        "A3:.5 E4 A4? E5 C#5? E5 A4?:1",
      ],
    },
    {
      instrument: stringPad,
      gainDb: -18,
      bars: ["A4+D5+F#5:4", "B4+D5+F#5:4", "B4+D5+G5:4", "A4+E5:3 -:1"],
    },
  ],
};

/** F major: an eight-bar waltz. */
export const musicBox: Composition = {
  beatsPerMinute: 126,
  beatsPerBar: 3,
  room: { decayS: 1.2, levelDb: -12 },
  tracks: [
    {
      instrument: musicBoxComb,
      gainDb: 0,
      bars: [
        "C6:1 A6:1.5 G6:.5",
        "F6:1 C6:.5 D6 C6:1",
        "D6:1 Bb6:1.5 A6:.5",
        "G6:2 C6?:1",
        "A6:1 C7 A6:.5 F6",
        "D6:1 G6 Bb6:.5 G6",
        "F6:1 E6:.5 D6 E6 G6",
        "A5+F6:3",
      ],
    },
    {
      instrument: musicBoxComb,
      gainDb: -7,
      bars: [
        "F4 C5 A5",
        "A4 F5 A5",
        "Bb4 F5 Bb5",
        "C5 E5 G5",
        "D5 F5 A5",
        "Bb4 D5 G5",
        "C5 G5 Bb5",
        "F4 C5 F5?",
      ],
    },
  ],
};

/** E major pentatonic: four irregular gusts. */
export const windChimes: Composition = {
  beatsPerMinute: 72,
  beatsPerBar: 4,
  room: { decayS: 2.6, levelDb: -10 },
  tracks: [
    {
      instrument: chimeTube,
      gainDb: 0,
      bars: [
        "B5:.35 E6?:.2 G#5:.65 C#6:.3 F#6?:.9 E5:1.1 B5?:.5",
        "G#6:.18 F#6?:.16 E6:.24 C#6?:.2 B5:.52 F#5:1.2 C#6?:.4 G#5:1.1",
        "E5:.5 B5?:.22 C#6:.18 E6?:.3 G#6:.75 B6?:.15 F#6:.9 C#6?:.3 E6:.7",
        "C#6:.25 G#5?:.45 B5:.8 F#5?:.3 E5:1.1 E6?:1.1",
      ],
    },
    { instrument: breeze, gainDb: -24, bars: ["A5:4", "E6:4", "C6:4", "G5?:4"] },
  ],
};

/** A-flat major: one wave, one chord and one vibraphone phrase per bar. */
export const slowTide: Composition = {
  beatsPerMinute: 84,
  beatsPerBar: 6,
  room: { decayS: 3.2, levelDb: -7 },
  tracks: [
    {
      instrument: vibraphone,
      gainDb: -2,
      bars: [
        "Eb5:1.5 Bb5 C6:3",
        "Ab5:1.5 Eb6 Db6:1 C6?:.5 Ab5:1.5",
        "F5:1.5 C6 Bb5:3",
        "G5:1.5 Bb5?:.5 F5:1 Eb5:3",
      ],
    },
    {
      instrument: glassPad,
      gainDb: -9,
      bars: ["Ab4+C5+Eb5+G5:6", "Db4+Ab4+C5+F5:6", "F4+Ab4+Eb5+Ab5:6", "Eb4+Bb4+G5:5 -:1"],
    },
    { instrument: surf, gainDb: -16, bars: ["C6:6", "G6:6"] },
  ],
};

/** G major: two interlocking parts in a 3 + 3 + 2 rhythm. */
export const kalimba: Composition = {
  beatsPerMinute: 96,
  beatsPerBar: 4,
  room: { decayS: 1.3, levelDb: -11 },
  tracks: [
    {
      instrument: kalimbaTine,
      gainDb: 0,
      bars: [
        "B5:.75 D6 G5:.5 A5?:.25 B5:.5 A5:.75 G5:.5",
        "E5:.75 G5 B5:.5 A5:1.5 G5?:.25 A5?",
        "C6:.75 E6 G5:.5 B5?:.25 C6:.5 B5:.75 G5:.5",
        "A5:.75 D6 F#5:.5 G5:2",
      ],
    },
    {
      instrument: kalimbaTine,
      gainDb: -6,
      bars: [
        "G4:.5 D5? -:.25 B4:.75 G4:.5 D5? B4:1",
        "E4:.5 B4? -:.25 D5:.75 E4:.5 B4? E5:1",
        "C4:.5 C5? -:.25 E5:.75 G4:.5 C5? E5:1",
        "D4:.5 A4? -:.25 D5:.75 G4:.5 B4? D5:1",
      ],
    },
    { instrument: shaker, gainDb: -20, bars: ["-:.5 C8 C8? C8 - C8 C8? C8:.25 C8?"] },
  ],
};

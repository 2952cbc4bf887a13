import type { Composition } from "../Composition";
import { carillonBell, harp, marimba, nylonGuitar } from "../instruments/struck";
import { birdCall, flute, pulseWave, squareWave } from "../instruments/sustained";
import { noiseBurst, shaker } from "../instruments/unpitched";

/** C major: semiquaver runs answered by syncopated figures. */
export const marimbaRun: Composition = {
  beatsPerMinute: 116,
  beatsPerBar: 4,
  room: { decayS: 1.1, levelDb: -10 },
  tracks: [
    {
      instrument: marimba,
      gainDb: 0,
      bars: [
        "C5:.25 E5 G5 A5 C6!:.5 G5:.25 E6:.5 D6:.25 C6:.5 G5 A5",
        "A4:.25 C5 E5 G5 A5!:.5 E5:.25 C6:.5 B5:.25 A5:.5 E5 G5",
        "F5:.25 A5 C6 D6 F6! E6 D6 C6 A5:.5 C6:.25 D6:.5 C6:.25 A5:.5",
        "G5:.25 B5 D6 G6! E6 D6 B5 G5 D6:.5 B5:.25 C6!:1.25",
      ],
    },
    {
      instrument: marimba,
      gainDb: -7,
      bars: [
        "C4:.75 G4+E5 G4:.5 C4 G4+C5 - E4+C5",
        "A3:.75 E4+C5 A4:.5 A3 A4+C5 - E4+C5",
        "F4:.75 A4+C5 A4:.5 F4 A4+F5 - A4+D5",
        "G4:.75 B4+D5 G4:.5 G4:.75 C4+E5:.75 G4:.5",
      ],
    },
    { instrument: shaker, gainDb: -18, bars: ["D8?:.5 D8 D8? D8 D8? D8 D8?:.25 D8? D8:.5"] },
  ],
};

/** B-flat major: a peal of six bells in three changes, then a closing chord. */
export const morningBells: Composition = {
  beatsPerMinute: 84,
  beatsPerBar: 4,
  room: { decayS: 2.8, levelDb: -9 },
  tracks: [
    {
      instrument: carillonBell,
      gainDb: 0,
      bars: [
        "Bb5!:.5 G5 F5 D5 C5 F5 Bb4:1",
        "G5!:.5 Bb5 D5 F5 G5 D5 C5:1",
        "D5!:.5 F5 Bb5 G5 F5 C5 D5 F5",
        "G5!:.5 F5 C5 D5 Bb4+F5+Bb5:2",
      ],
    },
  ],
};

/** A major: two birds call and answer over a fingerpicked guitar. */
export const earlyBird: Composition = {
  beatsPerMinute: 100,
  beatsPerBar: 4,
  room: { decayS: 1.5, levelDb: -12 },
  tracks: [
    {
      instrument: birdCall,
      gainDb: 0,
      bars: [
        "A6>E7:.25 A6>E7 E7>A7>C#7:.75 -:.25 F#7>B6:.25 F#7>B6 C#7>E7:.5 -:1.5",
        `${"A7>D7:.125 ".repeat(6)} -:.25 A6>F#7>D7:.75 -:2.25`,
        "B6>F#7:.25 B6>F#7 B6>A7 -:.25 A7>C#7>F#7:.75 F#7>A6:.25 -:2",
        `E7>B6:.5 E7>G#6 ${"B6>G#7:.125 ".repeat(8)} C#7>A7>E7:.75 -:1.25`,
      ],
    },
    {
      instrument: birdCall,
      gainDb: -5,
      bars: [
        "-:3 E6>F#6>E6:.5 C#6",
        "-:2.25 F#6>A6:.25 F#6>A6 A6>D6:.75 -:.5",
        "-:2.5 C#6>F#6:.5 A6>F#6:.25 A6>F#6 -:.5",
        "-:3 B6>E6:.25 B6>E6 -:.5",
      ],
    },
    {
      instrument: nylonGuitar,
      gainDb: -4,
      bars: [
        "A3:.5 E4 C#5 A4 E5 A4? C#5 E4",
        "D4:.5 A4 D5 A4? F#5 A4? E5 D5",
        "F#3:.5 F#4 C#5 A4 E5 A4? C#5 F#4",
        "E4:.5 B4 E5 G#4 B4 D5 B4:1",
      ],
    },
  ],
};

/** E major: a chiptune with a pulse lead, an octave bass and noise drums. */
export const arcade: Composition = {
  beatsPerMinute: 148,
  beatsPerBar: 4,
  room: { decayS: 0.6, levelDb: -16 },
  tracks: [
    {
      instrument: pulseWave,
      gainDb: 0,
      bars: [
        "E5:.25 G#5 B5:.5 E6:.75 B5:.25 -:.5 C#6 B5 G#5",
        "A5:.75 C#6 E6:.5 F#6 E6:.25 C#6 A5:1",
        "G#5:.25 B5 E6:.5 G#6:.75 E6:.25 -:.5 F#6 E6 B5",
        "C#6:.75 A5 C#6:.5 D#6 B5:.25 D#6 F#6:1",
        "G6:.25 E6 C6:.5 G5 C6 A6:.25 F#6 D6:.5 A5 D6",
        "E6:.25 B5 G#5 B5 E6 G#6 B6:1 -:.25 E5>E6:.75 -:.5",
      ],
    },
    {
      instrument: squareWave,
      gainDb: -5,
      bars: [
        "E3:.5 E4 B3 E4 E3 E4 B3 E4",
        "A3:.5 A4 E4 A4 A3 A4 E4 A4",
        "E3:.5 E4 B3 E4 G#3 G#4 B3 E4",
        "A3:.5 A4 E4 A4 B3 B4 F#4 B4",
        "C4:.5 C5 G4 C5 D4 D5 A4 D5",
        "E4:.5 E5 B4 E5 E4:1 B3:.5 -",
      ],
    },
    {
      instrument: noiseBurst,
      gainDb: -11,
      bars: ["C5:.5 C8?:.25 - C7!:.5 C8?:.25 - C5:.5 C5 C7! C8?:.25 C8?"],
    },
  ],
};

/** G major: a flute jig in 6/8 with harp; a beat is a quaver. */
export const skylark: Composition = {
  beatsPerMinute: 264,
  beatsPerBar: 6,
  room: { decayS: 1.9, levelDb: -10 },
  tracks: [
    {
      instrument: flute,
      gainDb: 0,
      bars: [
        "D5:1 G5 B5 D6:2 B5:1",
        "C6:.5 D6 E6:1 C6 G5:3",
        "B5:1 D6 G6 F#6:1.5 E6:.5 D6:1",
        "E6:.5 F#6 E6:1 D6 A5:3",
        "B5:1 E6 G6 B6:2 G6:1",
        "A6:.5 G6 E6:1 C6 E6:2 G6:1",
        "F#6:1 D6 A5 C6:.5 D6 C6:1 A5",
        "G5:4 -:2",
      ],
    },
    {
      instrument: harp,
      gainDb: -8,
      bars: [
        "G3 D4 G4 B4 D5 B4",
        "C4 G4 C5 E5 C5 G4",
        "G3 D4 B4 D5 G5 D5",
        "D4 A4 D5 F#5 D5 A4",
        "E4 B4 E5 G5 E5 B4",
        "C4 G4 C5 E5 G5 E5",
        "D4 A4 D5 F#5 D5 A4",
        "G4 B4 D5 G5 B5 D6",
      ],
    },
  ],
};

import type { Composition } from "../Composition";
import { clockBell, snareDrum, woodBlock } from "../instruments/struck";
import { bugle, piezoBuzzer, resonantBass, sirenRotor } from "../instruments/sustained";
import { noiseBurst } from "../instruments/unpitched";

/** Groups of four beeps that grow denser and step up in pitch. */
export const digitalBeep: Composition = {
  beatsPerMinute: 120,
  beatsPerBar: 4,
  room: { decayS: 0.35, levelDb: -17 },
  tracks: [
    {
      instrument: piezoBuzzer,
      gainDb: 0,
      bars: [
        "B6:.25 B6 B6 B6 -:1 B6:.25 B6 B6 B6 -:1",
        "B6:.25 B6 B6 E7 -:1 B6:.25 B6 B6 E7 -:1",
        "B6:.25 B6 B6 B6 E7 E7 -:.5 B6:.25 B6 B6 B6 E7 E7 -:.5",
        `${"B6:.25 E7 ".repeat(5)} F#7:.75 -:.75`,
      ],
    },
  ],
};

/** One beat of a hammer that alternates between two bells. */
const HAMMER_BEAT = "E6:.125 G#6 E6 G#6 E6 G#6 E6 G#6 ";

/** A wind-up clock: one long ring, two short ones and another long one, with ticks between. */
export const twinBells: Composition = {
  beatsPerMinute: 132,
  beatsPerBar: 6,
  room: { decayS: 0.6, levelDb: -13 },
  tracks: [
    {
      instrument: clockBell,
      gainDb: 0,
      bars: [
        `${HAMMER_BEAT.repeat(4)} -:2`,
        `${HAMMER_BEAT.repeat(2)} -:1 ${HAMMER_BEAT.repeat(2)} -:1`,
        `${HAMMER_BEAT.repeat(4)} E6+G#6:2`,
      ],
    },
    { instrument: woodBlock, gainDb: -4, bars: ["C6 G5 C6 G5 C6 G5"] },
  ],
};

/** A minor: a throbbing bass riff that climbs through the loop. */
export const lowPulse: Composition = {
  beatsPerMinute: 112,
  beatsPerBar: 4,
  room: { decayS: 0.9, levelDb: -13 },
  tracks: [
    {
      instrument: resonantBass,
      gainDb: 0,
      bars: [
        "A3!:.75 A3 A3:.5 A3!:.75 A3 G3:.5",
        "F3!:.75 F3 F3:.5 G3!:.75 G3 B3:.5",
        "A3!:.75 A3 C4:.5 A3!:.75 A3 E4:.5",
        "D4!:.5 D4 C4 C4 B3:.25 B3 B3:.5 E3!:1",
      ],
    },
    { instrument: noiseBurst, gainDb: -11, bars: ["-:1 A6:.5 - -:1 A6:.5 A7?:.25 A7?"] },
  ],
};

/** An original call on the natural notes of a B-flat bugle, with a marching snare. */
export const bugleCall: Composition = {
  beatsPerMinute: 126,
  beatsPerBar: 4,
  room: { decayS: 1.4, levelDb: -12 },
  tracks: [
    {
      instrument: bugle,
      gainDb: 0,
      bars: [
        "Bb4!:.5 Bb4:.25 Bb4 F5!:1 D5:.75 Bb4:.25 D5:.5 F5",
        "D5!:.5 D5:.25 D5 Bb4:.5 D5 F4!:1.5 F4:.25 F4",
        "Bb4!:.5 Bb4:.25 D5 F5!:.5 F5:.25 F5 Bb5!:1 F5:.75 D5:.25",
        "F5!:.5 D5:.25 Bb4 F4:.5 D5 Bb4!:1.5 -:.5",
      ],
    },
    {
      instrument: snareDrum,
      gainDb: -5,
      bars: [
        "D4!:.5 D4?:.25 D4? D4:.5 D4? D4! D4?:.25 D4? D4:.5 D4?",
        "D4!:.5 D4?:.25 D4? D4:.5 D4? D4?:.125 D4? D4? D4? D4? D4? D4 D4 D4!:1",
      ],
    },
  ],
};

/** Two slow wails, then fast yelps, then rising whoops. */
export const siren: Composition = {
  beatsPerMinute: 108,
  beatsPerBar: 4,
  room: { decayS: 1, levelDb: -15 },
  tracks: [
    {
      instrument: sirenRotor,
      gainDb: 0,
      bars: [
        "C5>C6>D6>E5:4",
        "E5>D6>E6>E5:4",
        `${"E5>E6>".repeat(6)}E5:4`,
        "D5>E6:1 D5>E6 D5>E6>C5:1.5 -:.5",
      ],
    },
  ],
};

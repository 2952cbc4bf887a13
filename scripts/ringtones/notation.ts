/**
 * A bar is a list of tokens separated by spaces:
 *
 *   F#5:1.5    a pitch and its length in beats; without a length, the previous one applies
 *   -:2        a rest
 *   C5+E5+G5   a chord
 *   C6>G6>E6   a glide
 *   C5!  C5?   an accented note and a soft note
 */
import type { Note } from "./Composition";

export interface NoteEvent {
  frequenciesHz: Note["frequenciesHz"];
  startBeat: number;
  beatCount: number;
  gain: number;
}

const TOKEN = /^(?<pitches>[^!?:]+)(?<dynamic>[!?])?(?::(?<length>[\d.]+))?$/;
const PITCH = /^(?<letter>[A-G])(?<accidental>[#b])?(?<octave>\d)$/;
const LETTER_BY_SEMITONE = "C D EF G A B";
const SEMITONES_BY_ACCIDENTAL: Record<string, number> = { "#": 1, b: -1 };
const GAIN_BY_DYNAMIC: Record<string, number> = { "!": 1.3, "?": 0.55 };
const REST = "-";

function parsePitch(pitch: string): number {
  const { letter, accidental = "", octave } = PITCH.exec(pitch)?.groups ?? {};
  if (!letter) {
    throw new SyntaxError(`Invalid pitch "${pitch}"`);
  }
  const semitone = LETTER_BY_SEMITONE.indexOf(letter) + (SEMITONES_BY_ACCIDENTAL[accidental] ?? 0);
  const midiNumber = 12 * (Number(octave) + 1) + semitone;
  return 440 * 2 ** ((midiNumber - 69) / 12);
}

function parseGlide(glide: string): Note["frequenciesHz"] {
  const [firstPitch = "", ...laterPitches] = glide.split(">");
  return [parsePitch(firstPitch), ...laterPitches.map(parsePitch)];
}

/** Throws unless the lengths in `bar` add up to `beatsPerBar`. */
export function parseBar(bar: string, beatsPerBar: number): NoteEvent[] {
  const events: NoteEvent[] = [];
  let startBeat = 0;
  let beatCount = 1;
  for (const token of bar.trim().split(/\s+/)) {
    const { pitches, dynamic = "", length } = TOKEN.exec(token)?.groups ?? {};
    if (!pitches) {
      throw new SyntaxError(`Invalid token "${token}" in bar "${bar}"`);
    }
    beatCount = length ? Number(length) : beatCount;
    const gain = GAIN_BY_DYNAMIC[dynamic] ?? 1;
    for (const glide of pitches === REST ? [] : pitches.split("+")) {
      events.push({ frequenciesHz: parseGlide(glide), startBeat, beatCount, gain });
    }
    startBeat += beatCount;
  }
  if (startBeat.toFixed(3) !== beatsPerBar.toFixed(3)) {
    throw new RangeError(`Bar "${bar}" has ${startBeat} beats; beatsPerBar is ${beatsPerBar}`);
  }
  return events;
}

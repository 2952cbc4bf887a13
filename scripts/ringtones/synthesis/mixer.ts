import type { Composition } from "../Composition";
import { parseBar } from "../notation";
import { addReverb } from "./reverb";
import {
  addSignal,
  createRandomSource,
  easeInOut,
  type Signal,
  toGain,
  toSampleCount,
} from "./signal";

/**
 * A loop starts and ends at zero, because the first pass follows silence and a player may insert a
 * gap between passes. The notes start after this fade, and the first attack masks it.
 */
const SEAM_FADE_S = 0.008;
const ONE_SHOT_FADE_OUT_S = 0.5;
/** Longer than the decay of any instrument. */
const MAX_NOTE_TAIL_S = 8;
/** Random variation of each note's gain, so that repeated notes are not identical. */
const GAIN_VARIATION = 0.06;

function getBarCount({ tracks }: Composition): number {
  return Math.max(...tracks.map(({ bars }) => bars.length));
}

function getSampleCount(composition: Composition): number {
  const { beatsPerBar, beatsPerMinute } = composition;
  return toSampleCount((getBarCount(composition) * beatsPerBar * 60) / beatsPerMinute);
}

/** Returns one pass of the composition followed by its tail. */
function mixTracks(composition: Composition): Signal {
  const { beatsPerBar, beatsPerMinute, room, tracks } = composition;
  const beatS = 60 / beatsPerMinute;
  const getRandom = createRandomSource();
  const mix = new Float32Array(getSampleCount(composition) + toSampleCount(MAX_NOTE_TAIL_S));
  for (const { instrument, gainDb, bars } of tracks) {
    for (let barIndex = 0; barIndex < getBarCount(composition); barIndex++) {
      for (const event of parseBar(bars[barIndex % bars.length] ?? "", beatsPerBar)) {
        const note = { frequenciesHz: event.frequenciesHz, durationS: event.beatCount * beatS };
        const startS = SEAM_FADE_S + (barIndex * beatsPerBar + event.startBeat) * beatS;
        const gain = toGain(gainDb) * event.gain * (1 + GAIN_VARIATION * getRandom());
        addSignal(mix, instrument(note, getRandom), toSampleCount(startS), gain);
      }
    }
  }
  return addReverb(mix, room);
}

function fadeEdges(signal: Signal, fadeOutS: number): Signal {
  return signal.map(
    (sample, index) =>
      sample *
      easeInOut(index / toSampleCount(SEAM_FADE_S)) *
      easeInOut((signal.length - 1 - index) / toSampleCount(fadeOutS)),
  );
}

/** Wraps the tail around, so that the last notes keep decaying under the first ones. */
export function renderLoop(composition: Composition): Signal {
  const loop = new Float32Array(getSampleCount(composition));
  addSignal(loop, mixTracks(composition));
  return fadeEdges(loop, SEAM_FADE_S);
}

export function renderOneShot(composition: Composition): Signal {
  const firstPass = mixTracks(composition).subarray(0, getSampleCount(composition));
  return fadeEdges(firstPass, ONE_SHOT_FADE_OUT_S);
}

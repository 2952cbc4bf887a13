import { measureLoudness } from "./ffmpeg";
import { limitPeaks } from "./synthesis/limiter";
import { type Signal, toGain } from "./synthesis/signal";

/** Leaves headroom for the overshoot that Vorbis encoding adds. */
const CEILING_DB = -2;
/** Limiting lowers the loudness, so a second pass corrects the gain of the first. */
const PASS_COUNT = 2;

export function normalizeLoudness(signal: Signal, targetLufs: number): Signal {
  let output = signal;
  let gainDb = 0;
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
    gainDb += targetLufs - measureLoudness(output).loudnessLufs;
    const gain = toGain(gainDb);
    output = limitPeaks(
      signal.map((sample) => sample * gain),
      toGain(CEILING_DB),
    );
  }
  return output;
}
